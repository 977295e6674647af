import { test } from '@playwright/test';

import { separateTaps } from '../playwright/doubleTaps';
import { APP_STATES } from '../states';
import { enterState } from '../states/appState';

/** Time for the images and WebView pages of a newly applied theme to be painted. */
const REPAINT_DELAY_MS = 600;

for (const [name, state] of Object.entries(APP_STATES)) {
  test(name, async ({ page, context }, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.metadata.insets as { top: number; bottom: number },
    });
    await separateTaps(context);
    await enterState(page, state);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}-${colorScheme}.png`,
      });
    }
  });
}
