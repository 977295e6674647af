import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { ContentIconTile } from '@/components/course/ContentIconTile';
import { LessonRow } from '@/components/course/LessonRow';
import { TestOffer } from '@/components/course/TestOffer';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import { countCompletedLessons, type CourseProgress } from '@/src/domain/progress';
import { findModuleTest } from '@/src/domain/testAttempts';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import { SPRING_CONFIG } from '@/src/theme/metrics';

interface ModuleCardProps {
  module: Module;
  progress: CourseProgress;
}

export function ModuleCard({ module, progress }: ModuleCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const lessons = catalog.getModuleLessons(module.id);
  const moduleTest = findModuleTest(catalog.tests, module.id);
  const currentLesson = progress.remainingLessons[0];
  const [isExpanded, setIsExpanded] = useState(module.id === currentLesson?.moduleId);
  const completedCount = countCompletedLessons(lessons, progress);
  const detail = t('learn.modules.detail', { order: module.order, count: lessons.length });
  const progressLabel = t('learn.modules.progress', { completedCount, total: lessons.length });
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(isExpanded ? '180deg' : '0deg', SPRING_CONFIG) }],
  }));

  return (
    <Card className="px-0 py-0">
      <PressableScale
        aria-label={`${module.title}, ${detail}, ${progressLabel}`}
        aria-expanded={isExpanded}
        className="px-[18px] py-4"
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          leading={<ContentIconTile item={module} />}
          title={module.title}
          detail={detail}
          trailing={
            <Animated.View style={chevronStyle}>
              <Icon icon={ChevronDown} color="textMuted" />
            </Animated.View>
          }
        />
        <View aria-hidden className="mt-3 flex-row items-center gap-3">
          <ProgressBar
            value={completedCount}
            maxValue={lessons.length}
            label={progressLabel}
            className="flex-1"
          />
          <Text variant="caption">
            {completedCount}/{lessons.length}
          </Text>
        </View>
      </PressableScale>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(200)}>
          <View className="px-[18px] pb-3.5">
            <Text variant="bodySmall" className="mb-2">
              {module.summary}
            </Text>
            {lessons.map((lesson) => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                isCurrent={lesson === currentLesson}
                onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
              />
            ))}
            {moduleTest && completedCount === lessons.length && (
              <View className="mb-1 mt-2">
                <TestOffer test={moduleTest} />
              </View>
            )}
          </View>
        </Animated.View>
      )}
    </Card>
  );
}
