import type { UseQueryResult } from '@tanstack/react-query';

import {
  getSavedExerciseState,
  listSolvedExerciseIds,
  saveExerciseWork,
} from '@/src/database/repositories/exerciseProgress';
import type { ExerciseWork, SavedExerciseState } from '@/src/domain/exercises';
import type { WithVersions } from '@/src/editor/versions';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useOneTimeQuery, useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const solvedExerciseIdsQuery: DatabaseQuery<string[]> = {
  key: ['exerciseProgress', 'solvedIds'],
  read: listSolvedExerciseIds,
};

export function useSolvedExerciseIds(): string[] {
  return useStartupQuery(solvedExerciseIdsQuery);
}

export function useSavedExerciseState(exerciseId: string): UseQueryResult<SavedExerciseState> {
  return useOneTimeQuery({
    key: ['exerciseProgress', 'work', exerciseId],
    read: (reader) => getSavedExerciseState(reader, exerciseId),
  });
}

export function useSaveExerciseWork(): DatabaseMutation<WithVersions<ExerciseWork>> {
  return useDatabaseMutation(saveExerciseWork, ['programVersions']);
}
