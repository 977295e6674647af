import {
  closeBrackets,
  closeBracketsKeymap,
  insertBracket,
  type CloseBracketConfig,
} from '@codemirror/autocomplete';
import {
  cursorCharLeft,
  cursorCharRight,
  defaultKeymap,
  history,
  historyKeymap,
  indentLess,
  indentMore,
  indentWithTab,
  redo,
  toggleComment,
  undo,
} from '@codemirror/commands';
import { pythonLanguage } from '@codemirror/lang-python';
import { bracketMatching, indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState, type Extension } from '@codemirror/state';
import { keymap, type Command, type EditorView } from '@codemirror/view';

import { INDENT_WIDTH } from '@/src/editor/indentation';
import type { EditorCommand } from '@/src/editor/pageProtocol';
import { maskLiterals } from '@/src/python/pythonLiterals';

import { pasteCleanup } from './paste';

export const COMMANDS: Record<EditorCommand, Command> = {
  indent: indentMore,
  outdent: indentLess,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  toggleComment,
  undo,
  redo,
};

/**
 * Commits the word that the keyboard is composing. An edit or a cursor move from elsewhere leaves
 * the composition open, and the next letter would overwrite that word.
 */
export function endComposition(view: EditorView): void {
  if (!view.compositionStarted) return;
  const { contentDOM } = view;
  // CodeMirror takes input through an EditContext on Android, from Chrome 126.
  if ('editContext' in contentDOM && contentDOM.editContext) {
    const { editContext } = contentDOM;
    contentDOM.editContext = null;
    contentDOM.editContext = editContext;
  } else {
    contentDOM.blur();
    view.focus();
  }
}

/** Inserts `text` as if it were typed, so brackets pair and `else:` outdents. */
export function insertText(view: EditorView, text: string): void {
  const { state } = view;
  view.dispatch(
    insertBracket(state, text) ??
      state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true }),
  );
}

/** A valid program keeps its tabs when it is pasted, so new lines must use tabs too. */
const detectedIndentUnit = indentUnit.compute(['doc'], ({ doc }) => {
  const code = doc.toString();
  const isTabIndented = code.includes('\t') && /^\t+[^\s#]/m.test(maskLiterals(code));
  return isTabIndented ? '\t' : ' '.repeat(INDENT_WIDTH);
});

/**
 * Replaces Python's configuration, which also pairs triple quotes. There the first closing quote
 * steps over all three, so the other two open a new string.
 */
const BRACKET_CONFIG: CloseBracketConfig = {
  brackets: ['(', '[', '{', "'", '"'],
  before: ')]}:;>,',
  stringPrefixes: ['f', 'r', 'b', 'fr', 'rf', 'br', 'rb'].flatMap((prefix) => [
    prefix,
    prefix.toUpperCase(),
  ]),
};

export const pythonEditing: Extension = [
  EditorState.languageData.of(() => [{ closeBrackets: BRACKET_CONFIG }]),
  pythonLanguage,
  detectedIndentUnit,
  pasteCleanup,
  history(),
  indentOnInput(),
  closeBrackets(),
  bracketMatching(),
  keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap, indentWithTab]),
];
