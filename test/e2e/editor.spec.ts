import { tapButton } from '@/dev/playwright/controls';
import { getEditor } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

test('accepts typing after Clear', async ({ page }) => {
  await openApp(page, { route: PLAYGROUND_TAB_ROUTE });
  await getEditor(page).tap();
  await page.keyboard.type('old');
  await tapButton(page, 'Clear');
  await getEditor(page).getByText('Type some Python here').waitFor();

  await getEditor(page).tap();
  await page.keyboard.type('new');

  await expect(getEditor(page)).toHaveText('new');
});
