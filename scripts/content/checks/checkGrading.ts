/** Runs an exercise's solution, starter and wrong answers against its cases. */
import { describeFailure } from '@/scripts/content/checks/checkProgram';
import { checkCondition, formatComparison, type Violation } from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import type { SourceExercise } from '@/scripts/content/source/types';
import type { ExerciseCase, WrongAnswer } from '@/src/content/exerciseTypes';
import { getFailureMessage } from '@/src/python/feedback/failureMessage';
import { createWrongAnswerRequest, hasSameResults } from '@/src/python/feedback/wrongAnswers';
import { findFirstFailure, hasPassedAllCases, hasTimedOut } from '@/src/python/grading';
import { MAX_ITERATION_COUNT } from '@/src/python/limits';
import type { CaseResult } from '@/src/python/types';

/** Leaves room for a slower wrong answer to finish within MAX_ITERATION_COUNT. */
const MAX_SOLUTION_ITERATION_COUNT = MAX_ITERATION_COUNT / 2;

const PASSES_MESSAGE = 'Expected at least 1 failed case, found 0';

export function formatExpected(exerciseCase: ExerciseCase): string {
  const { expectedOutput, expectedValue, expectedError, description } = exerciseCase;
  return [expectedOutput, expectedValue, expectedError, description].filter(Boolean).join('\n');
}

function formatActual(caseResult: CaseResult): string {
  const { actualOutput, actualValue, traceback, missingVariable } = caseResult;
  if (missingVariable) return `No top-level assignment to ${missingVariable}`;
  if (hasTimedOut(caseResult))
    return `Over ${MAX_SOLUTION_ITERATION_COUNT} iterations, or a timeout`;
  return [actualOutput.trimEnd(), actualValue, traceback].filter(Boolean).join('\n');
}

async function checkSolution(
  { solutionCode: code, cases }: SourceExercise,
  runner: CodeRunner,
): Promise<Violation[]> {
  const maxIterationCount = MAX_SOLUTION_ITERATION_COUNT;
  const result = await runner.runCode({ code, stdin: '', cases, maxIterationCount });
  return cases.flatMap((exerciseCase, index) => {
    const caseResult = result.caseResults?.[index];
    const actual = caseResult ? formatActual(caseResult) : describeFailure(result);
    const message = `solutionCode fails${formatComparison(formatExpected(exerciseCase), actual)}`;
    return checkCondition(caseResult?.passed === true, `cases[${index}]`, message);
  });
}

async function checkStarter(
  { starterCode, cases, wrongAnswers }: SourceExercise,
  runner: CodeRunner,
): Promise<Violation[]> {
  if (wrongAnswers.some(({ code }) => code === starterCode)) return [];
  const result = await runner.runCode(createWrongAnswerRequest(starterCode, cases));
  return checkCondition(!hasPassedAllCases(result), 'starterCode', PASSES_MESSAGE);
}

async function checkWrongAnswers(
  exercise: SourceExercise,
  runner: CodeRunner,
): Promise<Violation[]> {
  const { cases, wrongAnswers } = exercise;
  const gradedAnswers: (WrongAnswer & { caseResults: CaseResult[] })[] = [];

  async function checkWrongAnswer(wrongAnswer: WrongAnswer, field: string): Promise<Violation[]> {
    const result = await runner.runCode(createWrongAnswerRequest(wrongAnswer.code, cases));
    // The app runs it after each failed Check, so it must not time out or crash.
    if (result.status !== 'ok') return [{ field, message: describeFailure(result) }];
    const { caseResults = [] } = result;
    const failure = findFirstFailure(cases, caseResults);
    if (!failure) return [{ field, message: PASSES_MESSAGE }];

    gradedAnswers.push({ ...wrongAnswer, caseResults });
    const match = gradedAnswers.find((other) =>
      hasSameResults(cases, caseResults, other.caseResults),
    );
    const message = getFailureMessage(exercise, wrongAnswer.code, failure, match);
    return checkCondition(
      message === wrongAnswer.message,
      field,
      `Its results select another message: ${message}`,
    );
  }

  const violations: Violation[] = [];
  for (const [index, wrongAnswer] of wrongAnswers.entries()) {
    violations.push(...(await checkWrongAnswer(wrongAnswer, `wrongAnswers[${index}]`)));
  }
  return violations;
}

export async function checkGrading(
  exercise: SourceExercise,
  runner: CodeRunner,
): Promise<Violation[]> {
  return [
    ...(await checkSolution(exercise, runner)),
    ...(await checkStarter(exercise, runner)),
    ...(await checkWrongAnswers(exercise, runner)),
  ];
}
