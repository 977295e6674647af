import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompleteLesson } from '@/components/course/useCompleteLesson';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { SummaryMode } from '@/src/navigation/routes';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';

interface ExerciseFooterProps {
  lessonId: string;
  isRunning: boolean;
  /** True when a pass of any code is stored. */
  isSolved: boolean;
  /** True when the current code has passed. */
  isPassed: boolean;
  onCheck: () => void;
  onStop: () => void;
}

export function ExerciseFooter({
  lessonId,
  isRunning,
  isSolved,
  isPassed,
  onCheck,
  onStop,
}: ExerciseFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const completeLesson = useCompleteLesson(lessonId);
  const isLessonCompleted = useCourseProgress().completedLessonIds.has(lessonId);
  // In a completed lesson the exercise is practice, so checking stays the main action until a pass.
  const hasSummaryButton = isSolved && !isRunning && (isPassed || !isLessonCompleted);

  function openSummary(summaryMode: SummaryMode): void {
    navigation.popTo('Lesson', { lessonId, summaryMode });
  }

  return (
    <ScreenFooter>
      {isRunning && <IconButton icon={Square} label={t('run.stop')} onPress={onStop} />}
      <Button
        variant={hasSummaryButton ? 'outline' : 'filled'}
        label={t(hasSummaryButton ? 'exercises.checkShort' : 'exercises.check')}
        aria-label={t('exercises.check')}
        isBusy={isRunning}
        className={hasSummaryButton ? 'shrink-0' : 'flex-1'}
        onPress={onCheck}
      />
      {hasSummaryButton && (
        <Button
          label={t(isLessonCompleted ? 'learn.summary.open' : 'learn.lesson.complete')}
          className="flex-1"
          onPress={() =>
            isLessonCompleted
              ? openSummary('review')
              : completeLesson(() => openSummary('completion'))
          }
        />
      )}
    </ScreenFooter>
  );
}
