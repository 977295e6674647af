import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMasteryScore } from '@/components/course/MasteryRow';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { WeakLesson } from '@/src/domain/courseMastery';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useWeakestLessons } from '@/src/queries/mastery';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

function WeakLessonRow({ lesson: { id, title }, mastery }: WeakLesson): ReactNode {
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const button = (
    <Button
      variant="soft"
      size="small"
      label={t('progress.weakLessons.practise')}
      aria-label={t('progress.weakLessons.practiseLabel', { title })}
      onPress={() => navigation.navigate('PracticeRound', { type: 'lessons', lessonIds: [id] })}
    />
  );
  return (
    <View className="gap-2">
      <ListRow
        title={title}
        detail={formatMasteryScore(mastery)}
        trailing={!isLargeText && button}
      />
      {isLargeText && button}
    </View>
  );
}

export function WeakLessons(): ReactNode {
  const navigation = useRootNavigation();
  const weakLessons = useWeakestLessons();
  return (
    <>
      <SectionLabel label={t('progress.weakLessons.title')} />
      <ListCard>
        {weakLessons.map((weakLesson) => (
          <WeakLessonRow key={weakLesson.lesson.id} {...weakLesson} />
        ))}
        {weakLessons.length === 0 && (
          <LinkRow
            leading={<IconTile icon={Target} tone="streak" />}
            title={t('progress.weakLessons.emptyTitle')}
            detail={t('progress.weakLessons.emptyDetail')}
            onPress={() => navigation.navigate('PracticeRound', { type: 'mixed' })}
          />
        )}
      </ListCard>
    </>
  );
}
