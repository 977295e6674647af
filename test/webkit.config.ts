import { defineConfig } from '@playwright/test';

import type { EngineOptions } from './support/python/runnerFixtures';

/** Runs the runner page's tests in WebKitGTK, which shares its engine with iOS. */
export default defineConfig<object, EngineOptions>({
  testDir: 'pages',
  testMatch: 'runner*.spec.ts',
  outputDir: '../build/playwright-webkit',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  // WebKit compiles the wasm again for each worker, which is slow on a busy machine.
  expect: { timeout: 90_000 },
  reporter: 'list',
  use: { engine: 'webkitgtk' },
});
