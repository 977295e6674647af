import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PlacementAnswer } from '@/src/domain/placement';

/** One row for each placement that has an answer. */
export const placements = sqliteTable('placements', {
  id: integer().primaryKey(),
  answers: text({ mode: 'json' }).$type<PlacementAnswer[]>().notNull(),
  level: integer(),
  updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
});
