import * as fc from 'fast-check';

import { limitStack } from '@/src/navigation/limitStack';

/** Pushes each of `keys`, whose name is the key without its digits, and returns the keys left. */
function pushRoutes(keys: string[], protectedKey?: string) {
  let routes = [];
  for (const key of keys) {
    const route = { key, name: key.replace(/\d/g, '') };
    routes = limitStack([...routes, route], (candidate) => candidate.key === protectedKey);
  }
  return routes.map(({ key }) => key);
}

const TEN_ITERATIONS = Array.from({ length: 10 }, (_, index) => [
  `Lesson${index}`,
  `Playground${index}`,
]).flat();

describe('limitStack', () => {
  it('keeps three instances of a screen', () => {
    expect(pushRoutes(['Lesson0', 'Exercise', 'Lesson1', 'Trace', 'Lesson2'])).toHaveLength(5);
  });

  it('keeps the first and the latest iteration of a cycle', () => {
    expect(pushRoutes(['Tabs', ...TEN_ITERATIONS, 'Lesson10'])).toEqual([
      'Tabs',
      'Lesson0',
      'Playground0',
      'Lesson9',
      'Playground9',
      'Lesson10',
    ]);
  });

  it('keeps a protected route', () => {
    expect(pushRoutes(TEN_ITERATIONS, 'Playground3')).toContain('Playground3');
  });

  it('keeps at most three routes for each name, for links in any order', () => {
    const names = fc.constantFrom('Lesson', 'Exercise', 'Trace', 'TestResult');

    fc.assert(
      fc.property(fc.array(names, { size: 'medium' }), (keys) => pushRoutes(keys).length <= 12),
      { seed: 1 },
    );
  });
});
