/** Explains a failed case to the learner, in inline Markdown. */
import type { Exercise, WrongAnswer } from '@/src/content/exerciseTypes';
import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import { normalizeOutput } from '@/src/content/normalizeOutput';
import { t } from '@/src/i18n/i18n';

import type { CaseFailure } from '../grading';
import { countCommonCharacters } from '../spelling';
import type { CaseResult, MissingName } from '../types';

type ExerciseCode = Pick<Exercise, 'starterCode' | 'solutionCode'>;

const MIN_NAME_SIMILARITY = 0.6;
const NONE_PATTERN = /\bNone\b/;

/** Matches `input()` and `input(print(`. */
const MISSING_PROMPT_PATTERN = /\binput\(\s*(\)|print\()/;

/** Returns the share of the two names' characters that they have in common, from 0 to 1. */
function measureSimilarity(name: string, otherName: string): number {
  const commonLength = countCommonCharacters(name.toLowerCase(), otherName.toLowerCase());
  return (2 * commonLength) / (name.length + otherName.length);
}

function describeMissingName(
  { name, definedNames }: MissingName,
  { starterCode, solutionCode }: ExerciseCode,
): string {
  // Such a name has a purpose of its own, as `Wallet` has beside `PhoneWallet`.
  const isExpectedName = (other: string): boolean =>
    new RegExp(`^((async )?def |class )?${other}\\b`, 'm').test(`${starterCode}\n${solutionCode}`);
  const similarName = definedNames.find(
    (other) => measureSimilarity(name, other) >= MIN_NAME_SIMILARITY && !isExpectedName(other),
  );
  const keyword = (['def', 'class'] as const).find((candidate) =>
    new RegExp(`\\b${candidate} ${name}\\b`).test(solutionCode),
  );
  const kind = t(`grading.nameKinds.${keyword ?? 'variable'}`);
  return similarName
    ? t('grading.misnamed', { kind, name, similarName })
    : t('grading.missingName', { kind, name });
}

function printsInsteadOfReturning({ exerciseCase, caseResult }: CaseFailure): boolean {
  const { testCode = '', expectedValue, expectedOutput = '' } = exerciseCase;
  const output = normalizeOutput(caseResult.actualOutput);
  if (!testCode.endsWith(')')) return false;
  // A check such as `print(f())` prints the function's output, and then its result.
  if (expectedValue === undefined) return output === `${normalizeOutput(expectedOutput)}\nNone`;
  return (
    output !== '' &&
    NONE_PATTERN.test(caseResult.actualValue ?? '') &&
    !NONE_PATTERN.test(expectedValue)
  );
}

function returnsInsteadOfPrinting({ exerciseCase, caseResult }: CaseFailure): boolean {
  return (
    Boolean(exerciseCase.expectedOutput) &&
    exerciseCase.expectedValue === undefined &&
    caseResult.actualOutput === '' &&
    caseResult.actualValue !== undefined
  );
}

function returnsNothing({ exerciseCase, caseResult }: CaseFailure): boolean {
  const { testCode = '', expectedValue = 'None' } = exerciseCase;
  return testCode.endsWith(')') && expectedValue !== 'None' && caseResult.actualValue === 'None';
}

/** True if each expected line was printed in order, alone or after a label, among other text. */
function hasExtraOutput({ exerciseCase, caseResult }: CaseFailure): boolean {
  const expectedOutput = normalizeOutput(exerciseCase.expectedOutput ?? '');
  const actualOutput = normalizeOutput(caseResult.actualOutput);
  if (expectedOutput === '' || actualOutput === expectedOutput) return false;
  const missingLines = expectedOutput.split('\n');
  for (const line of actualOutput.split('\n')) {
    const [expectedLine] = missingLines;
    const isAfterLabel = ['? ', ': '].some((end) => line.endsWith(`${end}${expectedLine}`));
    if (line === expectedLine || isAfterLabel) missingLines.shift();
  }
  return missingLines.length === 0;
}

/** Recognises the mistakes that any exercise can have, in a case that ended without an error. */
function describeCommonMistake(code: string, failure: CaseFailure): string | undefined {
  const { overwrittenVariable, typeMismatch, hasUnreadInput } = failure.caseResult;
  if (overwrittenVariable) return t('grading.overwrittenVariable', overwrittenVariable);
  if (printsInsteadOfReturning(failure)) return t('grading.printedValue');
  if (returnsInsteadOfPrinting(failure)) return t('grading.returnedOutput');
  if (returnsNothing(failure)) return t('grading.returnedNone');
  if (typeMismatch) return t('grading.typeMismatch', typeMismatch);
  if (hasUnreadInput) return t('grading.unreadInput');
  if (!hasExtraOutput(failure)) return undefined;
  return t(MISSING_PROMPT_PATTERN.test(code) ? 'grading.printedPrompt' : 'grading.extraOutput');
}

/**
 * Returns `undefined` when no cause is known beyond the case's own values or error. `code` is the
 * learner's, and `wrongAnswer` is the result of `findWrongAnswer`.
 */
export function getFailureMessage(
  exercise: ExerciseCode,
  code: string,
  failure: CaseFailure,
  wrongAnswer?: WrongAnswer,
): string | undefined {
  const { unfinishedCall, missingVariable, missingName, error } = failure.caseResult;
  if (unfinishedCall) {
    const { lineNumber, code } = unfinishedCall;
    return t('grading.unfinishedCall', { lineNumber, call: formatCodeSpan(code) });
  }
  if (missingVariable) return t('grading.missingVariable', { name: missingVariable });
  if (missingName) return describeMissingName(missingName, exercise);
  if (wrongAnswer) return wrongAnswer.message;
  if (error?.type === 'SystemExit') return t('grading.exited');
  return error ? undefined : describeCommonMistake(code, failure);
}

/** Names the top-level lines that the case left out, if any. */
export function getSkippedCallsNote({ skippedCalls = [] }: CaseResult): string | undefined {
  const [firstCall] = skippedCalls;
  if (!firstCall) return undefined;
  return t('grading.skippedCalls', {
    count: skippedCalls.length,
    lineNumber: firstCall.lineNumber,
    call: formatCodeSpan(firstCall.code),
  });
}
