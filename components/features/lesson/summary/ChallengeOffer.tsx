import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { OutlinedLinkRow } from '@/components/ui/ListRow';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

interface ChallengeOfferProps {
  lessonId: string;
  /** Called before the challenge opens. */
  onOpen: () => void;
}

/** Opens the lesson's easiest unsolved challenge, and renders nothing when there is none. */
export function ChallengeOffer({ lessonId, onOpen }: ChallengeOfferProps): ReactNode {
  const navigation = useRootNavigation();
  const solvedIds = useSolvedExerciseIds();
  const challenge = useCatalog().challenges.find(
    (candidate) => candidate.lessonId === lessonId && !solvedIds.has(candidate.id),
  );
  if (!challenge) return null;

  return (
    <OutlinedLinkRow
      leading={<IconTile icon={Puzzle} tone="info" />}
      title={challenge.title}
      detail={t('learn.summary.challengeDetail')}
      onPress={() => {
        onOpen();
        navigation.navigate('Exercise', { exerciseId: challenge.id });
      }}
    />
  );
}
