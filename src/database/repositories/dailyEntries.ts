import { between, count, sql } from 'drizzle-orm';

import { createQuestionEvent, type QuestionAnswer } from '@/src/domain/answerEvents';
import type { DailyEntry, DailyStatus } from '@/src/domain/daily';
import { getCurrentStreak, type Streak } from '@/src/domain/streak';
import { addLocalDays, type DateRange, type LocalDate } from '@/src/time/localDate';

import type { Reader, Transaction } from '../database';
import { recordAnswers } from './answerEvents';
import { dailyEntries } from '../schema/dailyEntries';

export async function listDailyEntries(
  reader: Reader,
  { startDate, endDate }: DateRange,
): Promise<DailyEntry[]> {
  return reader
    .select()
    .from(dailyEntries)
    .where(between(dailyEntries.date, startDate, endDate))
    .orderBy(dailyEntries.date);
}

/** Returns every streak, oldest first. */
export async function listStreaks(reader: Reader): Promise<Streak[]> {
  const { date } = dailyEntries;
  // The day number minus the row number is constant within a run of consecutive dates.
  const streakKey = sql`julianday(${date}) - row_number() over (order by ${date})`.as('streak_key');
  const days = reader.select({ date, streakKey }).from(dailyEntries).as('days');
  return reader
    .select({
      startDate: sql<LocalDate>`min(${days.date})`,
      endDate: sql<LocalDate>`max(${days.date})`,
      dayCount: count(),
    })
    .from(days)
    .groupBy(sql`streak_key`)
    .orderBy(sql`streak_key`);
}

export async function getDailyStatus(reader: Reader, today: LocalDate): Promise<DailyStatus> {
  const recentDates = { startDate: addLocalDays(today, -1), endDate: today };
  return {
    today,
    recentEntries: await listDailyEntries(reader, recentDates),
    streaks: await listStreaks(reader),
  };
}

/** `date` and `question` are those on screen, and are never derived again from the clock. */
export interface DailyAnswer extends QuestionAnswer {
  date: LocalDate;
  chosenIndex: number;
}

/** Stores the answer unless `date` already has one, and returns the current streak on `date`. */
export async function recordDailyAnswer(
  transaction: Transaction,
  { date, question, chosenIndex }: DailyAnswer,
  now: Date,
): Promise<number> {
  const correct = chosenIndex === question.correctIndex;
  const insertedEntries = await transaction
    .insert(dailyEntries)
    .values({ date, questionId: question.id, chosenIndex, correct, answeredAt: now })
    .onConflictDoNothing()
    .returning();
  if (insertedEntries.length > 0) {
    const event = createQuestionEvent('daily', { question, chosenIndex }, now);
    await recordAnswers(transaction, [{ ...event, localDate: date }]);
  }
  return getCurrentStreak(await listStreaks(transaction), date);
}
