import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Picture } from '@/src/python/drawing/types';

export const programs = sqliteTable(
  'programs',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    code: text().notNull(),
    stdin: text().notNull(),
    updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    /** These two hold results of `foldForSearch`, because SQLite folds only the case of ASCII. */
    foldedName: text().notNull().default(''),
    foldedCode: text().notNull().default(''),
    /** The last drawing. It is the last column, so that SQLite reads the others without it. */
    thumbnail: text({ mode: 'json' }).$type<Picture>(),
  },
  (table) => [index('programs_updated_at').on(table.updatedAt)],
);

/** The single row identifies the program that the Playground tab has open. */
export const tabProgram = sqliteTable(
  'tab_program',
  {
    id: integer().primaryKey(),
    /** Not a foreign key: a program has no row until its first edit. */
    programId: text().notNull(),
    /** The example that the tab shows until that edit. */
    exampleId: text(),
  },
  () => [check('tab_program_single_row', sql`id = 1`)],
);
