import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Mastery } from '@/src/domain/mastery';
import { t } from '@/src/i18n/i18n';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { MasteryMeter } from './MasteryMeter';

export function formatMasteryScore({ answerCount, correctCount }: Mastery): string {
  return t('practice.mastery.score', { count: answerCount, correctCount });
}

/** `detail` defaults to the score. A compact width omits `leading`, so that no word breaks. */
export function MasteryRow({
  mastery,
  title,
  detail,
  leading,
}: Pick<ListRowProps, 'title' | 'detail' | 'leading'> & { mastery: Mastery }): ReactNode {
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const meter = (
    // The overlap with the row's gap fits "Comprehensions" at 360 pt.
    <View className="-ml-2">
      <MasteryMeter level={mastery.level} />
    </View>
  );
  return (
    <View className="gap-1">
      <ListRow
        title={title}
        detail={detail ?? formatMasteryScore(mastery)}
        leading={!isCompact && leading}
        trailing={!isLargeText && meter}
      />
      {isLargeText && meter}
    </View>
  );
}
