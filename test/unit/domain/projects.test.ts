import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { isReadyForProject } from '@/src/domain/projects';

const catalog = createCatalog(contentBundle);
const project = { ...catalog.projects[0], afterModuleId: 'loops' };

describe('isReadyForProject', () => {
  it.each([
    [false, 'no module', []],
    [false, 'an earlier module', ['conditions']],
    [true, 'its module alone', ['loops']],
    [true, 'a later module alone', ['lists']],
  ])('is %s when %s is known', (expected, _, moduleIds) => {
    const level = { knownModuleIds: new Set(moduleIds) };

    expect(isReadyForProject(project, catalog, level)).toBe(expected);
  });
});
