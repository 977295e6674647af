import type { ReactNode } from 'react';

import { useCompleteLesson } from '@/components/course/useCompleteLesson';
import { Button } from '@/components/ui/Button';
import { isChallenge } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';
import { findNextChallenge } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import type { SummaryMode } from '@/src/navigation/routes';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useChallengeProgress } from '@/src/queries/challengeProgress';
import { useCatalog } from '@/src/services/useCatalog';

interface NextStepButtonProps {
  exercise: Exercise;
  /** Called before the navigation. */
  onPress?: () => void;
}

/** Opens the lesson's summary after a solved exercise, or the next challenge after a challenge. */
export function NextStepButton({ exercise, onPress }: NextStepButtonProps): ReactNode {
  const { lessonId } = exercise;
  const navigation = useRootNavigation();
  const { challenges } = useCatalog();
  const progress = useChallengeProgress();
  const completeLesson = useCompleteLesson(lessonId);

  function openSummary(summaryMode: SummaryMode): void {
    navigation.popTo('Lesson', { lessonId, summaryMode });
  }

  function getNextStep(): { label: string; navigate: () => void } {
    if (isChallenge(exercise)) {
      const exerciseId = findNextChallenge(challenges, progress, exercise)?.id;
      return exerciseId
        ? {
            label: t('exercises.nextChallenge'),
            navigate: () => navigation.replace('Exercise', { exerciseId }),
          }
        : { label: t('exercises.done'), navigate: () => navigation.goBack() };
    }
    return progress.completedLessonIds.has(lessonId)
      ? { label: t('learn.summary.open'), navigate: () => openSummary('review') }
      : {
          label: t('learn.lesson.complete'),
          navigate: () => completeLesson(() => openSummary('completion')),
        };
  }

  const { label, navigate } = getNextStep();
  return (
    <Button
      label={label}
      className="flex-1"
      onPress={() => {
        onPress?.();
        navigate();
      }}
    />
  );
}
