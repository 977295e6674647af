import type { LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

const DISABLED_FEATURES = [
  // Each context would load these pages of the address bar, which take as long as the app does.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Each context would start a renderer process that it never uses.
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features. These repeat Playwright's own list, where it
  // turns off background requests and delayed input after a navigation.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [`--disable-features=${DISABLED_FEATURES.join()}`],
} satisfies LaunchOptions;

/** In a page that closes within seconds, optimising and garbage collection cost more than they save. */
const TEST_V8_FLAGS = [
  '--liftoff-only --no-maglev --no-turbofan --max-lazy',
  '--single-threaded-gc --min-semi-space-size=32 --initial-old-space-size=256',
].join(' ');

/** Not for benchmarks, which must include garbage collection. */
export const TEST_LAUNCH_OPTIONS: LaunchOptions = {
  ...LAUNCH_OPTIONS,
  args: [...LAUNCH_OPTIONS.args, '--disable-gpu', `--js-flags=${TEST_V8_FLAGS}`],
};
