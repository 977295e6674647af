import { devices, type BrowserContextOptions } from '@playwright/test';

/** Touch input and an Android user agent, for which CodeMirror has its own input handling. */
export const ANDROID_PHONE = {
  userAgent: devices['Pixel 7'].userAgent,
  hasTouch: true,
  isMobile: true,
  viewport: { width: 390, height: 844 },
} satisfies BrowserContextOptions;
