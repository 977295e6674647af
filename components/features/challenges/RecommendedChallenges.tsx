import type { ReactNode } from 'react';

import { recommendChallenges } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import { useChallengeProgress } from '@/src/queries/challengeProgress';
import { useInProgressExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { ChallengeList } from './ChallengeList';
import { NextStepCard } from './NextStepCard';
import { useModuleLabelFormatter } from './useModuleLabelFormatter';

export function RecommendedChallenges(): ReactNode {
  const catalog = useCatalog();
  const formatModuleLabel = useModuleLabelFormatter();
  const { next, inProgress, ready, upcoming, solved } = recommendChallenges(
    catalog.challenges,
    useChallengeProgress(),
    useInProgressExerciseIds(),
  );
  return (
    <ChallengeList
      banner={<NextStepCard challenge={next} solvedCount={solved.length} />}
      sections={[
        { label: t('exercises.inProgress'), challenges: inProgress },
        ...ready.map(([moduleId, challenges]) => ({
          label: formatModuleLabel(moduleId, catalog.getModuleChallenges(moduleId)),
          challenges,
        })),
        { label: t('challenges.upcoming'), challenges: upcoming },
        { label: t('exercises.solved'), challenges: solved },
      ]}
    />
  );
}
