import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { HistoryDay } from '@/src/domain/dailyHistory';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useColors } from '@/src/theme/ThemeContext';
import { TONES } from '@/src/theme/tones';
import { formatDayOfMonth, formatLocalDate } from '@/src/time/formatLocalDate';
import type { LocalDate } from '@/src/time/localDate';

import { RESULT_APPEARANCES } from './resultAppearances';

const TILE_CLASSES = 'm-0.5 min-h-[42px] items-center justify-center rounded-[14px]';

interface CalendarCellProps {
  date: LocalDate;
  /** Undefined for a date that is neither answered nor missed. */
  day: HistoryDay | undefined;
  isToday: boolean;
  onOpenDay: (day: HistoryDay) => void;
}

export function CalendarCell({ date, day, isToday, onOpenDay }: CalendarCellProps): ReactNode {
  const colors = useColors();

  if (!day) {
    return (
      <View
        className={mergeClasses(
          TILE_CLASSES,
          'border-streak-graphic',
          isToday && 'border-2 border-dashed',
        )}
      >
        <Text
          variant="labelSmall"
          font={isToday ? 'bold' : 'medium'}
          color={isToday ? 'streak' : 'textMuted'}
          isScaleLimited
        >
          {formatDayOfMonth(date)}
        </Text>
      </View>
    );
  }

  const { icon, tone } = RESULT_APPEARANCES[day.result];
  const { foreground, background } = TONES[tone];
  const color = isToday ? background : foreground;
  return (
    <PressableScale
      aria-label={`${formatLocalDate(date)}: ${t(`daily.history.results.${day.result}`)}`}
      accessibilityHint={t('daily.history.openHint')}
      pressedScale={0.9}
      onPress={() => onOpenDay(day)}
    >
      <View
        className={TILE_CLASSES}
        style={{ backgroundColor: colors[isToday ? foreground : background] }}
      >
        <Text variant="labelSmall" color={color} isScaleLimited>
          {formatDayOfMonth(date)}
        </Text>
        <Icon icon={icon} color={color} size={12} strokeWidth={2.6} />
      </View>
    </PressableScale>
  );
}
