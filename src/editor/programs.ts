import { parser } from '@lezer/python';

import type { PlaygroundExample } from '@/src/content/types';

export interface Program {
  id: string;
  /** A program that has no name at its first save becomes "Program N". */
  name?: string;
  code: string;
  stdin: string;
}

/** A row of My programs. */
export interface ProgramSummary {
  id: string;
  name: string;
  updatedAt: Date;
  /** The start of the code, for the thumbnail. */
  codePrefix: string;
  lineCount: number;
  fileCount: number;
}

/** What the Playground starts a new program from: an example, or bare code. */
export interface ProgramSource extends Partial<Omit<Program, 'id'>> {
  code: string;
  exampleId?: string;
}

export function toProgramSource({ id, title, code, stdin }: PlaygroundExample): ProgramSource {
  return { exampleId: id, name: title, code, stdin };
}

/** Pre-fills stdin until the learner has used another input. `int` and `float` accept it too. */
export const DEFAULT_STDIN = '42';

const STDIN_NAME_PATTERN = /\b(?:input|stdin|fileinput|getpass|textinput|numinput)\b/g;

/** True when `code` names a source of standard input outside its strings and comments. */
export function readsStdin(code: string): boolean {
  const matches = Array.from(code.matchAll(STDIN_NAME_PATTERN));
  if (matches.length === 0) return false;
  const tree = parser.parse(code);
  return matches.some(({ index }) => tree.resolveInner(index, 1).name.endsWith('Name'));
}
