import { EditorState, StateEffect, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { MAX_DOCUMENT_LENGTH } from '@/src/editor/pageProtocol';
import { MAX_CODE_LENGTH } from '@/src/python/limits';

const pasteRefusal = StateEffect.define();

/** Detects a paste by its length, because an Android keyboard's clipboard sends no paste event. */
const sizeFilter = EditorState.transactionFilter.of((transaction) => {
  const { changes } = transaction;
  let insertedLength = 0;
  changes.iterChangedRanges((_fromA, _toA, from, to) => (insertedLength += to - from));
  // A stored document can already exceed MAX_DOCUMENT_LENGTH, and must stay editable.
  const isRefused = changes.newLength > MAX_DOCUMENT_LENGTH && insertedLength > MAX_CODE_LENGTH;
  return isRefused ? { effects: pasteRefusal.of(null) } : transaction;
});

/** Drops a paste that takes the document past MAX_DOCUMENT_LENGTH, and calls `onRefuse`. */
export function limitPasteSize(onRefuse: () => void): Extension {
  return [
    sizeFilter,
    EditorView.updateListener.of(({ transactions }) => {
      const effects = transactions.flatMap((transaction) => transaction.effects);
      if (effects.some((effect) => effect.is(pasteRefusal))) onRefuse();
    }),
  ];
}
