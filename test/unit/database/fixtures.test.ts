import { readdirSync } from 'node:fs';

import migrations from '@/assets/generated/migrations.json';
import { createDatabase } from '@/src/database/database';
import { listDailyEntries } from '@/src/database/repositories/dailyEntries';
import { getSavedExerciseState } from '@/src/database/repositories/exerciseProgress';
import { listLessonProgress } from '@/src/database/repositories/lessonProgress';
import { getSettings } from '@/src/database/repositories/settings';
import { getTestsOverview } from '@/src/database/repositories/testAttempts';
import { getAttemptResult } from '@/src/database/repositories/testHistory';
import { createFixtureDriver, FIXTURE_DIRECTORY } from '@/test/support/fixtureDriver';
import { openTestDatabase, readAllTables, type TestDatabase } from '@/test/support/testDatabase';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };
const fileNames = readdirSync(FIXTURE_DIRECTORY);

it('has a fixture of the current schema version', () => {
  expect(fileNames).toContain(`version-${migrations.length}.sql`);
});

describe.each(fileNames)('the fixture %s', (fileName) => {
  /** The fixture's rows before any migration. */
  let tables: Awaited<ReturnType<typeof readAllTables>>;
  let database: TestDatabase;

  beforeAll(async () => {
    const driver = await createFixtureDriver(fileName);
    const original = createDatabase(await driver.openConnection());
    tables = await original.runQuery(readAllTables);
    await original.close();
    database = await openTestDatabase(driver);
  });

  it('has data in every table', () => {
    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
  });

  it('keeps every value through the migrations', async () => {
    // programsMigration.test.ts covers the two draft tables.
    const {
      test_summaries: derivedRows,
      streaks,
      draft_history,
      playground_draft,
      practice_cards,
      ...keptTables
    } = tables;

    expect(await database.read(readAllTables)).toMatchObject(keptTables);
  });

  it('keeps every practice card, with question_id renamed to id', async () => {
    const cards = tables.practice_cards.map(({ question_id, ...card }) => ({
      id: question_id,
      ...card,
    }));

    const migratedTables = await database.read(readAllTables);

    expect(migratedTables.practice_cards).toEqual(expect.arrayContaining(cards));
  });

  it.each([
    ['lesson_progress', listLessonProgress],
    ['daily_entries', (reader) => listDailyEntries(reader, ALL_DATES)],
  ])('lists every row of %s', async (tableName, listRows) => {
    expect(await database.read(listRows)).toHaveLength(tables[tableName].length);
  });

  it('returns the settings', async () => {
    expect(await database.read(getSettings)).toMatchObject({
      reminderEnabled: true,
      reminderTime: tables.settings[0].reminder_time,
    });
  });

  it('returns the best score of each test', async () => {
    const { summaries } = await database.read(getTestsOverview);

    expect(summaries).toEqual([
      { testId: 'first-steps', attemptCount: 2, bestScore: 18 },
      { testId: 'numbers-and-strings', attemptCount: 5, bestScore: 15 },
    ]);
  });

  it('returns the answers and the score of each attempt', async () => {
    const { attemptsInProgress } = await database.read(getTestsOverview);

    for (const { id, score, answers } of tables.test_attempts) {
      const attempt =
        attemptsInProgress.find((candidate) => candidate.id === id) ??
        (await database.read(getAttemptResult, id)).attempt;
      expect(attempt).toMatchObject({ score, answers: JSON.parse(answers) });
    }
  });

  it('returns the work on each exercise', async () => {
    for (const row of tables.exercise_progress) {
      const { work } = await database.read(getSavedExerciseState, row.exercise_id);
      expect(work).toMatchObject({ code: row.code, orderedLines: JSON.parse(row.ordered_lines) });
    }
  });
});
