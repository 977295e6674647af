import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '@/components/layout/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/src/content/types';
import { countCompletedLessons } from '@/src/domain/progress';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

export function LessonHeader({
  lesson,
  onOpenContents,
}: {
  lesson: Lesson;
  onOpenContents: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const progress = useCourseProgress();
  const moduleLessons = catalog.getModuleLessons(lesson.moduleId);
  return (
    <StackHeader>
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            variant="labelSmall"
            font="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="shrink"
          >
            {catalog.getModule(lesson.moduleId).title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('learn.lessonPosition', { order: lesson.order, total: moduleLessons.length })}
          </Text>
        </View>
        <ProgressBar
          value={countCompletedLessons(moduleLessons, progress)}
          maxValue={moduleLessons.length}
          label={t('learn.lesson.moduleProgress')}
        />
      </View>
      <IconButton icon={List} label={t('learn.lesson.contents')} onPress={onOpenContents} />
    </StackHeader>
  );
}
