import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useSavedExerciseState } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { ExerciseWorkspace } from './ExerciseWorkspace';

export function ExerciseScreen({ route }: RootScreenProps<'Exercise'>): ReactNode {
  const exercise = useCatalog().getExercise(route.params.exerciseId);
  const query = useSavedExerciseState(exercise.id);
  return (
    <Screen>
      {!query.isSuccess && <StackHeader title={t('exercises.title')} />}
      <QueryBoundary query={query}>
        {(savedState) => (
          <ExerciseWorkspace key={exercise.id} exercise={exercise} savedState={savedState} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
