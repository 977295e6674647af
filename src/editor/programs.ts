import type { PlaygroundExample } from '@/src/content/types';
import { LITERAL_PATTERN, stripLiterals } from '@/src/python/pythonLiterals';

import { MAX_DOCUMENT_LENGTH } from './pageProtocol';

export interface Program {
  id: string;
  /** A program that has no name at its first save becomes "Program N". */
  name?: string;
  code: string;
  /** The text of the stdin field; see `toRequestStdin`. */
  stdin: string;
  /** Present when the program was already saved as it was opened. */
  updatedAt?: Date;
}

/** A row of My programs. */
export interface ProgramSummary {
  id: string;
  name: string;
  updatedAt: Date;
  hasDrawing: boolean;
  /** The start of the code, for the thumbnail of a program without a drawing. */
  codePrefix: string;
  lineCount: number;
  fileCount: number;
}

/** What the Playground starts a new program from: an example, or bare code. */
export interface ProgramSource extends Partial<Pick<Program, 'name' | 'stdin'>> {
  code: string;
  /** As in a run's request, where a final line break adds no line. */
  stdin?: string;
  exampleId?: string;
}

export function toProgramSource({ id, title, code, stdin }: PlaygroundExample): ProgramSource {
  return { exampleId: id, name: title, code, stdin };
}

const STDIN_NAME_PATTERN =
  /\b(?:input|stdin|fileinput|getpass|textinput|numinput|interact|breakpoint)\b/;

/** Returns the fields of `literal`, which is at `offset` in `code`, or '' unless it is an f-string. */
function extractFormatFields(literal: string, offset: number, code: string): string {
  const prefix = code.slice(Math.max(0, offset - 3), offset);
  if (literal.startsWith('#') || !/\b(?:f|fr|rf)$/i.test(prefix)) return '';
  return stripLiterals(
    literal
      .replaceAll('{{', '')
      .match(/\{[^{}]*\}/g)
      ?.join('') ?? '',
  );
}

/**
 * True when `code` names a source of standard input outside its strings and comments. It runs on
 * every key press, so it does not parse.
 */
export function readsStdin(code: string): boolean {
  if (code.length > MAX_DOCUMENT_LENGTH || !STDIN_NAME_PATTERN.test(code)) return false;
  return STDIN_NAME_PATTERN.test(code.replace(LITERAL_PATTERN, extractFormatFields));
}
