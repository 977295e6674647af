import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import MessageSquareCode from 'lucide-react-native/icons/message-square-code';
import Redo2 from 'lucide-react-native/icons/redo-2';

import type { EditorCommand } from '@/src/editor/pageProtocol';
import type { editor } from '@/src/i18n/en';

export type EditorKey =
  { name: EditorCommand; icon: LucideIcon } | { name: keyof typeof editor.keys; text: string };

/** The height and the minimum width of a key's touch target. */
const KEY_SIZE = 44;

/** These fit beside the More key at 320 pt. */
const MAIN_ROW: EditorKey[] = [
  { name: 'indent', icon: ArrowRightToLine },
  { name: 'openParenthesis', text: '(' },
  { name: 'closeParenthesis', text: ')' },
  { name: 'colon', text: ':' },
  { name: 'doubleQuote', text: '"' },
  { name: 'equals', text: '=' },
];

/** An eighth key does not fit at 320 pt, so it is one that is quick to type on a system keyboard. */
const EXTRA_ROWS: EditorKey[][] = [
  [
    { name: 'outdent', icon: ArrowLeftToLine },
    { name: 'cursorLeft', icon: ArrowLeft },
    { name: 'cursorRight', icon: ArrowRight },
    { name: 'toggleComment', icon: MessageSquareCode },
    { name: 'hash', text: '#' },
    { name: 'backslash', text: '\\' },
    { name: 'redo', icon: Redo2 },
  ],
  [
    { name: 'plus', text: '+' },
    { name: 'minus', text: '-' },
    { name: 'asterisk', text: '*' },
    { name: 'slash', text: '/' },
    { name: 'lessThan', text: '<' },
    { name: 'greaterThan', text: '>' },
    { name: 'exclamationMark', text: '!' },
    { name: 'period', text: '.' },
  ],
  [
    { name: 'underscore', text: '_' },
    { name: 'openBrace', text: '{' },
    { name: 'closeBrace', text: '}' },
    { name: 'percent', text: '%' },
    { name: 'singleQuote', text: "'" },
    { name: 'openBracket', text: '[' },
    { name: 'closeBracket', text: ']' },
    { name: 'comma', text: ',' },
  ],
];

/** The keys that move from EXTRA_ROWS to the main row as it widens, in that order. */
const PROMOTED_KEY_NAMES: EditorKey['name'][] = [
  'openBracket',
  'closeBracket',
  'period',
  'plus',
  'cursorLeft',
  'cursorRight',
];

export const EXTRA_KEYS_HEIGHT = EXTRA_ROWS.length * KEY_SIZE;

interface KeyLayout {
  /** Leaves one column for the More key. */
  mainRow: EditorKey[];
  extraRows: EditorKey[][];
}

/** Distributes the keys over rows of `rowWidth` points. */
export function getKeyLayout(rowWidth: number): KeyLayout {
  const columnCount = Math.max(Math.floor(rowWidth / KEY_SIZE), MAIN_ROW.length + 1);
  const promotedKeys = PROMOTED_KEY_NAMES.slice(0, columnCount - MAIN_ROW.length - 1).flatMap(
    (name) => EXTRA_ROWS.flat().filter((key) => key.name === name),
  );
  return {
    mainRow: [...MAIN_ROW, ...promotedKeys],
    extraRows: EXTRA_ROWS.map((row) =>
      row.filter((key) => !promotedKeys.includes(key)).slice(0, columnCount),
    ),
  };
}
