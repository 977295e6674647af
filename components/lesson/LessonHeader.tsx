import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/layout/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressSegment } from '@/components/ui/ProgressSegment';
import { Text } from '@/components/ui/Text';
import type { LessonActivity } from '@/src/domain/lessonActivities';
import { t } from '@/src/i18n/i18n';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

/** The number of characters that fit beside the full progress label. */
const MAX_SHORT_TITLE_LENGTH = 15;

interface LessonHeaderProps {
  title: string;
  activities: LessonActivity[];
  onOpenContents: () => void;
  /** Buttons after the contents button. */
  children?: ReactNode;
}

export function LessonHeader({
  title,
  activities,
  onOpenContents,
  children,
}: LessonHeaderProps): ReactNode {
  const isLabelShort = useIsCompactWidth() || title.length > MAX_SHORT_TITLE_LENGTH;
  const progressLabel = t(`learn.lesson.${isLabelShort ? 'shortProgress' : 'progress'}`, {
    doneCount: activities.filter(({ isDone }) => isDone).length,
    total: activities.length,
  });
  return (
    <StackHeader>
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-x-2">
          <Text
            variant="labelSmall"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="shrink"
          >
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {progressLabel}
          </Text>
        </View>
        <View aria-hidden className="flex-row gap-[3px]">
          {activities.map(({ isDone }, index) => (
            <ProgressSegment key={index} isFilled={isDone} />
          ))}
        </View>
      </View>
      <IconButton icon={List} label={t('learn.lesson.contents')} onPress={onOpenContents} />
      {children}
    </StackHeader>
  );
}
