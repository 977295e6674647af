import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each answered date. A missed date has no row. */
export const dailyEntries = sqliteTable(
  'daily_entries',
  {
    date: text().primaryKey(),
    questionId: text().notNull(),
    chosenIndex: integer().notNull(),
    correct: integer({ mode: 'boolean' }).notNull(),
    answeredAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  () => [
    check('daily_entries_date', sql`date GLOB '????-??-??'`),
    check('daily_entries_chosen_index', sql`chosen_index BETWEEN 0 AND 3`),
  ],
);
