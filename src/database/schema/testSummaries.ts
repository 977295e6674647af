import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Aggregates of each test's submitted attempts. Only the triggers on `test_attempts` write it. */
export const testSummaries = sqliteTable(
  'test_summaries',
  {
    testId: text().primaryKey(),
    attemptCount: integer().notNull(),
    bestScore: integer().notNull(),
  },
  () => [check('test_summaries_attempt_count', sql`attempt_count > 0`)],
);
