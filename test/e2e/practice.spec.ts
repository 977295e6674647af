import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test('scrolls the feedback on a practice answer into view', async ({ page }) => {
  await openApp(page, { route: { name: 'Lesson', params: { lessonId: 'first-program' } } });
  await page.getByRole('radio', { name: 'B: 1. Boil' }).tap();
  await tapButton(page, 'Back');
  await tapButton(page, /^Practise your mistakes/);

  await page.getByRole('radio', { name: 'B: 1. Boil' }).tap();

  await expect(page.getByRole('heading', { name: 'Not quite' })).toBeInViewport();
});
