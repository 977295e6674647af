import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Earlier text of a program, or of the code typed for an exercise. */
export const programVersions = sqliteTable(
  'program_versions',
  {
    /** Ascends in the order of the versions, even when the clock has been set back. */
    id: integer().primaryKey(),
    /** The result of `getProgramKey` or `getExerciseKey`. */
    documentKey: text().notNull(),
    kind: text({ enum: ['edit', 'run'] }).notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    code: text().notNull(),
  },
  (table) => [
    index('program_versions_by_document').on(table.documentKey),
    check('program_versions_kind', sql`kind IN ('edit', 'run')`),
  ],
);
