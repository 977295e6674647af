import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Badge } from '@/components/ui/Badge';
import type { Project } from '@/src/content/types';
import { isReadyForProject } from '@/src/domain/projects';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

/** Returns the props of the badge that says whether the learner is ready for `project`. */
export function useReadinessBadge(project: Project): ComponentProps<typeof Badge> {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const level = useLearnerLevel();
  if (isReadyForProject(project, catalog, level)) {
    return { tone: 'primary', icon: Check, label: t('projects.ready') };
  }
  const { order } = catalog.getModule(project.afterModuleId);
  return { tone: 'neutral', label: t('projects.bestAfter', { order }) };
}
