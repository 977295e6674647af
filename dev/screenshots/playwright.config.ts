import { defineConfig } from '@playwright/test';

import { ANDROID_PHONE } from '../playwright/androidPhone';
import { TEST_LAUNCH_OPTIONS } from '../playwright/launchOptions';
import { PREVIEW_SERVER, PREVIEW_URL } from '../playwright/previewServer';

const DEVICES = [
  { name: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: 'small', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: 'large', width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { name: 'tablet', width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];

export default defineConfig({
  outputDir: '../../build/playwright-screenshots',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  reporter: 'list',
  webServer: PREVIEW_SERVER,
  use: {
    ...ANDROID_PHONE,
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    deviceScaleFactor: 2,
    launchOptions: TEST_LAUNCH_OPTIONS,
  },
  projects: DEVICES.map(({ name, width, height, insets }) => ({
    name,
    metadata: { insets },
    use: { viewport: { width, height } },
  })),
});
