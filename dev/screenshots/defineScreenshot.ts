import { test, type Page } from '@playwright/test';

import { separateTaps } from '../playwright/doubleTaps';
import { openApp } from '../playwright/openApp';
import type { PreviewOptions } from '../previewUrl';

const SCREENSHOT_TIME = new Date('2027-01-08T09:41:00Z');

/** Time for the images and WebView pages of a newly applied theme to be painted. */
const REPAINT_DELAY_MS = 600;

interface ScreenshotOptions extends PreviewOptions {
  /** Drives the app to the state to capture. */
  prepareScreen?: (page: Page) => Promise<void>;
  /** Captures the loading indicator instead of waiting until it is hidden. */
  isLoadingState?: boolean;
}

/** Captures one state in both themes, as build/screenshots/DEVICE/`name`-THEME.png. */
export function defineScreenshot(
  name: string,
  { prepareScreen, isLoadingState = false, ...options }: ScreenshotOptions = {},
): void {
  test(name, async ({ page, context }, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.metadata.insets as { top: number; bottom: number },
    });
    await page.clock.setSystemTime(SCREENSHOT_TIME);
    await separateTaps(context);
    await openApp(page, options);
    await prepareScreen?.(page);
    await page
      .getByRole('progressbar', { name: 'Loading' })
      .waitFor({ state: isLoadingState ? 'visible' : 'hidden' });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}-${colorScheme}.png`,
      });
    }
  });
}
