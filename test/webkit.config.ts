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
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { engine: 'webkitgtk' },
});
