import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { catalog } from '@/test/support/testDatabase';

/** Returns a table with the columns `key` and `value`. No string in `values` may have a quote. */
function toSqlTable(values: unknown[]) {
  return `json_each('${JSON.stringify(values)}')`;
}

function createIndexTable(rowCount: number) {
  return toSqlTable(Array.from({ length: rowCount }));
}

function createIdTable(items: { id: string }[]) {
  return toSqlTable(items.map(({ id }) => id));
}

const START_TIMESTAMP = Date.UTC(2017, 0, 1, 12);
const DAY_MS = 86_400_000;

/** Inserts 200 attempts, 18 days apart, whose scores cycle from testIndex to testIndex + 10. */
function createAttemptsStatement({ id, questionIds }, testIndex: number) {
  const correctIndexes = questionIds.map((key) => catalog.getQuestion(key).correctIndex);
  return `
    INSERT INTO test_attempts
    SELECT '${id}-' || attempt_index, '${id}', 'submitted', submitted_at - 600000, submitted_at, score, 19,
      (SELECT json_group_array(iif(key < score, value, (value + 1) % 4)) FROM ${toSqlTable(correctIndexes)}),
      '${JSON.stringify(questionIds)}'
    FROM (
      SELECT key AS attempt_index, key % 11 + ${testIndex} AS score,
        ${START_TIMESTAMP} + (key * 18 + ${testIndex}) * ${DAY_MS} AS submitted_at
      FROM ${createIndexTable(200)}
    )`;
}

/** Repeats the fixture's 16 answers from 2017-01-01 to 2026-12-20, except on 29 February. */
const DAILY_STATEMENTS = `
  INSERT INTO daily_entries
  SELECT date('2017-01-01', key || ' days') AS new_date, question_id, chosen_index, correct,
    ${START_TIMESTAMP} + key * ${DAY_MS}
  FROM ${createIndexTable(3641)} JOIN daily_entries ON daily_entries.rowid = key % 16 + 1
  WHERE new_date NOT LIKE '%-02-29';
  INSERT INTO streaks VALUES ('2020-02-28', 1154), ('2024-02-28', 1460), ('2026-12-20', 1025)`;

const LESSONS_STATEMENT = `
  INSERT INTO lesson_progress
  SELECT value, 1, ${START_TIMESTAMP} + key * ${DAY_MS}, 120.5, ${START_TIMESTAMP} + key * ${DAY_MS}
  FROM ${createIdTable(catalog.lessons)}
  WHERE value NOT IN (SELECT lesson_id FROM lesson_progress) LIMIT 57`;

const UNSOLVED_EXERCISES_STATEMENT = `
  INSERT INTO exercise_progress
  SELECT value, 'lineOrdering', 'total = 0', '["print(total)"]', 2, NULL
  FROM ${createIdTable(catalog.exercises)}
  WHERE value NOT IN (SELECT exercise_id FROM exercise_progress) LIMIT 50`;

const PRACTICE_CARDS_STATEMENT = `
  INSERT INTO practice_cards
  SELECT value, 400.5, 3.25, '2026-06-01', '2027-07-06' FROM ${createIdTable(catalog.questions)}
  WHERE value NOT IN (SELECT question_id FROM practice_cards) LIMIT 190`;

const DRAFTS_STATEMENT = `
  INSERT INTO draft_history
  SELECT 'old-draft-' || key, 'print("Café ' || key || '")', '', ${START_TIMESTAMP} + key * ${DAY_MS}
  FROM ${createIndexTable(2000)}`;

/** Returns a driver whose file holds version-2.sql and the ten years before it, not yet migrated. */
export function createTenYearDriver() {
  return createFixtureDriver(
    'version-2.sql',
    ...catalog.tests.slice(0, 10).map(createAttemptsStatement),
    DAILY_STATEMENTS,
    LESSONS_STATEMENT,
    UNSOLVED_EXERCISES_STATEMENT,
    PRACTICE_CARDS_STATEMENT,
    DRAFTS_STATEMENT,
    `UPDATE settings SET theme = 'dark', reminder_time = '07:30', code_font_size = 18`,
    `UPDATE playground_draft SET code = 'print("Zoë 🐍", input())', stdin = 'Bo'`,
  );
}
