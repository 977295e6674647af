import { act } from '@testing-library/react-native';

import type { ScenarioName } from '@/dev/scenarios/applyScenario';

import { pressButton, pressByRole } from './interactions';
import { createTestServices, flushUpdates, renderApp, type TestServices } from './renderApp';
import { createWeekdayCatalog } from './weekdayCatalog';

export const DAILY_ROUTE = { name: 'Tabs', params: { screen: 'DailyTab' } } as const;

/** Opens the Daily tab on Friday, 8 January 2027, with the questions of createWeekdayCatalog. */
export function renderDaily(scenario?: ScenarioName) {
  const services = { ...createTestServices(), catalog: createWeekdayCatalog() };
  return renderApp({ services, scenario, route: DAILY_ROUTE });
}

export async function answerDaily(optionName: 'A: Right' | 'B: Wrong') {
  await pressByRole('radio', optionName);
  await pressButton('Check answer');
}

/** Sets the clock, and runs the app's next poll of it. */
export async function changeClock({ clock }: TestServices, now: Date) {
  clock.setNow(now);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await flushUpdates();
}
