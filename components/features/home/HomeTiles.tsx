import BookBookmark from 'lucide-react-native/icons/book-bookmark';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { TileRow } from '@/components/ui/TileRow';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

export function HomeTiles({ dueCount }: { dueCount: number }): ReactNode {
  const navigation = useRootNavigation();
  const { challenges } = useCatalog();
  const solvedExerciseIds = useSolvedExerciseIds();
  const { solvedCount, total } = countSolvedChallenges(challenges, solvedExerciseIds);
  return (
    <TileRow
      tiles={[
        {
          icon: Repeat,
          tone: 'accent',
          title: t('practice.title'),
          detail:
            dueCount > 0 ? t('practice.dueCount', { count: dueCount }) : t('learn.home.anyTopic'),
          onPress: () => navigation.navigate('Practice'),
        },
        {
          icon: Puzzle,
          tone: 'info',
          title: t('challenges.title'),
          detail: t('learn.home.solvedCount', { count: solvedCount, total }),
          onPress: () => navigation.navigate('Challenges'),
        },
        {
          icon: BookBookmark,
          tone: 'warning',
          title: t('reference.title'),
          detail: t('reference.tabs.sheets'),
          onPress: () => navigation.navigate('Reference'),
        },
      ]}
    />
  );
}
