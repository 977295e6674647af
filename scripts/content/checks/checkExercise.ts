import { describeFailure } from '@/scripts/content/checks/checkProgram';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import {
  checkTeachingOrder,
  listLessonIds,
  type CheckContext,
} from '@/scripts/content/checks/teachingOrder';
import {
  checkCondition,
  checkRange,
  formatComparison,
  reportValues,
  type Violation,
} from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import type {
  SourceExercise,
  SourceLessonExercise,
  SourceModule,
} from '@/scripts/content/source/types';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import type { CaseResult } from '@/src/python/types';

function formatExpected({ expectedOutput, expectedValue, expectedError }: ExerciseCase): string {
  return [expectedOutput, expectedValue, expectedError].filter(Boolean).join('\n');
}

function formatActual({ actualOutput, actualValue, traceback }: CaseResult): string {
  return [actualOutput.trimEnd(), actualValue, traceback].filter(Boolean).join('\n');
}

function checkLineOrdering({ solutionCode, distractorLines }: SourceLessonExercise): Violation[] {
  const lines = solutionCode.split('\n').filter((line) => line.trim());
  const invalidLines = distractorLines.filter((line) => lines.includes(line) || /\n/.test(line));
  return [
    ...checkCodeStyle(distractorLines.join('\n'), 'distractorLines'),
    ...checkRange(lines.length, [3, 12], 'solutionCode', 'non-blank lines'),
    ...checkRange(distractorLines.length, [1, 2], 'distractorLines', 'lines'),
    ...reportValues(invalidLines, 'distractorLines', 'Expected one non-solution line, found'),
  ];
}

/** Once `input()` is taught, printing the answer of one case must not pass. */
function checkCaseVariety(
  { cases, lessonId }: SourceExercise,
  modules: SourceModule[],
): Violation[] {
  const isInputTaught = modules
    .flatMap((module) => module.lessons)
    .slice(0, listLessonIds(modules).indexOf(lessonId) + 1)
    .some(({ introduces }) => introduces.includes('input()'));
  if (!isInputTaught) return [];
  const resultCount = new Set(cases.map(formatExpected)).size;
  return checkRange(resultCount, [2, Infinity], 'cases', 'different results');
}

async function checkSolution(
  { solutionCode, cases }: SourceExercise,
  runner: CodeRunner,
): Promise<Violation[]> {
  const result = await runner.runCode({ code: solutionCode, stdin: '', cases });
  return cases.flatMap((exerciseCase, index) => {
    const caseResult = result.caseResults?.[index];
    const actual = caseResult ? formatActual(caseResult) : describeFailure(result);
    const message = `solutionCode fails${formatComparison(formatExpected(exerciseCase), actual)}`;
    return checkCondition(caseResult?.passed === true, `cases[${index}]`, message);
  });
}

async function checkRejection(
  exercise: SourceExercise,
  code: string,
  field: string,
  runner: CodeRunner,
): Promise<Violation[]> {
  const { cases } = exercise;
  const { caseResults } = await runner.runCode({ code, stdin: '', cases });
  const failedCases = cases.filter((_, index) => !caseResults?.[index]?.passed);
  return checkRange(failedCases.length, [1, Infinity], field, 'failed case');
}

export async function checkExercise(
  exercise: SourceExercise,
  context: CheckContext,
): Promise<Violation[]> {
  const { starterCode, solutionCode, cases, lessonId } = exercise;
  const violations = [
    ...checkRange(
      exercise.estMinutes,
      [2, exercise.kind === 'lesson' ? 5 : 30],
      'estMinutes',
      'minutes',
    ),
    ...checkProseStyle(exercise.task, 'task'),
    ...checkProseStyle(exercise.hints.join('\n'), 'hints'),
    ...checkCodeStyle(starterCode, 'starterCode'),
    ...checkCodeStyle(solutionCode, 'solutionCode'),
    ...(exercise.kind === 'lesson' ? checkLineOrdering(exercise) : []),
    ...checkCaseVariety(exercise, context.source.modules),
    ...(await checkSolution(exercise, context.interpreter)),
    ...(await checkRejection(exercise, starterCode, 'starterCode', context.interpreter)),
    ...(await checkTeachingOrder(starterCode, 'starterCode', lessonId, context)),
    ...(await checkTeachingOrder(solutionCode, 'solutionCode', lessonId, context)),
  ];
  for (const [index, { code }] of exercise.wrongAnswers.entries()) {
    const field = `wrongAnswers[${index}]`;
    violations.push(...(await checkRejection(exercise, code, field, context.interpreter)));
  }
  for (const [index, { testCode = '' }] of cases.entries()) {
    const field = `cases[${index}].testCode`;
    violations.push(...(await checkTeachingOrder(testCode, field, lessonId, context)));
  }
  return violations;
}
