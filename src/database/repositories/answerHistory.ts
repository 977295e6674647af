import { and, between, count, countDistinct, eq, inArray, sql } from 'drizzle-orm';

import type { AnswerSource } from '@/src/domain/answerEvents';
import { MASTERY_WINDOW_SIZE, UNCOUNTED_SOURCES, type MasteryAnswer } from '@/src/domain/mastery';
import type { LatestAnswer } from '@/src/domain/practiceRound';
import type { DateAnswerCount } from '@/src/domain/studyCalendar';
import type { DateRange, LocalDate } from '@/src/time/localDate';

import type { Reader } from '../database';
import { answerEvents } from '../schema/answerEvents';

/**
 * Returns the latest MASTERY_WINDOW_SIZE answers of each lesson, oldest first. It skips those that
 * getMastery ignores, which would otherwise displace the ones that count.
 */
export async function listMasteryAnswers(reader: Reader): Promise<MasteryAnswer[]> {
  // The recursion seeks from one lesson_id to the next; SELECT DISTINCT would scan the whole index.
  const rows = await reader.values<[string, string, AnswerSource, number, LocalDate]>(sql`
    WITH RECURSIVE lessons(id) AS (
      SELECT min(lesson_id) FROM answer_events
      UNION ALL
      SELECT (SELECT min(lesson_id) FROM answer_events WHERE lesson_id > lessons.id)
      FROM lessons WHERE lessons.id IS NOT NULL
    )
    SELECT item_id, lesson_id, source, is_correct, local_date
    FROM lessons CROSS JOIN answer_events
    WHERE answer_events.id IN (
      SELECT id FROM answer_events AS answer
      WHERE lesson_id = lessons.id AND source NOT IN ${UNCOUNTED_SOURCES} AND NOT EXISTS (
        SELECT 1 FROM answer_events
        WHERE local_date = answer.local_date AND item_id = answer.item_id AND id < answer.id
          AND source NOT IN ${UNCOUNTED_SOURCES}
      )
      ORDER BY id DESC LIMIT ${MASTERY_WINDOW_SIZE}
    )
    ORDER BY answer_events.id
  `);
  return rows.map(([itemId, lessonId, source, isCorrect, localDate]) => ({
    itemId,
    lessonId,
    source,
    isCorrect: isCorrect === 1,
    localDate,
  }));
}

/** Returns the latest answer to each of itemIds that has one, in ascending order of id. */
export async function listLatestAnswers(
  reader: Reader,
  itemIds: string[],
): Promise<LatestAnswer[]> {
  const { id, itemId, localDate } = answerEvents;
  const latestIds = sql`(
    SELECT (SELECT max(id) FROM answer_events WHERE item_id = items.value)
    FROM json_each(${JSON.stringify(itemIds)}) AS items
  )`;
  return reader
    .select({ id, itemId, localDate })
    .from(answerEvents)
    .where(inArray(id, latestIds))
    .orderBy(id);
}

export async function countReviewedItems(reader: Reader, date: LocalDate): Promise<number> {
  const [row] = await reader
    .select({ itemCount: countDistinct(answerEvents.itemId) })
    .from(answerEvents)
    .where(and(eq(answerEvents.localDate, date), eq(answerEvents.source, 'review')));
  return row?.itemCount ?? 0;
}

export async function countAnswersByDate(
  reader: Reader,
  { startDate, endDate }: DateRange,
): Promise<DateAnswerCount[]> {
  return reader
    .select({ date: answerEvents.localDate, answerCount: count() })
    .from(answerEvents)
    .where(between(answerEvents.localDate, startDate, endDate))
    .groupBy(answerEvents.localDate);
}
