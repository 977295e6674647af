import type { AppRoute } from './navigateToRoute';
import type { ScenarioName } from './scenarios/applyScenario';

export interface PreviewOptions {
  scenario?: ScenarioName;
  /** A screen to open over Home. */
  route?: AppRoute;
}

export function formatPreviewUrl({ scenario, route }: PreviewOptions): string {
  const query = new URLSearchParams();
  if (scenario) query.set('scenario', scenario);
  if (route) query.set('route', JSON.stringify(route));
  return `/?${query.toString()}`;
}

export function parsePreviewQuery(queryString: string): PreviewOptions {
  const { scenario, route } = Object.fromEntries(new URLSearchParams(queryString));
  return {
    scenario: scenario as ScenarioName | undefined,
    route: route ? (JSON.parse(route) as AppRoute) : undefined,
  };
}
