import { isolateHistory } from '@codemirror/commands';
import type { Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { listIndentationEdits } from '@/src/editor/indentation';
import { cleanPaste, MAX_CLEANED_LENGTH, type Paste } from '@/src/editor/pasteCleanup';

function findPaste(transaction: Transaction): Paste | undefined {
  const { changes, newDoc } = transaction;
  if (!transaction.isUserEvent('input') || newDoc.length > MAX_CLEANED_LENGTH) return undefined;
  let paste: Paste | undefined;
  changes.iterChangedRanges((_fromA, _toA, from, to) => {
    const pastedText = newDoc.sliceString(from, to);
    // An Android keyboard's clipboard sends no paste event: it types all its lines at once.
    if (transaction.isUserEvent('input.paste') || pastedText.trim().includes('\n')) {
      paste = {
        textBefore: newDoc.sliceString(0, from),
        pastedText,
        textAfter: newDoc.sliceString(to),
      };
    }
  });
  return paste;
}

function dispatchCleanup(view: EditorView, paste: Paste): void {
  const { textBefore, pastedText, textAfter } = paste;
  const insert = cleanPaste(paste);
  const from = textBefore.length;
  const pasteEdits = insert === pastedText ? [] : [{ from, to: from + pastedText.length, insert }];
  const indentationEdits = listIndentationEdits(textBefore + insert + textAfter);
  view.dispatch(
    { changes: pasteEdits, annotations: isolateHistory.of('full'), scrollIntoView: true },
    { changes: indentationEdits, sequential: true },
  );
}

/** Cleans a paste in a transaction of its own, so that Undo restores the text as it was pasted. */
export const pasteCleanup = EditorView.updateListener.of(({ view, transactions }) => {
  const transaction = transactions.at(-1);
  const paste = transaction && findPaste(transaction);
  // Deferred, so that every other listener sees the two transactions in order.
  if (paste) queueMicrotask(() => dispatchCleanup(view, paste));
});
