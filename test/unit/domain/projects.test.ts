import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import type { CourseProgress } from '@/src/domain/progress';
import { isReadyForProject } from '@/src/domain/projects';

const catalog = createCatalog(contentBundle);
const project = { ...catalog.projects[0], afterModuleId: 'loops' };

function listLessonIds(moduleId: string) {
  return catalog.getModuleLessons(moduleId).map(({ id }) => id);
}

describe('isReadyForProject', () => {
  it.each([
    [false, 'no lesson', []],
    [false, 'an earlier module', listLessonIds('conditions')],
    [false, 'all but one lesson of its module', listLessonIds('loops').slice(1)],
    [false, 'one lesson of a later module', ['generators']],
    [true, 'its module alone', listLessonIds('loops')],
    [true, 'a later module alone', listLessonIds('lists')],
  ])('is %s after %s', (expected, _, lessonIds) => {
    const progress = { completedLessonIds: new Set(lessonIds) } as unknown as CourseProgress;

    expect(isReadyForProject(project, catalog, progress)).toBe(expected);
  });
});
