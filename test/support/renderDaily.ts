import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { DAILY_TAB_ROUTE } from '@/dev/tabRoutes';

import { pressButton, pressByRole } from './interactions';
import { createTestServices, renderApp } from './renderApp';
import { createWeekdayCatalog } from './weekdayCatalog';

/** Opens the Daily tab on Friday, 8 January 2027, with the questions of createWeekdayCatalog. */
export function renderDaily(scenario?: ScenarioName) {
  const services = { ...createTestServices(), catalog: createWeekdayCatalog() };
  return renderApp({ services, scenario, route: DAILY_TAB_ROUTE });
}

export async function answerDaily(optionName: 'A: Right' | 'B: Wrong') {
  await pressByRole('radio', optionName);
  await pressButton('Check answer');
}
