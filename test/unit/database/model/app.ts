import * as fc from 'fast-check';

import { replaceFirstQuestion } from '@/dev/scenarios/tests';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { resetProgress } from '@/src/database/resetProgress';

import { createExpectedProgress, defineCommand, itemIndexes, selectItem } from './command';

/** Returns a small bundle. Each `offset` has other lessons and tests, and another daily pool size. */
function createSmallCatalog(offset: number) {
  const { lessons, tests, questions, dailyPool } = createCatalog(contentBundle);
  return createCatalog({
    ...contentBundle,
    lessons: lessons.slice(offset, offset + 3),
    tests: tests.slice(offset, offset + 2).map((test) => ({
      ...test,
      questionIds: [...test.questionIds.slice(offset), ...test.questionIds.slice(0, offset)],
    })),
    questions: [...questions.filter(({ pool }) => pool !== 'daily'), ...dailyPool.slice(offset, 5)],
  });
}

export const CATALOGS = [
  createSmallCatalog(0),
  createSmallCatalog(1),
  replaceFirstQuestion(createSmallCatalog(0)),
];

const noInput = fc.constant(null);
const dayCounts = fc.constantFrom(1, 1, 2, 2, 3, 5, 400);

/** The commands that affect every feature. */
export const APP_COMMANDS = [
  defineCommand('reset progress', 1, noInput, async (model, database) => {
    await database.write(resetProgress);
    model.expected = createExpectedProgress();
  }),
  defineCommand('restart', 1, noInput, (_model, database) => database.reopen()),
  defineCommand('change bundle', 1, itemIndexes, async (model, database, index) => {
    model.catalog = selectItem(CATALOGS, index);
    await database.reopen();
  }),
  defineCommand('set clock forward', 1, dayCounts, async (model, _database, dayCount) => {
    model.dayIndex += dayCount;
  }),
  defineCommand('set clock back', 2, dayCounts, async (model, _database, dayCount) => {
    model.dayIndex -= dayCount;
  }),
];
