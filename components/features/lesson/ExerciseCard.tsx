import Check from 'lucide-react-native/icons/check';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow, type ListRowProps } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Exercise } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useInProgressExerciseIds, useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

export function ExerciseCard({ lessonId }: { lessonId: string }): ReactNode {
  const navigation = useRootNavigation();
  const exercises = useCatalog().getLessonExercises(lessonId);
  const solvedIds = useSolvedExerciseIds();
  const inProgressIds = useInProgressExerciseIds();
  if (exercises.length === 0) return null;

  function getStatusProps({ id, estMinutes }: Exercise): Pick<ListRowProps, 'leading' | 'detail'> {
    if (solvedIds.has(id)) {
      return {
        leading: <IconTile icon={Check} tone="primary" />,
        detail: t('exercises.solvedMark'),
      };
    }
    if (inProgressIds.includes(id)) {
      return {
        leading: <IconTile icon={Pencil} tone="info" />,
        detail: t('exercises.inProgressMark'),
      };
    }
    return {
      leading: <IconTile icon={CodeXml} tone="accent" />,
      detail: t('exercises.duration', { count: estMinutes }),
    };
  }

  return (
    <>
      <SectionLabel label={t('exercises.title')} />
      <ListCard>
        {exercises.map((exercise) => (
          <LinkRow
            key={exercise.id}
            title={exercise.title}
            {...getStatusProps(exercise)}
            onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
