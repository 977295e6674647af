import type { Challenge } from '@/src/content/exerciseTypes';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';

/** Returns a function that formats a module's title with the solved count of `challenges`. */
export function useModuleLabelFormatter(): (moduleId: string, challenges: Challenge[]) => string {
  const { getModule } = useCatalog();
  const solvedIds = useSolvedExerciseIds();
  return (moduleId, challenges) =>
    t('challenges.moduleSection', {
      title: getModule(moduleId).title,
      ...countSolvedChallenges(challenges, solvedIds),
    });
}
