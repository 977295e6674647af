import { sql } from 'drizzle-orm';
import { check, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const practiceCards = sqliteTable(
  'practice_cards',
  {
    id: text().primaryKey(),
    stability: real().notNull(),
    difficulty: real().notNull(),
    reviewedDate: text().notNull(),
    dueDate: text().notNull(),
  },
  () => [
    check('practice_cards_stability', sql`stability > 0`),
    check('practice_cards_difficulty', sql`difficulty BETWEEN 1 AND 10`),
    check('practice_cards_due_date', sql`due_date >= reviewed_date`),
  ],
);
