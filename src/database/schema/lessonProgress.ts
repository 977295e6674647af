import { sql } from 'drizzle-orm';
import { check, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const lessonProgress = sqliteTable(
  'lesson_progress',
  {
    lessonId: text().primaryKey(),
    completed: integer({ mode: 'boolean' }).notNull().default(false),
    completedAt: integer({ mode: 'timestamp_ms' }),
    blockIndex: integer().notNull().default(0),
    scrollOffset: real().notNull().default(0),
    lastOpenedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  () => [
    check('lesson_progress_completed', sql`completed = (completed_at IS NOT NULL)`),
    check('lesson_progress_block_index', sql`block_index >= 0`),
  ],
);
