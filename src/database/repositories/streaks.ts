import { desc, eq, gte, max, sql } from 'drizzle-orm';

import type { Streak } from '@/src/domain/streak';
import { addLocalDays, type LocalDate } from '@/src/time/localDate';

import type { Reader, Transaction } from '../database';
import { streaks } from '../schema/streaks';

/** Streaks do not overlap, so yesterday, today and tomorrow are in at most three. */
const MAX_ACTIVE_STREAK_COUNT = 3;

export async function getBestStreak(reader: Reader): Promise<number> {
  const longest = await reader
    .select({ dayCount: max(streaks.dayCount) })
    .from(streaks)
    .get();
  return longest?.dayCount ?? 0;
}

export async function listLatestStreaks(reader: Reader): Promise<Streak[]> {
  return reader
    .select()
    .from(streaks)
    .orderBy(desc(streaks.lastAnsweredDate))
    .limit(MAX_ACTIVE_STREAK_COUNT);
}

/** The result includes every streak that is active on `date`. */
export async function listStreaksNear(reader: Reader, date: LocalDate): Promise<Streak[]> {
  return reader
    .select()
    .from(streaks)
    .where(gte(streaks.lastAnsweredDate, addLocalDays(date, -1)))
    .orderBy(streaks.lastAnsweredDate)
    .limit(MAX_ACTIVE_STREAK_COUNT);
}

/** Extends the streak that ends on the day before `date`, or starts one. */
export async function advanceStreak(transaction: Transaction, date: LocalDate): Promise<void> {
  const extendedStreaks = await transaction
    .update(streaks)
    .set({ lastAnsweredDate: date, dayCount: sql`${streaks.dayCount} + 1` })
    .where(eq(streaks.lastAnsweredDate, addLocalDays(date, -1)))
    .returning();
  if (extendedStreaks.length === 0) {
    await transaction.insert(streaks).values({ lastAnsweredDate: date, dayCount: 1 });
  }
}
