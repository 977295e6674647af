import { getOutput } from '@/dev/playwright/console';
import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

const route = { name: 'ProjectDetail', params: { projectId: 'temperature-converter' } } as const;

test(
  'hides the solution of a project until Show solution is tapped',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    await openApp(page);
    await page.getByRole('tab', { name: 'Projects' }).tap();
    await page.getByRole('button', { name: 'Temperature converter' }).tap();

    await page.getByRole('radio', { name: 'Expected output' }).tap();
    await expect(page.getByText('100.00 °C is 373.15 K')).toBeInViewport();
    await expect(page.getByText('(value - 32)')).toHaveCount(0);

    await page.getByRole('button', { name: 'Show solution' }).tap();
    await expect(page.getByText('(value - 32)')).toBeVisible();
  },
);

test('a chip scrolls to its section after the solution has moved it', async ({ page }) => {
  await openApp(page, { route });
  await page.getByRole('button', { name: 'Show solution' }).tap();

  await page.getByRole('radio', { name: 'Explanation' }).tap();

  await expect(page.getByRole('heading', { name: 'Explanation' })).toBeInViewport();
});

test('selects the chip of the section in the viewport', async ({ page }) => {
  await openApp(page, { route });

  await page.getByRole('heading', { name: 'Step 4' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('radio', { name: 'Guidance steps' })).toBeChecked();
});

test('Run example runs the solution on its sample input', async ({ page }) => {
  await openApp(page, { route });

  await tapButton(page, 'Run example');
  await tapButton(page, 'Run');

  await expect(getOutput(page)).toContainText('350.00 °F is 176.67 °C');
  await expect(getOutput(page)).toContainText('Goodbye!');
});
