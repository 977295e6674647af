import type { Catalog } from '@/src/content/catalog';
import type { Project } from '@/src/content/types';

import type { CourseProgress } from './progress';

/**
 * True once the module `afterModuleId`, or a later one, is complete. Earlier modules do not count,
 * because a learner may start in the middle of the course.
 */
export function isReadyForProject(
  { afterModuleId }: Project,
  catalog: Catalog,
  { completedLessonIds }: CourseProgress,
): boolean {
  const minimumOrder = catalog.getModule(afterModuleId).order;
  return catalog.modules.some(
    (module) =>
      module.order >= minimumOrder &&
      catalog.getModuleLessons(module.id).every(({ id }) => completedLessonIds.has(id)),
  );
}
