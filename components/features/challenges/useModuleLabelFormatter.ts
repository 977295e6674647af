import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/src/content/exerciseTypes';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

/** Returns a function that formats a module's title with the solved count of `challenges`. */
export function useModuleLabelFormatter(): (moduleId: string, challenges: Challenge[]) => string {
  const { t } = useTranslation();
  const { getModule } = useCatalog();
  const solvedIds = useSolvedExerciseIds();
  return (moduleId, challenges) =>
    t('challenges.moduleSection', {
      title: getModule(moduleId).title,
      ...countSolvedChallenges(challenges, solvedIds),
    });
}
