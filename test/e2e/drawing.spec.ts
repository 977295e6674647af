import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';
import { pinchByTouch } from '@/dev/playwright/pinchByTouch';

import { expect, test } from './fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('draws at once with Reduce Motion, and zooms the enlarged drawing on a pinch', async ({
  page,
}) => {
  const code = 'import turtle\nturtle.speed(1)\nturtle.forward(900)';
  await openApp(page, { route: { name: 'Playground', params: { code } } });

  await tapButton(page, 'Run');
  const drawing = page.getByRole('img', { name: 'Turtle drawing: 1 line, 1 turtle.' }).last();
  expect(await drawing.locator('path').first().getAttribute('d')).toBe('M0 0L900 0');

  await tapButton(page, 'Enlarge');
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  await pinchByTouch(drawing, 3);

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
});
