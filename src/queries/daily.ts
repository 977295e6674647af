import type { UseQueryResult } from '@tanstack/react-query';

import {
  getFirstAnsweredDate,
  listDailyEntries,
  listLatestDailyEntries,
  recordDailyAnswer,
  type DailyAnswer,
} from '@/src/database/repositories/dailyEntries';
import {
  getBestStreak,
  listLatestStreaks,
  listStreaksNear,
} from '@/src/database/repositories/streaks';
import type { DailyEntry } from '@/src/domain/daily';
import type { MonthEntries } from '@/src/domain/dailyHistory';
import { getCurrentStreak, type Streak } from '@/src/domain/streak';
import { useToday } from '@/src/services/useToday';
import { DAYS_PER_WEEK, getMonthRange, getWeekRange, type LocalMonth } from '@/src/time/calendar';
import type { DateRange, LocalDate } from '@/src/time/localDate';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import {
  useDatabaseQuery,
  usePagedQuery,
  useStartupQuery,
  type DatabaseQuery,
} from './databaseQuery';

interface DailyRecords {
  entries: DailyEntry[];
  streaks: Streak[];
}

interface DailyOverview {
  firstAnsweredDate: LocalDate | null;
  bestStreak: number;
  latestRecords: DailyRecords;
}

export const dailyOverviewQuery: DatabaseQuery<DailyOverview> = {
  key: ['daily', 'overview'],
  read: async (reader) => ({
    firstAnsweredDate: await getFirstAnsweredDate(reader),
    bestStreak: await getBestStreak(reader),
    latestRecords: {
      entries: await listLatestDailyEntries(reader, DAYS_PER_WEEK),
      streaks: await listLatestStreaks(reader),
    },
  }),
};

export interface DailyStatus {
  today: LocalDate;
  todayEntry: DailyEntry | undefined;
  /** Includes at least the answered dates of the current week. */
  answeredDates: ReadonlySet<LocalDate>;
  currentStreak: number;
  bestStreak: number;
}

export function useDailyStatus(): DailyStatus {
  const today = useToday();
  const { bestStreak, latestRecords } = useStartupQuery(dailyOverviewQuery);
  const { data, error } = useDatabaseQuery<DailyRecords>({
    key: ['daily', 'date', today],
    read: async (reader) => ({
      entries: await listDailyEntries(reader, getWeekRange(today)),
      streaks: await listStreaksNear(reader, today),
    }),
  });
  if (error) throw error;
  // latestRecords gives the same status unless the clock has been set back, so no spinner is needed.
  const { entries, streaks } = data ?? latestRecords;
  return {
    today,
    todayEntry: entries.find((entry) => entry.date === today),
    answeredDates: new Set(entries.map((entry) => entry.date)),
    currentStreak: getCurrentStreak(streaks, today),
    bestStreak,
  };
}

/** Returns the first and the last answered date, or null before the first answer. */
export function useAnsweredRange(): DateRange | null {
  const { firstAnsweredDate, latestRecords } = useStartupQuery(dailyOverviewQuery);
  const lastEntry = latestRecords.entries[0];
  if (firstAnsweredDate === null || !lastEntry) return null;
  return { startDate: firstAnsweredDate, endDate: lastEntry.date };
}

export function useMonthEntries(month: LocalMonth): UseQueryResult<MonthEntries> {
  return usePagedQuery({
    key: ['daily', 'month', month],
    read: async (reader) => ({
      month,
      entries: await listDailyEntries(reader, getMonthRange(month)),
    }),
  });
}

export function useRecordDailyAnswer(): DatabaseMutation<DailyAnswer, number> {
  return useDatabaseMutation(recordDailyAnswer, ['daily', 'practiceCards']);
}
