import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverTile } from '@/components/course/Cover';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListCardSegment } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

export function ModuleList({ onSelect }: { onSelect: (moduleId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { modules, getModuleChallenges } = useCatalog();
  const solvedIds = useSolvedExerciseIds();
  return (
    <ScreenList
      data={modules}
      ItemSeparatorComponent={undefined}
      renderItem={({ item: module, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === modules.length - 1}>
          <LinkRow
            leading={<CoverTile module={module} />}
            title={module.title}
            detail={t(
              'challenges.solvedCount',
              countSolvedChallenges(getModuleChallenges(module.id), solvedIds),
            )}
            onPress={() => onSelect(module.id)}
          />
        </ListCardSegment>
      )}
    />
  );
}
