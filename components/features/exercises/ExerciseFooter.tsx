import Keyboard from 'lucide-react-native/icons/keyboard';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps, ReactNode } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { isChallenge } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';
import { getSubmittedCode } from '@/src/domain/exercises';
import { t } from '@/src/i18n/i18n';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { NextStepButton } from './NextStepButton';
import type { ExerciseAttempt } from './useExerciseAttempt';

type RunAction = Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;

interface ExerciseFooterProps {
  exercise: Exercise;
  attempt: ExerciseAttempt;
}

export function ExerciseFooter({ exercise, attempt }: ExerciseFooterProps): ReactNode {
  const { value: work, runConsole, isRunning, isGrading } = attempt;
  const isLargeText = useIsLargeText();
  const isSolved = useSolvedExerciseIds().has(exercise.id);
  const isLessonCompleted = useCourseProgress().completedLessonIds.has(exercise.lessonId);
  const isPassed = attempt.currentResult?.isPassed ?? false;
  // Otherwise a solved exercise is practice, and checking stays the main action until a pass.
  const canCompleteLesson = isSolved && !isGrading && !isChallenge(exercise) && !isLessonCompleted;
  const hasThreeButtons = canCompleteLesson && !isPassed;

  function getRunAction(): RunAction {
    if (runConsole.liveRun?.request.code === getSubmittedCode(work)) {
      return { icon: Keyboard, label: t('run.console.open'), onPress: runConsole.openConsole };
    }
    return isRunning && !attempt.run?.inputRequest
      ? { icon: Square, label: t('run.stop'), onPress: attempt.stopRun }
      : { icon: Play, label: t('run.start'), onPress: () => attempt.runWork(work) };
  }

  return (
    <ScreenFooter className="gap-2">
      {hasThreeButtons ? (
        <IconButton {...getRunAction()} />
      ) : (
        <Button variant="outline" className="min-w-[100px]" {...getRunAction()} />
      )}
      {!isPassed && (
        <Button
          variant={hasThreeButtons ? 'outline' : 'filled'}
          label={t(hasThreeButtons || isLargeText ? 'exercises.checkShort' : 'exercises.check')}
          aria-label={t('exercises.check')}
          isBusy={isGrading}
          className={hasThreeButtons ? 'shrink-0' : 'flex-1'}
          onPress={() => attempt.checkWork(work)}
        />
      )}
      {(isPassed || canCompleteLesson) && <NextStepButton exercise={exercise} />}
    </ScreenFooter>
  );
}
