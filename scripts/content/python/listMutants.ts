import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CodeRunner } from '@/scripts/content/python/interpreter';

const PYTHON_FILES = ['list_mutants.py', 'unobservable_nodes.py'].map((fileName) => ({
  path: fileName,
  base64: readFileSync(path.join(__dirname, fileName), 'base64'),
}));

/** `Edit` of `list_mutants.py`. */
type Edit = [startOffset: number, endOffset: number, text: string];

export interface Mutant {
  code: string;
  lineNumber: number;
  /** The trimmed line before and after the edit. */
  from: string;
  to: string;
}

function applyEdit(solutionCode: string, [startOffset, endOffset, text]: Edit): Mutant {
  const bytes = Buffer.from(solutionCode);
  const prefix = bytes.toString('utf8', 0, startOffset);
  const code = prefix + text + bytes.toString('utf8', endOffset);
  const lineNumber = prefix.split('\n').length;
  const getLine = (source: string): string => source.split('\n')[lineNumber - 1]?.trim() ?? '';
  return { code, lineNumber, from: getLine(solutionCode), to: getLine(code) };
}

/** Returns the mutants of `solutionCode` in source order. */
export async function listMutants(
  solutionCode: string,
  starterCode: string,
  runner: CodeRunner,
): Promise<Mutant[]> {
  // A JSON array of strings is also a Python list literal.
  const values = JSON.stringify([solutionCode, starterCode]);
  const code = `from list_mutants import print_edits\nprint_edits(*${values})`;
  const { status, stdout, stderr } = await runner.runCode({ code, stdin: '', files: PYTHON_FILES });
  if (status !== 'ok') throw new Error(`list_mutants.py ended with ${status}: ${stderr}`);
  return (JSON.parse(stdout) as Edit[]).map((edit) => applyEdit(solutionCode, edit));
}
