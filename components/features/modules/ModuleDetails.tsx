import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LessonRow } from '@/components/course/LessonRow';
import { TestOffer } from '@/components/course/TestOffer';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import { findReadyTest } from '@/src/domain/testStatus';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

import { ModuleActions } from './ModuleActions';

/** The content of an expanded `ModuleCard`. */
export function ModuleDetails({ module }: { module: Module }): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const level = useLearnerLevel();
  const lessons = catalog.getModuleLessons(module.id);
  const moduleTest = findReadyTest(catalog.tests, module.id, level);
  return (
    <View className="px-[18px] py-3.5">
      <Text variant="bodySmall" className="mb-2">
        {module.summary}
      </Text>
      {lessons.map((lesson) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          isCurrent={lesson === level.nextLesson}
          onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        />
      ))}
      {moduleTest && level.completedModuleIds.has(module.id) && (
        <View className="-mx-1.5 mt-2">
          <TestOffer test={moduleTest} />
        </View>
      )}
      <ModuleActions moduleId={module.id} />
    </View>
  );
}
