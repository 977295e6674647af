import type { ChallengeProgress } from '@/src/domain/challenges';

import { useSolvedExerciseIds } from './exerciseProgress';
import { useLearnerLevel } from './learnerLevel';
import { useCourseProgress } from './lessonProgress';

export function useChallengeProgress(): ChallengeProgress {
  const { completedLessonIds } = useCourseProgress();
  const { knownModuleIds } = useLearnerLevel();
  const solvedExerciseIds = useSolvedExerciseIds();
  return { completedLessonIds, knownModuleIds, solvedExerciseIds };
}
