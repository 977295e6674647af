import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { App } from '@/app/App';
import { NativeTimePicker } from '@/components/features/settings/reminder/NativeTimePicker';
import { createFakePythonRunner } from '@/dev/fakes/fakePythonRunner';
import { createFakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import { navigateToRoute, type AppRoute } from '@/dev/navigateToRoute';
import { applyScenario, type ScenarioName } from '@/dev/scenarios/applyScenario';
import type { Scenario } from '@/dev/scenarios/scenario';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import type { Services } from '@/src/services/services';

import { FakeEditorWebView } from './FakeEditorWebView';
import { createSqlJsDriver } from './sqlJsDriver';

function createFakeClock() {
  let now = new Date(2027, 0, 8, 9, 41);
  return {
    getNow: () => now,
    setNow: (date: Date) => {
      now = date;
    },
  };
}

export function createTestServices() {
  return {
    catalog: createCatalog(contentBundle),
    clock: createFakeClock(),
    databaseDriver: createSqlJsDriver(),
    pythonRunner: createFakePythonRunner(),
    PythonHost: () => null,
    reminderScheduler: createFakeReminderScheduler(),
    TimePicker: NativeTimePicker,
    useKeyboardHeight: create(() => 0),
    WebView: FakeEditorWebView,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

export interface RenderOptions {
  services?: TestServices;
  scenario?: ScenarioName | Scenario;
  route?: AppRoute;
}

const FLUSH_ROUND_COUNT = 3;

/** Lets pending database operations finish, and React render their results. */
export async function flushUpdates() {
  // React commits at the end of an `act`, and the effects of that commit can start more operations.
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function openRoute(route: AppRoute) {
  await act(async () => navigateToRoute(route));
  await flushUpdates();
}

/** Renders the whole app on real SQLite, and waits for its first screen. */
export async function renderApp({
  services = createTestServices(),
  scenario,
  route,
}: RenderOptions = {}) {
  render(<App services={scenario ? applyScenario(scenario, services) : services} />);
  await flushUpdates();
  if (route) await openRoute(route);
  return services;
}

/** Unmounts the rendered tree, and waits until its database is closed. */
export async function unmountApp() {
  screen.unmount();
  await flushUpdates();
}

/** Starts the app again on the same database file. */
export async function restartApp(services: TestServices, route?: AppRoute) {
  await unmountApp();
  await renderApp({ services, route });
}

/** Reports `status` to the listeners that React Native's own AppState mock has recorded. */
export async function emitAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
  await flushUpdates();
}
