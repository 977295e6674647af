import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/ui/doubleTap';
import type { BrowserContext, Locator } from '@playwright/test';

import { getTouchPoint } from './gestures';

const TAP_DURATION_MS = 40;
const TAP_GAP_MS = 300;

/**
 * Playwright taps faster than a person, so the app would take two steps at one point for a double
 * tap. This advances the timestamps of each tap or click by DOUBLE_TAP_TIMEOUT_MS, without waiting.
 */
export async function separateTaps(context: BrowserContext): Promise<void> {
  await context.addInitScript((timeoutMs) => {
    let offsetMs = 0;
    window.addEventListener('pointerdown', () => (offsetMs += timeoutMs), { capture: true });
    for (const type of ['touchstart', 'touchend', 'mousedown', 'mouseup']) {
      window.addEventListener(
        type,
        (event) => Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs }),
        { capture: true },
      );
    }
  }, DOUBLE_TAP_TIMEOUT_MS);
}

/**
 * Taps the centre of `target`, waits until `firstTapResult` is visible, and taps that point again.
 * The touches carry timestamps that are TAP_GAP_MS apart, however long the wait takes.
 */
export async function doubleTap(target: Locator, firstTapResult: Locator): Promise<void> {
  const touchPoint = await getTouchPoint(target);
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  async function dispatchTap(timestampMs: number): Promise<void> {
    await Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [touchPoint],
        timestamp: timestampMs / 1000,
      }),
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: (timestampMs + TAP_DURATION_MS) / 1000,
      }),
    ]);
  }

  // The offset separates the first tap from the test's previous step.
  const startTimeMs = Date.now() + DOUBLE_TAP_TIMEOUT_MS;
  await dispatchTap(startTimeMs);
  await firstTapResult.waitFor();
  await dispatchTap(startTimeMs + TAP_DURATION_MS + TAP_GAP_MS);
  // The browser dispatches `click` after it has acknowledged the touch.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}
