import { useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { stepMonth, type HistoryDay } from '@/src/domain/dailyHistory';
import { t } from '@/src/i18n/i18n';
import type { LocalMonth } from '@/src/time/calendar';
import { formatLocalMonth } from '@/src/time/formatLocalDate';
import type { LocalDate } from '@/src/time/localDate';

import { HistoryDayCard } from './HistoryDayCard';
import { HistoryDaySheet } from './HistoryDaySheet';
import { MonthCalendar } from './MonthCalendar';
import { MonthStepper } from './MonthStepper';

const INITIAL_ROW_COUNT = 3;

interface HistoryMonthListProps {
  month: LocalMonth;
  /** The months that have history, oldest first. */
  months: LocalMonth[];
  days: HistoryDay[];
  today: LocalDate;
  onChangeMonth: (month: LocalMonth) => void;
}

export function HistoryMonthList({
  month,
  months,
  days,
  today,
  onChangeMonth,
}: HistoryMonthListProps): ReactNode {
  const listRef = useRef<FlatList<HistoryDay>>(null);
  const [openedDay, setOpenedDay] = useState<HistoryDay | null>(null);
  const previousMonth = stepMonth(months, month, -1);

  function showPreviousMonth(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onChangeMonth(previousMonth);
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={days}
        keyExtractor={(day) => day.date}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item }) => (
          <HistoryDayCard day={item} today={today} onOpenDay={setOpenedDay} />
        )}
        ListHeaderComponent={
          <MonthCalendar
            month={month}
            days={days}
            today={today}
            header={<MonthStepper month={month} months={months} onChange={onChangeMonth} />}
            onOpenDay={setOpenedDay}
          />
        }
        ListEmptyComponent={
          <Text className="py-4 text-center">{t('daily.history.emptyMonth')}</Text>
        }
        ListFooterComponent={
          previousMonth < month ? (
            <Button
              variant="outline"
              label={t('daily.history.showMonth', { month: formatLocalMonth(previousMonth) })}
              onPress={showPreviousMonth}
            />
          ) : null
        }
      />
      {openedDay && <HistoryDaySheet day={openedDay} onDismiss={() => setOpenedDay(null)} />}
    </>
  );
}
