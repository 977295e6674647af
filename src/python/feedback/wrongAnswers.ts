/** Recognises a typical wrong answer by its results, however the learner spelt it. */
import { isConstructCase } from '@/src/content/exercises';
import type { Exercise, ExerciseCase, WrongAnswer } from '@/src/content/exerciseTypes';
import { normalizeOutput } from '@/src/content/normalizeOutput';

import { createFigure } from '../drawing/shapes';
import { findFirstFailure, hasTimedOut } from '../grading';
import { MAX_ITERATION_COUNT } from '../limits';
import type { CaseResult, PythonError, RunRequest, RunResult } from '../types';

const SIGNIFICANT_DIGIT_COUNT = 9;

/** The length of an infinite loop's output depends on when it was stopped. */
const TIMEOUT_LINE_COUNT = 3;

/** Leaves out what depends on the program's own names, or on `+=` in place of `+`. */
function normalizeError({ type, message }: PythonError): string {
  if (type === 'UnboundLocalError') return type;
  return `${type}: ${message.replace(/\. Did you [^]*/, '').replace('=: ', ': ')}`;
}

function normalizeValue(value: string): string {
  return value.replace(/\d+\.\d+/g, (float) =>
    String(Number(Number(float).toPrecision(SIGNIFICANT_DIGIT_COUNT))),
  );
}

/** Output that the case does not check may be for debugging. */
function getComparedOutput(exerciseCase: ExerciseCase, result: CaseResult): string {
  const output = normalizeOutput(result.actualOutput);
  if (exerciseCase.expectedOutput === undefined) {
    return result.actualValue === 'None' && output ? 'printed instead of returned' : '';
  }
  return hasTimedOut(result) ? output.split('\n', TIMEOUT_LINE_COUNT).join('\n') : output;
}

/** Returns a string that is equal for two results with the same behaviour. */
function getBehaviorKey(exerciseCase: ExerciseCase, result: CaseResult | undefined): string {
  if (!result || result.passed) return String(result?.passed);
  const { error, actualValue, missingVariable, drawingDifference } = result;
  return JSON.stringify([
    getComparedOutput(exerciseCase, result),
    actualValue && normalizeValue(actualValue),
    error && normalizeError(error),
    missingVariable,
    // extraStroke depends on the order and direction in which the picture was drawn.
    drawingDifference && { ...drawingDifference, extraStroke: undefined },
  ]).replace(/ at 0x[0-9a-f]+/g, '');
}

/** Many pictures have the same drawingDifference, and their vertices tell them apart. */
function getDrawingKey(result: CaseResult | undefined): string {
  if (!result?.drawingDifference) return '';
  const vertices = createFigure(result.drawing ?? []).shapes.flatMap(({ kind, points, width }) =>
    points.map((point) => [kind, ...point.map(Math.round), kind === 'dot' && width].join()),
  );
  return [...new Set(vertices)].sort().join(' ');
}

/** Compares every case that runs the program and, if all of those pass, the construct cases. */
export function hasSameResults(
  cases: ExerciseCase[],
  results: CaseResult[],
  otherResults: CaseResult[],
): boolean {
  const hasFailedRun = cases.some(
    (entry, index) => !isConstructCase(entry) && !results[index]?.passed,
  );
  return cases.every(
    (entry, index) =>
      (hasFailedRun && isConstructCase(entry)) ||
      (getBehaviorKey(entry, results[index]) === getBehaviorKey(entry, otherResults[index]) &&
        getDrawingKey(results[index]) === getDrawingKey(otherResults[index])),
  );
}

/** A wrong answer may loop for ever, and must not cost the time limit and a restart. */
export function createWrongAnswerRequest(code: string, cases: ExerciseCase[]): RunRequest {
  return { code, stdin: '', cases, maxIterationCount: MAX_ITERATION_COUNT };
}

/** Runs the wrong answers of an exercise, and returns the first whose results are `caseResults`. */
export async function findWrongAnswer(
  { cases, wrongAnswers }: Pick<Exercise, 'cases' | 'wrongAnswers'>,
  caseResults: CaseResult[],
  runCode: (request: RunRequest) => Promise<RunResult>,
): Promise<WrongAnswer | undefined> {
  if (!findFirstFailure(cases, caseResults)) return undefined;
  for (const wrongAnswer of wrongAnswers) {
    const result = await runCode(createWrongAnswerRequest(wrongAnswer.code, cases));
    if (hasSameResults(cases, caseResults, result.caseResults ?? [])) return wrongAnswer;
  }
  return undefined;
}
