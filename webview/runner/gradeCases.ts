import { isConstructCase } from '@/src/content/exercises';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { compareDrawing } from '@/src/python/drawing/comparison/compareDrawing';
import type { DrawingCommand } from '@/src/python/drawing/types';
import { hasTimedOut } from '@/src/python/grading';
import type { CaseResult, CaseRun } from '@/src/python/types';

/** `CaseResult` of `harness/protocol.py`. */
export interface HarnessCaseResult extends CaseResult {
  trialCalls?: CaseResult['skippedCalls'];
}

/** Runs one case on a restored interpreter. Returns `undefined` after a crash. */
type RunCase = (caseRun: CaseRun) => HarnessCaseResult | undefined;

/** Fails `result` unless `drawing` is the expectedDrawing of its case, if that has one. */
export function gradeDrawing(
  { expectedDrawing }: ExerciseCase,
  result: HarnessCaseResult,
  drawing: DrawingCommand[],
): HarnessCaseResult {
  if (!expectedDrawing || result.error || result.missingVariable) return result;
  const drawingDifference = compareDrawing(drawing, expectedDrawing);
  return drawingDifference ? { ...result, passed: false, drawingDifference } : result;
}

/** Runs the whole program first, because a top-level call can also be setup that the check needs. */
function gradeCase(exerciseCase: ExerciseCase, runCase: RunCase): CaseResult | undefined {
  const firstResult = runCase({ exerciseCase });
  if (!firstResult) return undefined;
  const { trialCalls, ...result } = firstResult;
  if (result.passed || !trialCalls || hasTimedOut(result)) return result;

  const secondResult = runCase({ exerciseCase, shouldSkipTrialCalls: true });
  if (!secondResult) return undefined;
  const { trialCalls: skippedCalls, ...finalResult } = secondResult;
  return { ...finalResult, skippedCalls, programOutput: result.programOutput };
}

/** Stops at the first case that crashes the interpreter or exceeds maxIterationCount. */
export function gradeCases(
  cases: ExerciseCase[],
  runCase: RunCase,
  onResult: (caseResult: CaseResult) => void,
): void {
  const testCodes = cases
    .filter((exerciseCase) => !isConstructCase(exerciseCase))
    .map(({ testCode = '' }) => testCode);
  for (const exerciseCase of cases) {
    const caseResult = isConstructCase(exerciseCase)
      ? runCase({ exerciseCase, testCodes })
      : gradeCase(exerciseCase, runCase);
    if (!caseResult) return;
    onResult(caseResult);
    if (hasTimedOut(caseResult)) return;
  }
}
