import Check from 'lucide-react-native/icons/check';
import CodeXml from 'lucide-react-native/icons/code-xml';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLessonExercise } from '@/src/queries/exerciseProgress';

export function ExerciseCard({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { exercise, isSolved } = useLessonExercise(lessonId);
  if (!exercise) return null;

  return (
    <>
      <SectionLabel label={t('exercises.title')} />
      <ListCard>
        <LinkRow
          leading={
            <IconTile icon={isSolved ? Check : CodeXml} tone={isSolved ? 'primary' : 'accent'} />
          }
          title={exercise.title}
          detail={
            isSolved
              ? t('exercises.solvedMark')
              : t('exercises.duration', { count: exercise.estMinutes })
          }
          onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
        />
      </ListCard>
    </>
  );
}
