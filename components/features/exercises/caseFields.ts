import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { formatErrorSummary, TIME_LIMIT_ERROR } from '@/src/python/errors';
import type { CaseResult } from '@/src/python/types';

export interface CaseField {
  kind: 'input' | 'file' | `${'expected' | 'actual'}${'Output' | 'Value' | 'Error'}`;
  fileName?: string;
  text: string;
}

export function getCaseStatus(
  result: CaseResult | undefined,
): 'pending' | 'passed' | 'failed' | 'timeout' {
  if (!result) return 'pending';
  if (result.passed) return 'passed';
  return result.error?.type === TIME_LIMIT_ERROR.type ? 'timeout' : 'failed';
}

/** Drops the cases after a timeout or a crash, which is an error without a traceback. */
export function listStartedResults(results: CaseResult[]): CaseResult[] {
  const lastIndex = results.findIndex(({ error, traceback }) => error && traceback === undefined);
  return lastIndex === -1 ? results : results.slice(0, lastIndex + 1);
}

function createField(kind: CaseField['kind'], text: string | undefined): CaseField[] {
  return text === undefined ? [] : [{ kind, text }];
}

function listActualFields(exerciseCase: ExerciseCase, result: CaseResult): CaseField[] {
  if (result.error || exerciseCase.expectedError !== undefined) {
    return createField('actualError', result.error ? formatErrorSummary(result.error) : '');
  }
  const { expectedOutput, expectedValue } = exerciseCase;
  return [
    ...(expectedOutput === undefined ? [] : createField('actualOutput', result.actualOutput)),
    ...(expectedValue === undefined ? [] : createField('actualValue', result.actualValue)),
  ];
}

/** Returns a case's inputs, its expectations and, when it has failed, what happened instead. */
export function listCaseFields(exerciseCase: ExerciseCase, result?: CaseResult): CaseField[] {
  const { files = {}, stdin, expectedOutput, expectedValue, expectedError } = exerciseCase;
  return [
    ...Object.entries(files).map(([fileName, text]): CaseField => ({
      kind: 'file',
      fileName,
      text,
    })),
    ...createField('input', stdin),
    ...createField('expectedOutput', expectedOutput),
    ...createField('expectedValue', expectedValue),
    ...createField('expectedError', expectedError),
    ...(result && getCaseStatus(result) === 'failed' ? listActualFields(exerciseCase, result) : []),
  ];
}
