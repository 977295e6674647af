import type { Page } from '@playwright/test';

import { tapButton } from '@/dev/playwright/controls';
import { pinchByTouch } from '@/dev/playwright/gestures';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function getDrawing(page: Page) {
  return page.getByRole('img', { name: 'Turtle drawing: 1 line, 1 turtle.' }).last();
}

test.beforeEach(async ({ page }) => {
  const code = 'import turtle\nturtle.speed(1)\nturtle.forward(900)';
  await openApp(page, { route: { name: 'Playground', params: { code } } });
  await tapButton(page, 'Run');
});

test('draws without animation under Reduce Motion', async ({ page }) => {
  expect(await getDrawing(page).locator('path').first().getAttribute('d')).toBe('M0 0L900 0');
});

test('zooms the enlarged drawing on a pinch', async ({ page }) => {
  await tapButton(page, 'Enlarge');
  await page.getByRole('button', { name: 'Zoom out', disabled: true }).waitFor();

  await pinchByTouch(getDrawing(page), 3);

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
});
