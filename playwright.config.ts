import { defineConfig, devices } from '@playwright/test';

import { ANDROID_PHONE } from './dev/playwright/androidPhone';
import { TEST_LAUNCH_OPTIONS } from './dev/playwright/launchOptions';
import { PREVIEW_SERVER, PREVIEW_URL } from './dev/playwright/previewServer';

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
    launchOptions: TEST_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_SERVER,
  projects: [
    // The WebView pages alone, loaded from file:// as a phone loads them.
    { name: 'runner', testDir: 'test/pages', testMatch: 'runner*.spec.ts' },
    // CodeMirror handles input differently on each system.
    ...(['Pixel 7', 'iPhone 15'] as const).map((deviceName) => ({
      name: `editor on ${deviceName}`,
      testDir: 'test/pages',
      testMatch: 'editor*.spec.ts',
      use: {
        ...devices[deviceName],
        browserName: 'chromium' as const,
        deviceScaleFactor: 1,
        reuseContext: true,
      },
    })),
    // The whole app, in its browser preview.
    {
      name: 'e2e',
      testDir: 'test/e2e',
      use: { ...ANDROID_PHONE, baseURL: PREVIEW_URL },
    },
  ],
});
