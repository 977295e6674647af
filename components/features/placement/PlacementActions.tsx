import type { ReactNode } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import type { Module } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';

interface PlacementActionsProps {
  module: Module;
  /** Makes the final test the main action. */
  isBeyondCourse: boolean;
}

export function PlacementActions({ module, isBeyondCourse }: PlacementActionsProps): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const finalTest = catalog.tests.at(-1);
  const [firstCourseLesson] = catalog.lessons;
  const [firstModuleLesson] = catalog.getModuleLessons(module.id);
  return (
    <ScreenFooter className="flex-col items-stretch gap-1">
      {isBeyondCourse && finalTest && (
        <Button
          label={t('placement.takeFinalTest')}
          onPress={() => navigation.replace('TestAttempt', { testId: finalTest.id })}
        />
      )}
      {firstModuleLesson && (
        <Button
          variant={isBeyondCourse ? 'ghost' : 'filled'}
          label={t('placement.startModule', { order: module.order })}
          onPress={() => navigation.replace('Lesson', { lessonId: firstModuleLesson.id })}
        />
      )}
      {!isBeyondCourse && module.order > 1 && firstCourseLesson && (
        <Button
          variant="ghost"
          label={t('placement.startFromBeginning')}
          onPress={() => navigation.replace('Lesson', { lessonId: firstCourseLesson.id })}
        />
      )}
    </ScreenFooter>
  );
}
