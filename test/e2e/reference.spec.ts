import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test('a cheat sheet scrolls to the row of rowId', async ({ page }) => {
  const params = { moduleId: 'lists', rowId: 'clear' };
  await openApp(page, { route: { name: 'CheatSheet', params } });

  await expect(page.getByText('Removes every item.')).toBeInViewport();
});
