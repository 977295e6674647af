import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TestOffer } from '@/components/course/TestOffer';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { findModuleTest } from '@/src/domain/testAttempts';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

interface MilestoneDialogProps {
  /** The module that has just been completed. */
  moduleId: string;
  onOpenLesson: (lessonId: string) => void;
  onDismiss: () => void;
}

/** Celebrates a completed module or, when no lesson remains, the completed course. */
export function MilestoneDialog({
  moduleId,
  onOpenLesson,
  onDismiss,
}: MilestoneDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const nextLesson = useCourseProgress().remainingLessons[0];
  const stayButton = (
    <Button variant="ghost" label={t('learn.milestone.stay')} onPress={onDismiss} />
  );

  if (!nextLesson) {
    const finalTest = catalog.tests.at(-1);
    return (
      <Dialog
        isCelebration
        title={t('learn.milestone.courseTitle')}
        message={t('learn.milestone.courseMessage', { count: catalog.lessons.length })}
        onDismiss={onDismiss}
      >
        <Button
          label={t('learn.milestone.openProjects')}
          trailingIcon={ArrowRight}
          onPress={() => {
            onDismiss();
            navigation.popTo('Tabs', { screen: 'ProjectsTab' });
          }}
        />
        {finalTest && <TestOffer test={finalTest} onOpen={onDismiss} />}
        {stayButton}
      </Dialog>
    );
  }

  const { order, title } = catalog.getModule(moduleId);
  const nextModule = catalog.getModule(nextLesson.moduleId);
  const moduleTest = findModuleTest(catalog.tests, moduleId);
  return (
    <Dialog
      isCelebration
      title={t('learn.milestone.moduleTitle', { order })}
      message={t('learn.milestone.moduleMessage', { title, nextTitle: nextModule.title })}
      onDismiss={onDismiss}
    >
      <Button
        label={t('learn.milestone.continueModule', { order: nextModule.order })}
        trailingIcon={ArrowRight}
        onPress={() => onOpenLesson(nextLesson.id)}
      />
      {moduleTest && <TestOffer test={moduleTest} onOpen={onDismiss} />}
      {stayButton}
    </Dialog>
  );
}
