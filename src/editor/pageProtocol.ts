import { MAX_CODE_LENGTH } from '@/src/python/limits';
import type { Colors } from '@/src/theme/colors';

export type EditorCommand =
  'indent' | 'outdent' | 'cursorLeft' | 'cursorRight' | 'toggleComment' | 'undo' | 'redo';

export interface EditorOptions {
  colors: Colors;
  fontSize: number;
  lineHeight: number;
  /** The accessible name. */
  label: string;
  placeholder: string;
}

/** Space above the first line and below the last. */
export const EDITOR_VERTICAL_PADDING = 12;

/** UTF-16 units past which a paste is refused, and the text is not analysed while it is edited. */
export const MAX_DOCUMENT_LENGTH = 10 * MAX_CODE_LENGTH;

export interface CompletionList {
  /** The start offset of the word that a completion replaces. */
  from: number;
  /** The length of that word. */
  prefixLength: number;
  /** The text that each inserts, such as `total`, `print()`, `else:` or `if `. The best is first. */
  completions: string[];
}

export const NO_COMPLETIONS: CompletionList = { from: 0, prefixLength: 0, completions: [] };

/** The functions that the editor page defines on `window`. */
export interface EditorPageApi {
  setOptions: (options: EditorOptions) => void;
  /** Replaces the text and clears the undo history. Later `change` messages carry `revision`. */
  loadDocument: (code: string, revision: number) => void;
  /** Replaces the text as an edit, which is reported and can be undone. */
  replaceText: (code: string) => void;
  /** Marks a 1-based line until the next edit. */
  markErrorLine: (lineNumber: number | null) => void;
  insertText: (text: string) => void;
  /** Changes nothing unless `completion` is still offered for the word at `from`. */
  acceptCompletion: (completion: string, from: number) => void;
  runCommand: (command: EditorCommand) => void;
  blurEditor: () => void;
}

export type EditorMessage =
  | { type: 'ready' }
  | { type: 'focus' }
  | { type: 'change'; code: string; revision: number }
  | { type: 'completions'; list: CompletionList }
  | { type: 'pasteRefused' };
