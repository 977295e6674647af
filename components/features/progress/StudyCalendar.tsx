import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/src/domain/groupBy';
import { STUDY_WEEK_COUNT, type StudyDay } from '@/src/domain/studyCalendar';
import { t } from '@/src/i18n/i18n';
import { addAlpha } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';
import { DAYS_PER_WEEK, toLocalMonth } from '@/src/time/calendar';
import { formatLocalMonth, formatShortMonth } from '@/src/time/formatLocalDate';

/** In viewBox units. */
const CELL_PITCH = 20;
const CELL_GAP = 4;
const GRID_WIDTH = STUDY_WEEK_COUNT * CELL_PITCH - CELL_GAP;
const GRID_HEIGHT = DAYS_PER_WEEK * CELL_PITCH - CELL_GAP;
/** A square of 16 units with a corner radius of 5, relative to its top left corner. */
const CELL_PATH = 'm5 0h6a5 5 0 0 1 5 5v6a5 5 0 0 1 -5 5h-6a5 5 0 0 1 -5 -5v-6a5 5 0 0 1 5 -5z';

/** One path for all days of an intensity, because a view for each day is slow to mount. */
function createCellsPath(days: StudyDay[], intensity: number): string {
  return days
    .map((day, index) => {
      if (day.intensity !== intensity) return '';
      const x = Math.floor(index / DAYS_PER_WEEK) * CELL_PITCH;
      return `M${x} ${(index % DAYS_PER_WEEK) * CELL_PITCH}${CELL_PATH}`;
    })
    .join('');
}

function countStudyDays(days: StudyDay[]): number {
  return days.filter(({ intensity }) => intensity > 0).length;
}

/** One column a week. `days` must start on a Monday. */
export function StudyCalendar({ days }: { days: StudyDay[] }): ReactNode {
  const { surfaceMuted, primaryGraphic } = useColors();
  const fills = [
    surfaceMuted,
    addAlpha(primaryGraphic, 0.35),
    addAlpha(primaryGraphic, 0.65),
    primaryGraphic,
  ];
  const months = [...groupBy(days, ({ date }) => toLocalMonth(date))];
  const description = months
    .map(([month, monthDays]) =>
      t('progress.calendar.month', {
        month: formatLocalMonth(month),
        count: countStudyDays(monthDays),
      }),
    )
    .join(', ');
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('progress.calendar.title', { count: countStudyDays(days) })}
      </Text>
      <Text variant="caption">{t('progress.calendar.range', { count: STUDY_WEEK_COUNT })}</Text>
      <View
        accessible
        role="img"
        aria-label={description}
        className="mt-3"
        style={{ width: '100%', aspectRatio: GRID_WIDTH / GRID_HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {fills.map((fill, intensity) => (
            <Path key={intensity} d={createCellsPath(days, intensity)} fill={fill} />
          ))}
        </Svg>
      </View>
      <View aria-hidden className="mt-2 flex-row">
        {months.map(([month, { length: dayCount }]) => (
          <Text
            key={month}
            variant="caption"
            maxFontSizeMultiplier={1}
            className="min-w-8 text-center"
            style={{ flex: dayCount }}
          >
            {formatShortMonth(month)}
          </Text>
        ))}
      </View>
    </Card>
  );
}
