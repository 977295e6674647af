import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('leaves 8 pt on each side of the longest tab label on the smallest phone', async ({
  page,
}) => {
  await openApp(page);
  const tab = page.getByRole('tab', { name: 'Playground' });

  const tabWidth = await tab.evaluate(({ clientWidth }) => clientWidth);
  const labelWidth = await tab.getByText('Playground').evaluate(({ clientWidth }) => clientWidth);

  expect(tabWidth - labelWidth).toBeGreaterThanOrEqual(16);
});
