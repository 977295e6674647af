import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { TileRow, type Tile } from '@/components/ui/TileRow';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useWeakestLessons } from '@/src/queries/mastery';

export function TopicTiles({ onChooseTopics }: { onChooseTopics: () => void }): ReactNode {
  const navigation = useRootNavigation();
  const weakLessons = useWeakestLessons().map(({ lesson }) => lesson);
  const hasWeakLessons = weakLessons.length > 0;
  const tiles: Tile[] = [
    {
      icon: Target,
      tone: 'streak',
      title: t('practice.weakestTopics.title'),
      detail: hasWeakLessons
        ? weakLessons.map(({ title }) => title).join(', ')
        : t('practice.weakestTopics.none'),
      onPress: () =>
        navigation.navigate(
          'PracticeRound',
          hasWeakLessons
            ? { type: 'lessons', lessonIds: weakLessons.map(({ id }) => id) }
            : { type: 'mixed' },
        ),
    },
    {
      icon: ListChecks,
      tone: 'info',
      title: t('practice.chooseTopics.title'),
      detail: t('practice.chooseTopics.detail'),
      onPress: onChooseTopics,
    },
  ];

  return <TileRow tiles={tiles} />;
}
