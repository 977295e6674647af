import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentProps } from 'react';

import type { Badge } from '@/components/ui/Badge';
import type { Project } from '@/src/content/types';
import { isReadyForProject } from '@/src/domain/projects';
import { t } from '@/src/i18n/i18n';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useStartedProjectIds } from '@/src/queries/projectPrograms';
import { useCatalog } from '@/src/services/useCatalog';

/** Returns the props of the badge that says whether the learner has started or is ready for `project`. */
export function useReadinessBadge(project: Project): ComponentProps<typeof Badge> {
  const catalog = useCatalog();
  const level = useLearnerLevel();
  const isStarted = useStartedProjectIds().includes(project.id);
  if (isStarted) return { tone: 'info', icon: Pencil, label: t('projects.started') };
  if (isReadyForProject(project, catalog, level)) {
    return { tone: 'primary', icon: Check, label: t('projects.ready') };
  }
  const { order } = catalog.getModule(project.afterModuleId);
  return { tone: 'neutral', label: t('projects.bestAfter', { order }) };
}
