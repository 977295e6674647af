import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** The trigger `test_attempts_immutable` rejects any update of a submitted row. */
export const testAttempts = sqliteTable(
  'test_attempts',
  {
    id: text().primaryKey(),
    testId: text().notNull(),
    status: text({ enum: ['in_progress', 'submitted'] }).notNull(),
    startedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    submittedAt: integer({ mode: 'timestamp_ms' }),
    score: integer(),
    currentIndex: integer().notNull(),
    answers: text({ mode: 'json' }).$type<(number | null)[]>().notNull(),
    questionIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    hasShuffledOptions: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('test_attempts_in_progress')
      .on(table.testId)
      .where(sql`status = 'in_progress'`),
    index('test_attempts_by_date').on(table.submittedAt),
    index('test_attempts_by_test_and_date').on(table.testId, table.submittedAt),
    index('test_attempts_by_test_and_score').on(table.testId, table.score),
    check('test_attempts_status', sql`status IN ('in_progress', 'submitted')`),
    check('test_attempts_submitted_at', sql`(status = 'submitted') = (submitted_at IS NOT NULL)`),
    check('test_attempts_scored', sql`(status = 'submitted') = (score IS NOT NULL)`),
    check('test_attempts_score', sql`score BETWEEN 0 AND 20`),
    check('test_attempts_current_index', sql`current_index BETWEEN 0 AND 19`),
    check(
      'test_attempts_length',
      sql`json_array_length(answers) = 20 AND json_array_length(question_ids) = 20`,
    ),
    check('test_attempts_complete', sql`status = 'in_progress' OR instr(answers, 'null') = 0`),
  ],
);
