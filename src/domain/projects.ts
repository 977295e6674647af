import type { Catalog } from '@/src/content/catalog';
import type { Project } from '@/src/content/types';

import type { LearnerLevel } from './learnerLevel';

/**
 * True once the module `afterModuleId`, or a later one, is known. Earlier modules do not count,
 * because a learner may start in the middle of the course.
 */
export function isReadyForProject(
  { afterModuleId }: Project,
  catalog: Catalog,
  { knownModuleIds }: Pick<LearnerLevel, 'knownModuleIds'>,
): boolean {
  const minimumOrder = catalog.getModule(afterModuleId).order;
  return catalog.modules.some(({ id, order }) => order >= minimumOrder && knownModuleIds.has(id));
}
