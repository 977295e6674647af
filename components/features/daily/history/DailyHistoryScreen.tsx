import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { clampMonth, getMonthBounds, listHistoryDays } from '@/src/domain/dailyHistory';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useAnsweredRange, useMonthEntries } from '@/src/queries/daily';
import { useCatalog } from '@/src/services/useCatalog';
import { useToday } from '@/src/services/useToday';
import { toLocalMonth } from '@/src/time/calendar';
import type { DateRange } from '@/src/time/localDate';

import { HistoryMonthList } from './HistoryMonthList';

function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        pose="empty"
        title={t('daily.history.emptyTitle')}
        message={t('daily.history.emptyMessage')}
      >
        <Button
          label={t('daily.history.emptyAction')}
          onPress={() => navigation.popTo('Tabs', { screen: 'DailyTab' })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

function MonthlyHistory({ answeredRange }: { answeredRange: DateRange }): ReactNode {
  const catalog = useCatalog();
  const today = useToday();
  const [requestedMonth, setRequestedMonth] = useState(toLocalMonth(today));
  const bounds = getMonthBounds(answeredRange, today);
  const query = useMonthEntries(clampMonth(requestedMonth, bounds));
  const context = { catalog, firstAnsweredDate: answeredRange.startDate, today };
  return (
    <QueryBoundary query={query}>
      {(monthEntries) => (
        <HistoryMonthList
          month={monthEntries.month}
          bounds={bounds}
          days={listHistoryDays(monthEntries, context)}
          today={today}
          onChangeMonth={setRequestedMonth}
        />
      )}
    </QueryBoundary>
  );
}

export function DailyHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const answeredRange = useAnsweredRange();
  return (
    <Screen>
      <StackHeader title={t('daily.history.title')} />
      {answeredRange ? <MonthlyHistory answeredRange={answeredRange} /> : <EmptyHistory />}
    </Screen>
  );
}
