import { createDeviceServices } from '@/app/deviceServices';
import { createPythonServices } from '@/app/pythonServices';
import { navigationRef } from '@/src/navigation/navigationRef';
import type { Services } from '@/src/services/services';

import { dropRetargetedClicks } from './dropRetargetedClicks';
import { createFakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { maintainBrowserAttributes } from './maintainBrowserAttributes';
import { navigateToRoute } from './navigateToRoute';
import { parsePreviewQuery } from './previewUrl';
import { applyScenario } from './scenarios/applyScenario';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { IframeWebView } from './standIns/IframeWebView';

/** Returns the device services with the browser's stand-ins, and applies the URL's options. */
export function createPreviewServices(): Services {
  const { scenario, route } = parsePreviewQuery(location.search);
  // Without the query, a reload is an ordinary restart that keeps the data.
  history.replaceState(null, '', location.pathname);
  if (route) navigationRef.addListener('ready', () => navigateToRoute(route));
  // A phone does not do this work, so a benchmark must not count it.
  if (!('areBrowserAttributesDisabled' in window)) maintainBrowserAttributes();
  dropRetargetedClicks();

  const services: Services = {
    ...createDeviceServices(),
    ...createPythonServices(IframeWebView),
    reminderScheduler: createFakeReminderScheduler(),
    TimePicker: BrowserTimePicker,
  };
  // Python then starts on the first run, so a test that runs no code does not start it.
  if ('isPythonWarmUpDisabled' in window)
    services.pythonRunner.prepareInterpreter = () => undefined;
  const previewServices = scenario ? applyScenario(scenario, services) : services;
  // Lets the browser console and end-to-end tests inspect the fakes.
  Object.assign(window, { previewServices });
  return previewServices;
}
