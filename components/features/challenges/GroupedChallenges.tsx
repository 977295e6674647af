import type { ReactNode } from 'react';

import type { Challenge } from '@/src/content/exerciseTypes';
import { groupBy } from '@/src/domain/groupBy';

import { ChallengeList } from './ChallengeList';
import { useModuleLabelFormatter } from './useModuleLabelFormatter';

/** Lists `challenges` with one section for each module. */
export function GroupedChallenges({ challenges }: { challenges: Challenge[] }): ReactNode {
  const formatModuleLabel = useModuleLabelFormatter();
  const groups = [...groupBy(challenges, ({ moduleId }) => moduleId)];
  return (
    <ChallengeList
      sections={groups.map(([moduleId, group]) => ({
        label: formatModuleLabel(moduleId, group),
        challenges: group,
      }))}
    />
  );
}
