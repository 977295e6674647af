import { parser } from '@lezer/python';

export interface Program {
  code: string;
  stdin: string;
}

export interface Draft extends Program {
  /** The draft history entry that receives the edits of this program. */
  historyId: string;
}

export interface DraftHistoryEntry extends Draft {
  updatedAt: Date;
}

/** Pre-fills stdin until the learner has used another input. `int` and `float` accept it too. */
export const DEFAULT_STDIN = '42';

const STDIN_NAME_PATTERN = /\b(?:input|stdin|fileinput|getpass)\b/g;

/** True when `code` names a source of standard input outside its strings and comments. */
export function readsStdin(code: string): boolean {
  const matches = Array.from(code.matchAll(STDIN_NAME_PATTERN));
  if (matches.length === 0) return false;
  const tree = parser.parse(code);
  return matches.some(({ index }) => tree.resolveInner(index, 1).name.endsWith('Name'));
}
