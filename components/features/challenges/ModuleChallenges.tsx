import type { ReactNode } from 'react';

import { CoverBanner } from '@/components/course/Cover';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { ChallengeList } from './ChallengeList';

export function ModuleChallenges({ moduleId }: { moduleId: string }): ReactNode {
  const catalog = useCatalog();
  const solvedIds = useSolvedExerciseIds();
  const module = catalog.getModule(moduleId);
  const challenges = catalog.getModuleChallenges(moduleId);
  const { solvedCount, total } = countSolvedChallenges(challenges, solvedIds);
  const label = t('challenges.solvedCount', { solvedCount, total });
  return (
    <ChallengeList
      banner={
        <CoverBanner
          module={module}
          overline={t('challenges.moduleOverline', { order: module.order })}
          title={module.title}
          titleRole="heading"
          className="rounded-card"
        >
          <ProgressBar
            value={solvedCount}
            maxValue={total}
            label={label}
            isOnGradient
            className="mr-2 mt-2"
          />
        </CoverBanner>
      }
      sections={[{ label, challenges }]}
    />
  );
}
