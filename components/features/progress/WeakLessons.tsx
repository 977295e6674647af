import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMasteryScore } from '@/components/course/MasteryRow';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useWeakestLessons } from '@/src/queries/mastery';

export function WeakLessons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const weakLessons = useWeakestLessons();
  return (
    <>
      <SectionLabel label={t('progress.weakLessons.title')} />
      <ListCard>
        {weakLessons.map(({ lesson: { id, title }, mastery }) => (
          <ListRow
            key={id}
            title={title}
            detail={formatMasteryScore(mastery, t)}
            trailing={
              <Button
                variant="soft"
                size="small"
                label={t('progress.weakLessons.practise')}
                aria-label={t('progress.weakLessons.practiseLabel', { title })}
                onPress={() =>
                  navigation.navigate('PracticeRound', { type: 'lessons', lessonIds: [id] })
                }
              />
            }
          />
        ))}
        {weakLessons.length === 0 && (
          <LinkRow
            leading={<IconTile icon={Target} tone="streak" />}
            title={t('progress.weakLessons.emptyTitle')}
            detail={t('progress.weakLessons.emptyDetail')}
            onPress={() => navigation.navigate('PracticeRound', { type: 'level' })}
          />
        )}
      </ListCard>
    </>
  );
}
