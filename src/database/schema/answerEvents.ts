import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AnswerEvent, AnswerSource } from '@/src/domain/answerEvents';

/** One row for each graded answer. */
export const answerEvents = sqliteTable(
  'answer_events',
  {
    /** Ascends in the order of the answers, even when the clock has been set back. */
    id: integer().primaryKey(),
    itemId: text().notNull(),
    lessonId: text().notNull(),
    source: text().$type<AnswerSource>().notNull(),
    response: text({ mode: 'json' }).$type<AnswerEvent['response']>(),
    isCorrect: integer({ mode: 'boolean' }).notNull(),
    answeredAt: integer({ mode: 'timestamp_ms' }).notNull(),
    localDate: text().notNull(),
    attemptId: text(),
  },
  (table) => [
    // Not redundant with the next index: only this one orders a lesson's rows by id.
    index('answer_events_by_lesson').on(table.lessonId),
    index('answer_events_by_lesson_and_source').on(table.lessonId, table.source),
    index('answer_events_by_item').on(table.itemId),
    index('answer_events_by_date_and_item').on(table.localDate, table.itemId),
    check(
      'answer_events_source',
      sql`source IN ('check', 'task', 'test', 'daily', 'practice', 'review', 'placement', 'exercise')`,
    ),
    check('answer_events_local_date', sql`local_date GLOB '????-??-??'`),
    check('answer_events_attempt_id', sql`(source = 'test') = (attempt_id IS NOT NULL)`),
  ],
);
