import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getDailyStatus,
  listDailyEntries,
  recordDailyAnswer,
  type DailyAnswer,
} from '@/src/database/repositories/dailyEntries';
import type { DailyStatus } from '@/src/domain/daily';
import type { MonthEntries } from '@/src/domain/dailyHistory';
import { useToday } from '@/src/services/useToday';
import { getMonthRange, type LocalMonth } from '@/src/time/calendar';
import { toLocalDate } from '@/src/time/localDate';
import { toWallClock } from '@/src/time/wallClock';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { usePagedQuery, useStartupQuery, type DatabaseQuery } from './databaseQuery';
import { ANSWER_RESOURCES } from './queryKeys';

/** The date is not in the key, so the previous status stays on screen while a new date loads. */
export const dailyStatusQuery: DatabaseQuery<DailyStatus> = {
  key: ['daily', 'status'],
  read: (reader, now) => getDailyStatus(reader, toLocalDate(toWallClock(now))),
};

export function useDailyStatus(): DailyStatus {
  const queryClient = useQueryClient();
  const today = useToday();
  const status = useStartupQuery(dailyStatusQuery);
  useEffect(() => {
    if (status.today !== today) void queryClient.refetchQueries({ queryKey: dailyStatusQuery.key });
  }, [queryClient, status.today, today]);
  return status;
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
  return useDatabaseMutation(recordDailyAnswer, ['daily', ...ANSWER_RESOURCES]);
}
