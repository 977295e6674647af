import type { ReactNode } from 'react';

import { CoverTile } from '@/components/course/Cover';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListCardSegment } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import type { Module } from '@/src/content/types';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

interface ModuleListProps {
  onSelect: (moduleId: string) => void;
}

function ModuleRow({ module, onSelect }: ModuleListProps & { module: Module }): ReactNode {
  const challenges = useCatalog().getModuleChallenges(module.id);
  const solvedIds = useSolvedExerciseIds();
  return (
    <LinkRow
      leading={<CoverTile module={module} />}
      title={module.title}
      detail={t('challenges.solvedCount', countSolvedChallenges(challenges, solvedIds))}
      onPress={() => onSelect(module.id)}
    />
  );
}

export function ModuleList({ onSelect }: ModuleListProps): ReactNode {
  const { modules } = useCatalog();
  return (
    <ScreenList
      data={modules}
      ItemSeparatorComponent={undefined}
      renderItem={({ item: module, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === modules.length - 1}>
          <ModuleRow module={module} onSelect={onSelect} />
        </ListCardSegment>
      )}
    />
  );
}
