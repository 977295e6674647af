import type { Colors } from '@/src/theme/colors';

export type EditorCommand = 'indent' | 'outdent' | 'cursorLeft' | 'cursorRight' | 'undo' | 'redo';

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
  runCommand: (command: EditorCommand) => void;
  blurEditor: () => void;
}

export type EditorMessage =
  { type: 'ready' } | { type: 'focus' } | { type: 'change'; code: string; revision: number };
