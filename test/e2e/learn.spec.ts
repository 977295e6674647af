import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

test(
  'counts a completed lesson on Home and in its module',
  { tag: '@acceptance-02' },
  async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: 'Start Module 1' }).tap();

    await page.getByRole('button', { name: 'Mark complete' }).tap();
    await tapButton(page, 'Next');

    await expect(page.getByRole('heading', { name: 'Printing output' })).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, /^1\/91 lessons/);
    await expect(page.getByRole('button', { name: 'Getting started' })).toContainText('1/5');
  },
);

test('restores the scroll position of a lesson after a restart', async ({ page }) => {
  await openApp(page, { route });
  await page.getByRole('button', { name: 'Contents' }).tap();
  await page.getByRole('button', { name: 'Recap' }).tap();
  await expect(page.getByRole('heading', { name: 'Recap' })).toBeInViewport();
  await tapButton(page, 'Next');
  // Writes are serialised, so the position is stored once this later write shows.
  await page.getByRole('button', { name: 'Mark complete' }).tap();
  await page.getByRole('button', { name: 'Completed', exact: true }).waitFor();

  await openApp(page, { route });

  await expect(page.getByRole('heading', { name: 'Recap' })).toBeInViewport();
});

test('opens Modules at the current module', async ({ page }) => {
  await openApp(page, { scenario: 'learner', route: { name: 'Modules' } });

  await expect(page.getByRole('button', { name: /^Aliases and copies/ })).toBeInViewport();
});
