import Check from 'lucide-react-native/icons/check';
import CodeXml from 'lucide-react-native/icons/code-xml';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

export function ExerciseCard({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const exercises = useCatalog().getLessonExercises(lessonId);
  const solvedIds = useSolvedExerciseIds();
  if (exercises.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('exercises.title')} />
      <ListCard>
        {exercises.map((exercise) => {
          const isSolved = solvedIds.includes(exercise.id);
          return (
            <LinkRow
              key={exercise.id}
              leading={
                <IconTile
                  icon={isSolved ? Check : CodeXml}
                  tone={isSolved ? 'primary' : 'accent'}
                />
              }
              title={exercise.title}
              detail={
                isSolved
                  ? t('exercises.solvedMark')
                  : t('exercises.duration', { count: exercise.estMinutes })
              }
              onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
