/** What an exercise's Run, which executes no case, takes from the visible cases. */
import type { Exercise } from '@/src/content/exerciseTypes';
import { createTextFile, type ProgramFile } from '@/src/python/files';

const DEFINITION_PATTERN = /^(async def|def|class) /m;

/** Matches a line that starts a top-level statement, and not one that continues it. */
const STATEMENT_START_PATTERN = /^[^\s)\]}]/;

/** Returns the files of the first visible case that has any. */
export function listRunFiles({ cases }: Pick<Exercise, 'cases'>): ProgramFile[] {
  const files =
    cases.find((exerciseCase) => !exerciseCase.isHidden && exerciseCase.files)?.files ?? {};
  return Object.entries(files).map(([path, text]) => createTextFile(path, text));
}

/** Returns statements that try out what `code` defines, as the first visible case does. */
export function getTrialCode({ cases }: Pick<Exercise, 'cases'>, code: string): string | undefined {
  const { testCode, expectedValue } =
    cases.find((exerciseCase) => !exerciseCase.isHidden && exerciseCase.testCode) ?? {};
  if (testCode === undefined || !DEFINITION_PATTERN.test(code)) return undefined;
  if (expectedValue === undefined) return testCode;
  const lines = testCode.trimEnd().split('\n');
  const lastIndex = lines.findLastIndex((line) => STATEMENT_START_PATTERN.test(line));
  return [...lines.slice(0, lastIndex), `print(${lines.slice(lastIndex).join('\n')})`].join('\n');
}
