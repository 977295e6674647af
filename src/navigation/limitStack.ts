interface StackRoute {
  key: string;
  name: string;
}

/**
 * Bounds a stack that a cycle of links has grown, such as lesson, playground, lesson. Keeps the
 * first and the latest iteration of the cycle that ends at the top screen, and drops those between,
 * except for the routes that `isProtected` selects.
 */
export function limitStack<Route extends StackRoute>(
  routes: Route[],
  isProtected: (route: Route) => boolean,
): Route[] {
  const topName = routes.at(-1)?.name;
  const indexes = routes.flatMap(({ name }, index) => (name === topName ? index : []));
  const startIndex = indexes[1] ?? 0;
  const endIndex = indexes.at(-2) ?? 0;
  return routes.filter(
    (route, index) => index < startIndex || index >= endIndex || isProtected(route),
  );
}
