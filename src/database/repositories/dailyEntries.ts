import { between, desc, min } from 'drizzle-orm';

import { createQuestionEvent, type QuestionAnswer } from '@/src/domain/answerEvents';
import type { DailyEntry } from '@/src/domain/daily';
import { getCurrentStreak } from '@/src/domain/streak';
import type { DateRange, LocalDate } from '@/src/time/localDate';

import type { Reader, Transaction } from '../database';
import { insertAnswerEvents } from './answerEvents';
import { recordMistakes } from './practiceCards';
import { advanceStreak, listStreaksNear } from './streaks';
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

/** Returns at most `limit` entries, newest first. */
export async function listLatestDailyEntries(reader: Reader, limit: number): Promise<DailyEntry[]> {
  return reader.select().from(dailyEntries).orderBy(desc(dailyEntries.date)).limit(limit);
}

export async function getFirstAnsweredDate(reader: Reader): Promise<LocalDate | null> {
  const first = await reader
    .select({ date: min(dailyEntries.date) })
    .from(dailyEntries)
    .get();
  return first?.date ?? null;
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
    await advanceStreak(transaction, date);
    const event = createQuestionEvent('daily', { question, chosenIndex }, now);
    await insertAnswerEvents(transaction, [{ ...event, localDate: date }]);
    if (!correct) await recordMistakes(transaction, [question.id], now);
  }
  return getCurrentStreak(await listStreaksNear(transaction, date), date);
}
