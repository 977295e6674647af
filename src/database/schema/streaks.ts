import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * One row for each run of consecutive answered dates. Ended runs are kept, so that an answer under
 * a wrong clock starts a run of its own and cannot overwrite the real one.
 */
export const streaks = sqliteTable(
  'streaks',
  {
    lastAnsweredDate: text().primaryKey(),
    dayCount: integer().notNull(),
  },
  (table) => [
    index('streaks_by_day_count').on(table.dayCount),
    check('streaks_day_count', sql`day_count >= 1`),
  ],
);
