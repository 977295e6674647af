import { defineConfig, devices } from '@playwright/test';

import { ANDROID_PHONE } from './dev/playwright/androidPhone';
import { LAUNCH_OPTIONS } from './dev/playwright/launchOptions';
import { PREVIEW_SERVER, PREVIEW_URL } from './dev/playwright/previewServer';

const EDITOR_SPECS = 'editor*.spec.ts';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_SERVER,
  projects: [
    // The WebView pages alone, loaded from file:// as a phone loads them.
    { name: 'pages', testDir: 'test/pages', testIgnore: EDITOR_SPECS },
    // CodeMirror handles input differently on each system.
    ...(['Pixel 7', 'iPhone 15'] as const).map((deviceName) => ({
      name: `editor on ${deviceName}`,
      testDir: 'test/pages',
      testMatch: EDITOR_SPECS,
      use: { ...devices[deviceName], browserName: 'chromium' as const, deviceScaleFactor: 1 },
    })),
    // The whole app, in its browser preview.
    {
      name: 'e2e',
      testDir: 'test/e2e',
      use: { ...ANDROID_PHONE, baseURL: PREVIEW_URL },
    },
  ],
});
