import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { LessonRow } from '@/components/course/LessonRow';
import { TestOffer } from '@/components/course/TestOffer';
import { useScrollIntoView } from '@/components/question/useScrollIntoView';
import { Card } from '@/components/ui/Card';
import { TargetOutline } from '@/components/ui/TargetOutline';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import { countCompletedLessons } from '@/src/domain/progress';
import { findReadyTest } from '@/src/domain/testStatus';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { ModuleActions } from './ModuleActions';
import { ModuleHeader } from './ModuleHeader';

interface ModuleCardProps {
  module: Module;
  isInitiallyExpanded: boolean;
  isMarked: boolean;
}

export function ModuleCard({ module, isInitiallyExpanded, isMarked }: ModuleCardProps): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const progress = useCourseProgress();
  const lessons = catalog.getModuleLessons(module.id);
  const level = useLearnerLevel();
  const moduleTest = findReadyTest(catalog.tests, module.id, level);
  const currentLesson = level.nextLesson;
  const [isExpandedByTap, setIsExpandedByTap] = useState<boolean>();
  const isExpanded = isExpandedByTap ?? isInitiallyExpanded;
  const cardRef = useScrollIntoView(isExpandedByTap === true);
  const completedCount = countCompletedLessons(lessons, progress);

  return (
    <View ref={cardRef}>
      <Card className="px-0 py-0">
        <ModuleHeader
          module={module}
          lessonCount={lessons.length}
          completedCount={completedCount}
          isExpanded={isExpanded}
          onPress={() => setIsExpandedByTap(!isExpanded)}
        />
        {isExpanded && (
          <Animated.View entering={FadeIn.duration(200)}>
            <View className="px-[18px] py-3.5">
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
                <View className="-mx-1.5 mt-2">
                  <TestOffer test={moduleTest} />
                </View>
              )}
              <ModuleActions moduleId={module.id} />
            </View>
          </Animated.View>
        )}
        {isMarked && <TargetOutline shape="card" />}
      </Card>
    </View>
  );
}
