import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getSavedExerciseState,
  listSolvedExerciseIds,
  listUnsolvedWork,
  saveExerciseWork,
} from '@/src/database/repositories/exerciseProgress';
import { isStarted, type ExerciseWork, type SavedExerciseState } from '@/src/domain/exercises';
import type { WithVersions } from '@/src/editor/versions';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation } from './databaseMutation';
import { useOneTimeQuery, useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const solvedExerciseIdsQuery: DatabaseQuery<string[]> = {
  key: ['exerciseProgress', 'solvedIds'],
  read: listSolvedExerciseIds,
};

/** Only for `isStarted`: a save refetches it only when that result changes. */
export const unsolvedWorkQuery: DatabaseQuery<ExerciseWork[]> = {
  key: ['exerciseProgress', 'unsolvedWork'],
  read: listUnsolvedWork,
};

export function useSolvedExerciseIds(): ReadonlySet<string> {
  return new Set(useStartupQuery(solvedExerciseIdsQuery));
}

/** Returns the ids of the exercises and challenges that are started and not solved. */
export function useInProgressExerciseIds(): string[] {
  const { findExercise } = useCatalog();
  return useStartupQuery(unsolvedWorkQuery).flatMap((work) => {
    const exercise = findExercise(work.exerciseId);
    return exercise && isStarted(exercise, work) ? [exercise.id] : [];
  });
}

/** The result keeps its identity between renders, as `useDocument` requires. */
export function useSaveExerciseWork(): (work: WithVersions<ExerciseWork>) => Promise<void> {
  const { getExercise } = useCatalog();
  const queryClient = useQueryClient();
  const { mutateAsync: saveWork } = useDatabaseMutation(saveExerciseWork, ['programVersions'], {
    hasErrorToast: false,
  });
  return useCallback(
    async (work) => {
      await saveWork(work);
      const exercise = getExercise(work.exerciseId);
      const solvedIds = queryClient.getQueryData<string[]>(solvedExerciseIdsQuery.key);
      if (solvedIds?.includes(exercise.id)) return;
      const queryKey = unsolvedWorkQuery.key;
      const cachedWork = queryClient
        .getQueryData<ExerciseWork[]>(queryKey)
        ?.find(({ exerciseId }) => exerciseId === exercise.id);
      if (isStarted(exercise, cachedWork) === isStarted(exercise, work)) return;
      await queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
    },
    [getExercise, queryClient, saveWork],
  );
}

export function useSavedExerciseState(exerciseId: string): UseQueryResult<SavedExerciseState> {
  const challengeIds = useCatalog().challenges.map(({ id }) => id);
  return useOneTimeQuery({
    key: ['exerciseProgress', 'work', exerciseId],
    read: (reader) => getSavedExerciseState(reader, exerciseId, challengeIds),
  });
}
