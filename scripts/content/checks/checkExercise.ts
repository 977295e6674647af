import { checkCases } from '@/scripts/content/checks/checkCases';
import { checkGrading } from '@/scripts/content/checks/checkGrading';
import { checkPreviews } from '@/scripts/content/checks/checkLesson';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { countSentences } from '@/scripts/content/checks/prose';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import {
  checkCondition,
  checkRange,
  reportValues,
  type Violation,
} from '@/scripts/content/problems';
import type {
  SourceChallenge,
  SourceExercise,
  SourceLessonExercise,
} from '@/scripts/content/source/types';
import { getTaskSummary } from '@/src/content/exercises';
import { listSolutionLines } from '@/src/domain/lineOrdering';

const MAX_SUMMARY_LENGTH = 80;

const EMPTY_STARTER = { pattern: /^$/, expected: 'no code' };
const STARTER_RULES = {
  write: EMPTY_STARTER,
  build: EMPTY_STARTER,
  debug: { pattern: /\S/, expected: 'a program' },
  drawing: { pattern: /^from turtle import \*/, expected: 'the import of turtle' },
};

function checkLessonExercise(exercise: SourceLessonExercise): Violation[] {
  const { distractorLines } = exercise;
  const lines = listSolutionLines(exercise);
  const invalidLines = distractorLines.filter((line) => lines.includes(line) || /\n/.test(line));
  return [
    ...checkRange(exercise.estMinutes, [2, 5], 'estMinutes', 'minutes'),
    ...checkRange(lines.length, [3, 12], 'solutionCode', 'non-blank lines'),
    ...checkRange(distractorLines.length, [1, 2], 'distractorLines', 'lines'),
    ...checkCodeStyle(distractorLines.join('\n'), 'distractorLines'),
    ...reportValues(invalidLines, 'distractorLines', 'Expected one non-solution line, found'),
  ];
}

function checkChallenge({
  kind,
  estMinutes,
  starterCode,
  solutionCode,
  previews,
  task,
}: SourceChallenge): Violation[] {
  const { pattern, expected } = STARTER_RULES[kind];
  const lineCount = listSolutionLines({ solutionCode }).length;
  return [
    ...checkRange(estMinutes, [2, 30], 'estMinutes', 'minutes'),
    ...checkCondition(
      pattern.test(starterCode),
      'starterCode',
      `Expected ${expected} for kind "${kind}"`,
    ),
    ...checkPreviews(previews, task),
    ...checkRange(lineCount, [kind === 'build' ? 15 : 1, 40], 'solutionCode', 'non-blank lines'),
  ];
}

function checkProse(exercise: SourceExercise): Violation[] {
  const { task, hints, solutionNote, wrongAnswers } = exercise;
  const summaryLength = getTaskSummary(exercise).length;
  return [
    ...checkProseStyle(task, 'task'),
    ...checkRange(
      summaryLength,
      [1, MAX_SUMMARY_LENGTH],
      'task',
      'characters in the first paragraph',
    ),
    ...checkProseStyle(hints.join('\n'), 'hints'),
    ...checkProseStyle(solutionNote, 'solutionNote'),
    ...checkRange(countSentences(solutionNote), [1, 1], 'solutionNote', 'sentence'),
    ...wrongAnswers.flatMap(({ message }, index) =>
      checkProseStyle(message, `wrongAnswers[${index}].message`),
    ),
  ];
}

/** Returns a context in which the lesson of a challenge also has the challenge's previews. */
function addPreviews(exercise: SourceExercise, context: CheckContext): CheckContext {
  if (exercise.kind === 'lesson') return context;
  const lessons = context.source.lessons.map((lesson) =>
    lesson.id === exercise.lessonId
      ? { ...lesson, previews: { ...lesson.previews, ...exercise.previews } }
      : lesson,
  );
  return { ...context, source: { ...context.source, lessons } };
}

export async function checkExercise(
  exercise: SourceExercise,
  courseContext: CheckContext,
): Promise<Violation[]> {
  const context = addPreviews(exercise, courseContext);
  const { starterCode, solutionCode, lessonId } = exercise;
  return [
    ...(exercise.kind === 'lesson' ? checkLessonExercise(exercise) : checkChallenge(exercise)),
    ...checkProse(exercise),
    ...checkCodeStyle(starterCode, 'starterCode'),
    ...checkCodeStyle(solutionCode, 'solutionCode'),
    ...(await checkTeachingOrder(starterCode, 'starterCode', lessonId, context)),
    ...(await checkTeachingOrder(solutionCode, 'solutionCode', lessonId, context)),
    ...(await checkCases(exercise, context)),
    ...(await checkGrading(exercise, context.interpreter)),
  ];
}
