import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PlacementAnswer } from '@/src/domain/placement';

/** One row for each placement that has an answer. */
export const placements = sqliteTable(
  'placements',
  {
    id: integer().primaryKey(),
    answers: text({ mode: 'json' }).$type<PlacementAnswer[]>().notNull(),
    level: integer(),
    updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  () => [
    check('placements_answers', sql`json_type(answers) = 'array'`),
    check('placements_level', sql`level >= 1`),
  ],
);
