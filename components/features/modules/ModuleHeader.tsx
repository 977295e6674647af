import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverBanner, CoverTile } from '@/components/course/Cover';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

interface ModuleHeaderProps {
  module: Module;
  lessonCount: number;
  completedCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** The button that expands and collapses a module. Its cover fills it while it is expanded. */
export function ModuleHeader({
  module,
  lessonCount,
  completedCount,
  isExpanded,
  onPress,
}: ModuleHeaderProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const detail = t('learn.modules.detail', { order: module.order, count: lessonCount });
  const progressLabel = t('learn.modules.progress', { completedCount, total: lessonCount });
  const progressRow = (
    <View aria-hidden className="mt-1 flex-row items-center gap-3">
      <ProgressBar
        value={completedCount}
        maxValue={lessonCount}
        label={progressLabel}
        isOnGradient={isExpanded}
        className="flex-1"
      />
      <Text variant="caption" color={isExpanded ? 'onHero' : 'textMuted'}>
        {completedCount}/{lessonCount}
      </Text>
    </View>
  );

  return (
    <PressableScale
      aria-label={`${module.title}, ${detail}, ${progressLabel}`}
      aria-expanded={isExpanded}
      pressedScale={0.98}
      onPress={onPress}
    >
      {isExpanded ? (
        // The radius is the card's, less its border.
        <CoverBanner
          module={module}
          overline={isCompact ? t('learn.modules.shortDetail', { order: module.order }) : detail}
          title={module.title}
          className="rounded-t-[27px]"
        >
          <View className="pr-1">{progressRow}</View>
        </CoverBanner>
      ) : (
        <View className="flex-row items-center py-3 pl-3 pr-4">
          <CoverTile module={module} size={64} />
          <View className="flex-1 px-3">
            <Text variant="label">{module.title}</Text>
            <Text variant="caption">{detail}</Text>
            {progressRow}
          </View>
          <Icon icon={ChevronDown} color="textMuted" />
        </View>
      )}
    </PressableScale>
  );
}
