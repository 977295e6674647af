/** Rules over the source of an exercise's cases. */
import { formatExpected } from '@/scripts/content/checks/checkGrading';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import {
  checkTeachingOrder,
  listLessonIds,
  type CheckContext,
} from '@/scripts/content/checks/teachingOrder';
import {
  checkCondition,
  checkRange,
  reportValues,
  type Violation,
} from '@/scripts/content/problems';
import type { SourceExercise, SourceModule } from '@/scripts/content/source/types';
import { isConstructCase } from '@/src/content/exercises';
import type { ExerciseCase } from '@/src/content/exerciseTypes';

const FEATURE_NAME_PATTERN = /^(\.?\w+\(\)|module:\w+|comment:[a-z]+)$/;
const CALL_WITH_ARGUMENT_PATTERN = /\b(?!print\b|type\b)\w+\([^)]/;

/** Once `input()` is taught, printing the answer of one case must not pass. */
function checkVariety(
  { kind, cases, lessonId }: SourceExercise,
  modules: SourceModule[],
): Violation[] {
  const isInputTaught = modules
    .flatMap((module) => module.lessons)
    .slice(0, listLessonIds(modules).indexOf(lessonId) + 1)
    .some(({ introduces }) => introduces.includes('input()'));
  if (!isInputTaught || kind === 'drawing') return [];
  const results = cases.filter((entry) => !isConstructCase(entry)).map(formatExpected);
  return checkRange(new Set(results).size, [2, Infinity], 'cases', 'different results');
}

function hasInput({ stdin, files, startingValues, testCode = '' }: ExerciseCase): boolean {
  return (
    (stdin ?? files ?? startingValues) !== undefined || CALL_WITH_ARGUMENT_PATTERN.test(testCode)
  );
}

function checkHiddenCases({ kind, cases }: SourceExercise): Violation[] {
  const hiddenCount = cases.filter(({ isHidden }) => isHidden).length;
  const minimumCount = kind !== 'lesson' && cases.some(hasInput) ? 1 : 0;
  return [
    ...checkCondition(!cases[0]?.isHidden, 'cases[0]', 'The first case must not be hidden'),
    ...checkRange(hiddenCount, [minimumCount, Infinity], 'cases', 'hidden case'),
  ];
}

/** A misspelt name in `forbids` would forbid nothing. */
function checkFeatureNames(
  { requiresAnyOf = [], forbids = [] }: ExerciseCase,
  field: string,
  modules: SourceModule[],
): Violation[] {
  const knownNames = modules
    .flatMap(({ lessons }) => lessons)
    .flatMap(({ introduces }) => introduces);
  const unknownNames = [...requiresAnyOf, ...forbids].filter(
    (name) => !knownNames.includes(name) && !FEATURE_NAME_PATTERN.test(name),
  );
  return reportValues(unknownNames, field, 'Unknown feature');
}

export async function checkCases(
  exercise: SourceExercise,
  context: CheckContext,
): Promise<Violation[]> {
  const { modules } = context.source;
  const violations = [...checkVariety(exercise, modules), ...checkHiddenCases(exercise)];
  for (const [index, exerciseCase] of exercise.cases.entries()) {
    const { testCode = '', description = '', isHidden } = exerciseCase;
    const field = `cases[${index}]`;
    const visibleCode = isHidden ? '' : testCode;
    violations.push(
      ...checkFeatureNames(exerciseCase, field, modules),
      ...checkProseStyle(description, `${field}.description`),
      ...checkCodeStyle(testCode, `${field}.testCode`),
      ...(await checkTeachingOrder(visibleCode, `${field}.testCode`, exercise.lessonId, context)),
    );
  }
  return violations;
}
