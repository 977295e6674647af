import { isConstructCase } from '@/src/content/exercises';
import type { ExerciseCase } from '@/src/content/exerciseTypes';

import { TIME_LIMIT_ERROR } from './errors';
import type { CaseResult, CaseRun, RunResult } from './types';

export function hasPassedAllCases(result: RunResult | undefined): boolean {
  return result?.caseResults?.every(({ passed }) => passed) ?? false;
}

/** True for the case that was running at the time limit or the iteration limit. */
export function hasTimedOut({ error }: CaseResult): boolean {
  return error?.type === TIME_LIMIT_ERROR.type;
}

export interface CaseFailure {
  caseIndex: number;
  exerciseCase: ExerciseCase;
  caseResult: CaseResult;
}

export function findFirstFailure(
  cases: ExerciseCase[],
  caseResults: CaseResult[],
): CaseFailure | undefined {
  const caseIndex = caseResults.findIndex(({ passed }) => !passed);
  const exerciseCase = cases[caseIndex];
  const caseResult = caseResults[caseIndex];
  return exerciseCase && caseResult && { caseIndex, exerciseCase, caseResult };
}

/** A hidden case shows only as the first failure, so that a syntax error does not reveal them all. */
export function isCaseVisible(
  cases: ExerciseCase[],
  caseResults: CaseResult[],
  caseIndex: number,
): boolean {
  return (
    !cases[caseIndex]?.isHidden || findFirstFailure(cases, caseResults)?.caseIndex === caseIndex
  );
}

/** Returns how to run `failure` again for a trace, or `undefined` if it did not run the program. */
export function getCaseRun({ exerciseCase, caseResult }: CaseFailure): CaseRun | undefined {
  const { error, missingVariable } = caseResult;
  const isSyntaxError = error && [error.type, ...(error.baseTypes ?? [])].includes('SyntaxError');
  if (isConstructCase(exerciseCase) || missingVariable || isSyntaxError) return undefined;
  return { exerciseCase, shouldSkipTrialCalls: caseResult.skippedCalls !== undefined };
}
