import { diffOutput } from '@/components/code/diffOutput';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { formatErrorSummary } from '@/src/python/errors';
import { hasTimedOut, type CaseFailure } from '@/src/python/grading';
import type { CaseResult } from '@/src/python/types';

const STRING_LITERAL_PATTERN = /'(?:\\.|[^'\\])*'|"(?:\\.|[^"\\])*"/g;

export interface CaseField {
  kind:
    | 'input'
    | 'file'
    | 'startingValues'
    | 'testCode'
    | 'expectedDrawing'
    | `${'expected' | 'actual'}${'Output' | 'Value' | 'Error'}`;
  fileName?: string;
  text: string;
}

export function getCaseStatus(
  result: CaseResult | undefined,
): 'pending' | 'passed' | 'failed' | 'timeout' {
  if (!result) return 'pending';
  if (result.passed) return 'passed';
  return hasTimedOut(result) ? 'timeout' : 'failed';
}

/** True after a timeout or a crash. */
function wasInterrupted({ error, traceback }: CaseResult): boolean {
  return error !== undefined && traceback === undefined;
}

/** Drops the cases after a timeout or a crash. */
export function listStartedResults(results: CaseResult[]): CaseResult[] {
  const lastIndex = results.findIndex(wasInterrupted);
  return lastIndex === -1 ? results : results.slice(0, lastIndex + 1);
}

/** Returns what the top level printed, followed by what was printed while testCode ran. */
export function getPrintedText({ testCode }: ExerciseCase, result: CaseResult): string {
  const { programOutput, actualOutput } = result;
  return testCode === undefined || wasInterrupted(result)
    ? actualOutput
    : programOutput + actualOutput;
}

/** True when the comparison with expectedOutput shows everything that the case wrote. */
export function isOutputFullyCompared({ exerciseCase, caseResult }: CaseFailure): boolean {
  const { expectedOutput } = exerciseCase;
  const { actualOutput, error } = caseResult;
  return (
    expectedOutput !== undefined &&
    !error &&
    getPrintedText(exerciseCase, caseResult) === actualOutput &&
    !diffOutput(expectedOutput, actualOutput).actual.isTruncated
  );
}

/** Gives a Python literal the quotes and the single line of `repr`, so that a diff marks neither. */
export function formatAsRepr(literal: string): string {
  return literal
    .trim()
    .replace(STRING_LITERAL_PATTERN, (text) =>
      text.includes("'") ? text : `'${text.slice(1, -1).replaceAll('\\"', '"')}'`,
    )
    .replace(/([([{])\n\s*/g, '$1')
    .replace(/,?\n\s*([)\]}])/g, '$1')
    .replace(/\n\s*/g, ' ');
}

function createField(kind: CaseField['kind'], text: string | undefined): CaseField[] {
  return text === undefined ? [] : [{ kind, text }];
}

export function listInputFields({
  files = {},
  startingValues,
  stdin,
  testCode,
}: ExerciseCase): CaseField[] {
  const assignments =
    startingValues && Object.entries(startingValues).map(([name, value]) => `${name} = ${value}`);
  return [
    ...Object.entries(files).map(([fileName, text]): CaseField => ({
      kind: 'file',
      fileName,
      text,
    })),
    ...createField('startingValues', assignments?.join('\n')),
    ...createField('input', stdin),
    ...createField('testCode', testCode),
  ];
}

export function listExpectedFields(exerciseCase: ExerciseCase): CaseField[] {
  const { expectedOutput, expectedValue, expectedError, expectedDrawing } = exerciseCase;
  return [
    ...createField('expectedOutput', expectedOutput),
    ...createField('expectedValue', expectedValue && formatAsRepr(expectedValue)),
    ...createField('expectedError', expectedError),
    ...createField('expectedDrawing', expectedDrawing?.altText),
  ];
}

/** Returns what happened instead of the expectations, if the case ran and failed in time. */
export function listActualFields(
  exerciseCase: ExerciseCase,
  result: CaseResult | undefined,
): CaseField[] {
  if (!result || getCaseStatus(result) !== 'failed' || result.missingVariable) return [];
  if (result.error || exerciseCase.expectedError !== undefined) {
    return createField('actualError', result.error ? formatErrorSummary(result.error) : '');
  }
  const { expectedOutput, expectedValue } = exerciseCase;
  return [
    ...(expectedOutput === undefined ? [] : createField('actualOutput', result.actualOutput)),
    ...(expectedValue === undefined ? [] : createField('actualValue', result.actualValue)),
  ];
}
