import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const programFiles = sqliteTable(
  'program_files',
  {
    programId: text().notNull(),
    path: text().notNull(),
    base64: text('base64').notNull(),
  },
  (table) => [primaryKey({ columns: [table.programId, table.path] })],
);
