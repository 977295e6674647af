/** Rules that hold only for the complete course. */
import { orderDailyQuestions, WEEK_DIFFICULTIES } from '@/scripts/content/bundle/dailyOrder';
import { checkChallengeCounts } from '@/scripts/content/checks/checkChallengeCounts';
import { checkMethodCoverage } from '@/scripts/content/checks/checkMethodCoverage';
import { checkDailyOrder, checkPoolBalance } from '@/scripts/content/checks/checkPools';
import {
  checkRange,
  locateViolations,
  type Problem,
  type Violation,
} from '@/scripts/content/problems';
import { getQuestionPools } from '@/scripts/content/source/questions';
import { DIFFICULTIES } from '@/scripts/content/source/schemas';
import { listTasks } from '@/scripts/content/source/tasks';
import type { ContentSource } from '@/scripts/content/source/types';

const WEEK_COUNT = 52;

function checkExactCount(records: unknown[], count: number, unit: string): Violation[] {
  return checkRange(records.length, [count, count], 'count', unit);
}

function checkMinimumCount(records: unknown[], count: number, unit: string): Violation[] {
  return checkRange(records.length, [count, Infinity], 'count', unit);
}

function checkCounts(source: ContentSource): Violation[] {
  const lessonExercises = source.exercises.filter(({ kind }) => kind === 'lesson');
  const runnableProjects = source.projects.filter(({ runnable }) => runnable);
  const specificHints = source.errorHints.filter(({ messagePattern }) => messagePattern);
  return [
    ...checkExactCount(source.modules, 18, 'modules'),
    ...checkExactCount(source.lessons, 91, 'lessons'),
    ...checkMinimumCount(listTasks(source), 364, 'tasks'),
    ...checkMinimumCount(lessonExercises, 91, 'lesson exercises'),
    ...checkChallengeCounts(source),
    ...checkExactCount(source.tests, 10, 'tests'),
    ...source.tests.flatMap(({ id, questions }) =>
      checkExactCount(questions, 20, `questions in test "${id}"`),
    ),
    ...DIFFICULTIES.flatMap((difficulty) =>
      checkExactCount(
        source.dailyQuestions.filter((question) => question.difficulty === difficulty),
        WEEK_COUNT * WEEK_DIFFICULTIES.filter((value) => value === difficulty).length,
        `${difficulty} daily questions`,
      ),
    ),
    ...checkExactCount(source.projects, 11, 'projects'),
    ...checkMinimumCount(runnableProjects, 9, 'runnable projects'),
    ...checkMinimumCount(source.playgroundExamples, 24, 'playground examples'),
    ...checkMinimumCount(specificHints, 70, 'hints with a messagePattern'),
    ...checkMinimumCount(source.glossary, 120, 'glossary terms'),
    ...checkExactCount(source.cheatSheets, 18, 'cheat sheets'),
    ...checkExactCount(source.guides, 11, 'guides'),
  ];
}

export function checkCourse(source: ContentSource): Problem[] {
  const file = 'content';
  const daily = orderDailyQuestions(source.dailyQuestions, source.modules);
  return [
    ...locateViolations({ file, field: '' }, checkCounts(source)),
    ...locateViolations({ file, field: 'daily pool' }, checkDailyOrder(daily, source.modules)),
    ...locateViolations({ file, field: 'cheat sheets' }, checkMethodCoverage(source.cheatSheets)),
    ...Object.entries({ ...getQuestionPools(source), daily }).flatMap(([pool, questions]) =>
      locateViolations({ file, field: `${pool} pool` }, checkPoolBalance(questions)),
    ),
  ];
}
