import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The single row is the program that the Playground tab shows. */
export const playgroundDraft = sqliteTable(
  'playground_draft',
  {
    id: integer().primaryKey(),
    /** The id of this program's draft_history row, which exists once the program is edited. */
    historyId: text().notNull(),
    code: text().notNull(),
    stdin: text().notNull(),
    updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  () => [check('playground_draft_single_row', sql`id = 1`)],
);
