import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const draftHistory = sqliteTable(
  'draft_history',
  {
    historyId: text().primaryKey(),
    code: text().notNull(),
    stdin: text().notNull(),
    updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [
    check('draft_history_code', sql`code <> ''`),
    index('draft_history_updated_at').on(table.updatedAt),
  ],
);
