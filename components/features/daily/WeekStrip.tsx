import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Streak } from '@/src/domain/streak';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { getWeekRange } from '@/src/time/calendar';
import { formatWeekday, formatWeekdayInitial } from '@/src/time/formatLocalDate';
import { includesDate, listDates, type LocalDate } from '@/src/time/localDate';

interface WeekStripProps {
  today: LocalDate;
  streaks: Streak[];
}

export function WeekStrip({ today, streaks }: WeekStripProps): ReactNode {
  const dates = listDates(getWeekRange(today));
  const weekdays = dates
    .filter((date) => includesDate(streaks, date))
    .map(formatWeekday)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={weekdays ? t('daily.streak.week', { weekdays }) : t('daily.streak.emptyWeek')}
      className="flex-row justify-between gap-1.5"
    >
      {dates.map((date) => {
        const isAnswered = includesDate(streaks, date);
        return (
          <View key={date} className="max-w-[38px] flex-1 items-center gap-1.5">
            <Text variant="badge" color={date === today ? 'streak' : 'textMuted'} isScaleLimited>
              {formatWeekdayInitial(date)}
            </Text>
            <View
              className={mergeClasses(
                'aspect-square w-full items-center justify-center rounded-[14px]',
                isAnswered ? 'bg-streak-soft' : 'bg-surface-muted',
                date === today &&
                  !isAnswered &&
                  'border-2 border-dashed border-streak-graphic bg-surface',
              )}
            >
              {isAnswered && <Icon icon={Flame} color="streakGraphic" size={18} isFilled />}
            </View>
          </View>
        );
      })}
    </View>
  );
}
