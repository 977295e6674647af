import { tapButton } from '@/dev/playwright/controls';
import { dragByTouch } from '@/dev/playwright/gestures';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test('closes a sheet whose header is dragged down', async ({ page }) => {
  await openApp(page, { route: { name: 'Playground', params: { code: '' } } });
  await tapButton(page, 'Examples');

  await dragByTouch(page.getByRole('heading', { name: 'Examples' }), { y: 200 });

  await expect(page.getByRole('dialog')).toBeHidden();
});
