import type { ChallengeProgress } from '@/src/domain/challenges';

import { useSolvedExerciseIds } from './exerciseProgress';
import { useLearnerLevel } from './learnerLevel';
import { useCourseProgress } from './lessonProgress';

export function useChallengeProgress(): ChallengeProgress {
  return {
    completedLessonIds: useCourseProgress().completedLessonIds,
    knownModuleIds: useLearnerLevel().knownModuleIds,
    solvedExerciseIds: useSolvedExerciseIds(),
  };
}
