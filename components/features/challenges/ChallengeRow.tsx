import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Hammer from 'lucide-react-native/icons/hammer';
import Pencil from 'lucide-react-native/icons/pencil';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TargetThumbnail } from '@/components/code/drawing/TargetThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, PressableRow } from '@/components/ui/ListRow';
import type { Challenge, ChallengeKind } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useInProgressExerciseIds, useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import type { Tone } from '@/src/theme/tones';

type ChallengeStatus = 'solved' | 'inProgress' | 'notStarted';

const KIND_TILES: Record<ChallengeKind, { icon: LucideIcon; tone: Tone }> = {
  write: { icon: CodeXml, tone: 'info' },
  debug: { icon: Bug, tone: 'danger' },
  build: { icon: Hammer, tone: 'accent' },
  drawing: { icon: Turtle, tone: 'streak' },
};

function StatusIcon({ status }: { status: ChallengeStatus }): ReactNode {
  if (status === 'notStarted') return <Icon icon={ChevronRight} color="textMuted" />;
  return status === 'solved' ? (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
      <Icon icon={Check} color="onPrimary" size={16} strokeWidth={2.6} />
    </View>
  ) : (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-soft">
      <Icon icon={Pencil} color="primary" size={14} strokeWidth={2.4} />
    </View>
  );
}

function useChallengeStatus(challengeId: string): ChallengeStatus {
  const solvedIds = useSolvedExerciseIds();
  const inProgressIds = useInProgressExerciseIds();
  if (solvedIds.has(challengeId)) return 'solved';
  return inProgressIds.includes(challengeId) ? 'inProgress' : 'notStarted';
}

export function ChallengeRow({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, title, kind, difficulty, cases } = challenge;
  const status = useChallengeStatus(id);
  const navigation = useRootNavigation();
  const expectedDrawing = cases[0]?.expectedDrawing;
  const kindLabel = t(`challenges.kinds.${kind}`);
  const detail = `${kindLabel} · ${t(`challenges.difficulties.${difficulty}`)}`;
  const statusLabel = status === 'notStarted' ? undefined : t(`exercises.${status}`);
  return (
    <PressableRow
      aria-label={[title, detail, statusLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Exercise', { exerciseId: id })}
    >
      <ListRow
        leading={
          expectedDrawing ? (
            <TargetThumbnail expectedDrawing={expectedDrawing} />
          ) : (
            <IconTile {...KIND_TILES[kind]} />
          )
        }
        title={title}
        detail={
          status === 'inProgress' ? t('challenges.inProgressDetail', { kind: kindLabel }) : detail
        }
        trailing={<StatusIcon status={status} />}
      />
    </PressableRow>
  );
}
