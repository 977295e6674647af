import { sql } from 'drizzle-orm';

import { createDatabase, type Reader } from '@/src/database/database';
import { listDailyEntries, listStreaks } from '@/src/database/repositories/dailyEntries';
import {
  listSolvedExerciseIds,
  listUnsolvedWork,
} from '@/src/database/repositories/exerciseProgress';
import { listLessonProgress } from '@/src/database/repositories/lessonProgress';
import { listPracticeCards } from '@/src/database/repositories/practiceCards';
import { listPrograms } from '@/src/database/repositories/programList';
import { findTabProgram } from '@/src/database/repositories/programs';
import { getSettings } from '@/src/database/repositories/settings';
import { getTestsOverview } from '@/src/database/repositories/testAttempts';
import { listAttemptScores } from '@/src/database/repositories/testHistory';
import { catalog, openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

import { createTenYearDriver } from './tenYearDatabase';

/** Comparing two strings is much faster than `toEqual` on every row. */
async function serializeHistory(reader: Reader) {
  const attempts = await reader.values(sql`
    SELECT id, test_id, status, started_at, submitted_at, score, current_index, answers, question_ids
    FROM test_attempts ORDER BY id
  `);
  const dailyEntries = await reader.values(sql`SELECT * FROM daily_entries ORDER BY date`);
  return [...attempts, ...dailyEntries].join('\n');
}

describe('a version 2 database with ten years of data', () => {
  let originalHistory: string;
  let database: TestDatabase;

  beforeAll(async () => {
    const driver = await createTenYearDriver();
    const original = createDatabase(await driver.openConnection());
    originalHistory = await original.runQuery(serializeHistory);
    await original.close();
    database = await openTestDatabase(driver);
  });

  it('keeps every value of every attempt and daily answer', async () => {
    expect(await database.read(serializeHistory)).toBe(originalHistory);
  });

  it('lists every submitted attempt', async () => {
    const testIds = catalog.tests.map(({ id }) => id);

    const attempts = await database.read(listAttemptScores, testIds, 9999);

    expect(attempts).toHaveLength(2007);
    expect(attempts.at(-1)).toEqual({
      id: 'first-steps-0',
      testId: 'first-steps',
      score: 0,
      submittedAt: new Date('2017-01-01T12:00Z'),
    });
  });

  it('keeps the best score of each test', async () => {
    const { summaries } = await database.read(getTestsOverview);

    expect(summaries).toEqual([
      { testId: 'advanced-python', attemptCount: 200, bestScore: 18 },
      { testId: 'classes-and-objects', attemptCount: 200, bestScore: 17 },
      { testId: 'conditions-and-loops', attemptCount: 200, bestScore: 12 },
      { testId: 'dictionaries-and-functions', attemptCount: 200, bestScore: 14 },
      { testId: 'errors-files-and-modules', attemptCount: 200, bestScore: 16 },
      { testId: 'final-challenge', attemptCount: 200, bestScore: 19 },
      { testId: 'first-steps', attemptCount: 202, bestScore: 18 },
      { testId: 'lists-tuples-and-sets', attemptCount: 200, bestScore: 13 },
      { testId: 'numbers-and-strings', attemptCount: 205, bestScore: 15 },
      { testId: 'recursion-and-comprehensions', attemptCount: 200, bestScore: 15 },
    ]);
  });

  it('keeps the attempt in progress', async () => {
    const { attemptsInProgress } = await database.read(getTestsOverview);

    expect(attemptsInProgress).toMatchObject([{ testId: 'conditions-and-loops', currentIndex: 7 }]);
  });

  it('lists every daily answer', async () => {
    const dates = { startDate: '2017-01-01', endDate: '2027-01-07' };

    expect(await database.read(listDailyEntries, dates)).toHaveLength(3655);
  });

  it('keeps every streak', async () => {
    expect(await database.read(listStreaks)).toEqual([
      { startDate: '2017-01-01', endDate: '2020-02-28', dayCount: 1154 },
      { startDate: '2020-03-01', endDate: '2024-02-28', dayCount: 1460 },
      { startDate: '2024-03-01', endDate: '2026-12-20', dayCount: 1025 },
      { startDate: '2026-12-22', endDate: '2027-01-02', dayCount: 12 },
      { startDate: '2027-01-04', endDate: '2027-01-07', dayCount: 4 },
    ]);
  });

  it('keeps the completion and scroll offset of every lesson', async () => {
    const lessons = await database.read(listLessonProgress);

    expect(lessons).toHaveLength(91);
    expect(lessons.filter(({ completed }) => completed)).toHaveLength(90);
    expect(lessons.filter(({ scrollOffset }) => scrollOffset === 120.5)).toHaveLength(57);
  });

  it('keeps every solved exercise', async () => {
    expect(await database.read(listSolvedExerciseIds)).toHaveLength(32);
  });

  it('keeps the work on every unsolved exercise', async () => {
    const work = {
      mode: 'lineOrdering',
      code: 'total = 0',
      orderedLines: ['print(total)'],
      revealedHintCount: 2,
    };

    expect(await database.read(listUnsolvedWork)).toMatchObject(Array(50).fill(work));
  });

  it('keeps the due date of every practice card', async () => {
    const cards = await database.read(listPracticeCards);

    expect(cards.filter(({ dueDate }) => dueDate === '2027-01-08')).toHaveLength(5);
    expect(cards.filter(({ dueDate }) => dueDate === '2027-07-06')).toHaveLength(190);
  });

  it('schedules a review of every completed lesson', async () => {
    const cards = await database.read(listPracticeCards);

    expect(cards.filter(({ id }) => id.startsWith('lesson/'))).toHaveLength(90);
  });

  it('keeps the settings', async () => {
    expect(await database.read(getSettings)).toMatchObject({
      theme: 'dark',
      reminderEnabled: true,
      reminderTime: '07:30',
      codeFontSize: 18,
    });
  });

  it('opens the draft in the Playground tab', async () => {
    expect(await database.read(findTabProgram, [])).toMatchObject({
      code: 'print("Zoë 🐍", input())',
      stdin: 'Bo',
    });
  });

  it('lists every draft as a program', async () => {
    expect(await database.read(listPrograms, { searchText: '', limit: 9999 })).toHaveLength(2005);
  });

  it('finds the oldest draft by its code', async () => {
    expect(await database.read(listPrograms, { searchText: 'cafe 0', limit: 9999 })).toMatchObject([
      { name: 'Program 1', codePrefix: 'print("Café 0")' },
    ]);
  });

  it('has an answer event for every answer whose item is in the bundle', async () => {
    const counts = await database.read((reader) =>
      reader.values(
        sql`SELECT source, count(*), sum(is_correct) FROM answer_events GROUP BY source`,
      ),
    );

    expect(counts).toEqual([
      ['daily', 2969, 2283],
      ['exercise', 32, 32],
      ['test', 40_115, 18_987],
    ]);
  });
});
