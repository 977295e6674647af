import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactWidth } from '@/components/layout/useIsCompactWidth';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listMonthWeeks, toLocalMonth, type LocalMonth } from '@/src/domain/calendar';
import type { HistoryDay } from '@/src/domain/dailyHistory';
import type { LocalDate } from '@/src/domain/localDate';
import { formatWeekdayInitial } from '@/src/i18n/localDates';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import { CalendarCell } from './CalendarCell';

interface MonthCalendarProps {
  month: LocalMonth;
  days: HistoryDay[];
  today: LocalDate;
  header: ReactNode;
  onOpenDay: (day: HistoryDay) => void;
}

export function MonthCalendar({
  month,
  days,
  today,
  header,
  onOpenDay,
}: MonthCalendarProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const weeks = listMonthWeeks(month);
  return (
    // At a width of 320, seven targets of 44 fit only when the card extends into the gutters.
    <Card className={mergeClasses('pb-3 pt-2', isCompact ? '-mx-4 px-px' : 'px-[5px]')}>
      {header}
      <View aria-hidden className="mb-1 flex-row">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="badge"
            color="textMuted"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {toLocalMonth(date) === month && (
                <CalendarCell
                  date={date}
                  day={days.find((day) => day.date === date)}
                  isToday={date === today}
                  onOpenDay={onOpenDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
