import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const exerciseProgress = sqliteTable(
  'exercise_progress',
  {
    exerciseId: text().primaryKey(),
    mode: text({ enum: ['lineOrdering', 'editor'] }).notNull(),
    code: text().notNull(),
    orderedLines: text({ mode: 'json' }).$type<string[]>().notNull(),
    revealedHintCount: integer().notNull(),
    startedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    solvedAt: integer({ mode: 'timestamp_ms' }),
  },
  () => [
    check('exercise_progress_mode', sql`mode IN ('lineOrdering', 'editor')`),
    check('exercise_progress_ordered_lines', sql`json_type(ordered_lines) = 'array'`),
    check('exercise_progress_revealed_hint_count', sql`revealed_hint_count >= 0`),
  ],
);
