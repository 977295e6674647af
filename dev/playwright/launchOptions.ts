import type { LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

const DISABLED_FEATURES = [
  // Each context would load these pages of the address bar, which take as long as the app does.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features. These repeat Playwright's own list, where it
  // turns off background requests and delayed input after a navigation.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [`--disable-features=${DISABLED_FEATURES.join()}`],
};
