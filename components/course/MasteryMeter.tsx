import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MasteryLevel } from '@/src/domain/mastery';
import { t } from '@/src/i18n/i18n';

const BAR_CLASSES: Record<MasteryLevel, string[]> = {
  new: ['bg-border', 'bg-border', 'bg-border'],
  needsWork: ['bg-streak-graphic', 'bg-border', 'bg-border'],
  gettingThere: ['bg-primary-graphic', 'bg-primary-graphic', 'bg-border'],
  strong: ['bg-primary-graphic', 'bg-primary-graphic', 'bg-primary-graphic'],
};

/** Three bars over the name of `level`, for the trailing end of a row. */
export function MasteryMeter({ level }: { level: MasteryLevel }): ReactNode {
  return (
    <View className="items-end gap-1">
      <View aria-hidden className="flex-row gap-[3px]">
        {BAR_CLASSES[level].map((barClass, index) => (
          <View key={index} className={`h-2 w-[22px] rounded-full ${barClass}`} />
        ))}
      </View>
      <Text variant="caption" isScaleLimited>
        {t(`practice.mastery.levels.${level}`)}
      </Text>
    </View>
  );
}
