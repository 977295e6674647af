import { DailyScreen } from '@/components/features/daily/DailyScreen';
import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { DAILY_TAB_ROUTE } from '@/dev/tabRoutes';

import { pressButton, pressByRole } from './interactions';
import { createTestServices, renderApp } from './renderApp';
import { renderScreen } from './renderScreen';
import { createWeekdayCatalog } from './weekdayCatalog';

export function createWeekdayServices() {
  return { ...createTestServices(), catalog: createWeekdayCatalog() };
}

/** Renders Daily on Friday, 8 January 2027, with the questions of createWeekdayCatalog. */
export function renderDaily(scenario?: ScenarioName) {
  return renderScreen(DailyScreen, { services: createWeekdayServices(), scenario });
}

export function renderDailyInApp(scenario?: ScenarioName) {
  return renderApp({ services: createWeekdayServices(), scenario, route: DAILY_TAB_ROUTE });
}

export async function answerDaily(optionName: 'A: Right' | 'B: Wrong') {
  await pressByRole('radio', optionName);
  await pressButton('Check answer');
}
