import { useMemo, useState, type ReactNode } from 'react';

import { ListSkeleton } from '@/components/layout/ListSkeleton';
import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { StatePage } from '@/components/layout/StatePage';
import { Button } from '@/components/ui/Button';
import type { DailyStatus } from '@/src/domain/daily';
import { listHistoryDays, listHistoryMonths, listHistoryPeriods } from '@/src/domain/dailyHistory';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useDailyStatus, useMonthEntries } from '@/src/queries/daily';
import { useCatalog } from '@/src/services/useCatalog';
import { toLocalMonth } from '@/src/time/calendar';

import { HistoryMonthList } from './HistoryMonthList';

function EmptyHistory(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <StatePage
      pose="empty"
      title={t('daily.history.emptyTitle')}
      message={t('daily.history.emptyMessage')}
    >
      <Button
        label={t('daily.history.emptyAction')}
        onPress={() => navigation.popTo('Tabs', { screen: 'DailyTab' })}
      />
    </StatePage>
  );
}

function MonthlyHistory({ status: { streaks, today } }: { status: DailyStatus }): ReactNode {
  const catalog = useCatalog();
  const currentMonth = toLocalMonth(today);
  const [requestedMonth, setRequestedMonth] = useState(currentMonth);
  const periods = useMemo(() => listHistoryPeriods(streaks, today), [streaks, today]);
  const months = useMemo(() => listHistoryMonths(periods), [periods]);
  const query = useMonthEntries(months.includes(requestedMonth) ? requestedMonth : currentMonth);
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton headerHeight={316} rowHeight={107} />}>
      {(monthEntries) => (
        <HistoryMonthList
          month={monthEntries.month}
          months={months}
          days={listHistoryDays(monthEntries, { catalog, periods, today })}
          today={today}
          onChangeMonth={setRequestedMonth}
        />
      )}
    </QueryBoundary>
  );
}

export function DailyHistoryScreen(): ReactNode {
  const status = useDailyStatus();
  return (
    <Screen>
      <StackHeader title={t('daily.history.title')} />
      {status.streaks.length > 0 ? <MonthlyHistory status={status} /> : <EmptyHistory />}
    </Screen>
  );
}
