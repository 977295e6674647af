import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { HistoryDay } from '@/src/domain/dailyHistory';
import { SCREEN_GUTTER } from '@/src/theme/metrics';
import { DAYS_PER_WEEK, listMonthWeeks, toLocalMonth, type LocalMonth } from '@/src/time/calendar';
import { formatWeekdayInitial } from '@/src/time/formatLocalDate';
import type { LocalDate } from '@/src/time/localDate';

import { CalendarCell } from './CalendarCell';

/** Seven touch targets of 44 and the card's border. */
const MIN_CARD_WIDTH = DAYS_PER_WEEK * 44 + 2;
const MAX_CARD_PADDING = 12;

/** On a narrow phone the card loses its padding first, and then extends into the gutters. */
function getHorizontalSpacing(windowWidth: number): ViewStyle {
  const inset = Math.max(0, windowWidth - MIN_CARD_WIDTH) / 2 - SCREEN_GUTTER;
  const padding = Math.min(Math.max(0, inset), MAX_CARD_PADDING);
  // Card's class sets paddingLeft and paddingRight, which take precedence over paddingHorizontal.
  return { marginHorizontal: Math.min(0, inset), paddingLeft: padding, paddingRight: padding };
}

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
  const { width } = useWindowDimensions();
  const weeks = listMonthWeeks(month);
  return (
    <Card className="pb-3 pt-2" style={getHorizontalSpacing(width)}>
      {header}
      <View aria-hidden className="mb-1 flex-row">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="badge"
            color="textMuted"
            isScaleLimited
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
