import type { UseQueryResult } from '@tanstack/react-query';

import type { Exercise } from '@/src/content/types';
import {
  getSavedExerciseState,
  listSolvedExerciseIds,
  saveExerciseWork,
} from '@/src/database/repositories/exerciseProgress';
import type { ExerciseWork, SavedExerciseState } from '@/src/domain/exercises';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useDatabaseQuery, useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const solvedExerciseIdsQuery: DatabaseQuery<string[]> = {
  key: ['exerciseProgress', 'solvedIds'],
  read: listSolvedExerciseIds,
};

export function useLessonExercise(lessonId: string): { exercise?: Exercise; isSolved: boolean } {
  const solvedIds = useStartupQuery(solvedExerciseIdsQuery);
  const exercise = useCatalog().exercises.find((item) => item.lessonId === lessonId);
  return { exercise, isSolved: exercise !== undefined && solvedIds.includes(exercise.id) };
}

export function useSavedExerciseState(exerciseId: string): UseQueryResult<SavedExerciseState> {
  return useDatabaseQuery({
    key: ['exerciseProgress', 'work', exerciseId],
    read: (reader) => getSavedExerciseState(reader, exerciseId),
  });
}

export function useSaveExerciseWork(): DatabaseMutation<ExerciseWork> {
  return useDatabaseMutation(saveExerciseWork, ['exerciseProgress']);
}
