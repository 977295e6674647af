import { tapButton } from '@/dev/playwright/controls';
import { getEditor } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test('a lesson result opens at its passage, and Back keeps the query', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('searchbox').pressSequentially('what is a shalow copy');

  await tapButton(page, /^Aliases and copies, Lesson/);

  await page.getByRole('button', { name: 'Mark complete' }).waitFor();
  await expect(page.getByText('the outer list is new').filter({ visible: true })).toBeInViewport();

  await tapButton(page, 'Back');

  await expect(page.getByRole('searchbox')).toHaveValue('what is a shalow copy');
});

test('a project result opens at its guidance step', async ({ page }) => {
  await openApp(page, { route: { name: 'Search' } });
  await page.getByRole('searchbox').fill('refuse the impossible temperature');

  await tapButton(page, /^Temperature converter, Project/);

  await expect(page.getByRole('heading', { name: 'Step 4' })).toBeInViewport();
});

test('an example result opens in the playground', async ({ page }) => {
  await openApp(page, { route: { name: 'Search' } });
  await page.getByRole('searchbox').fill('say hello');

  await tapButton(page, /^Say hello, Playground example/);

  await expect(getEditor(page)).toContainText('Welcome to Python!');
});

test('a glossary link opens at the passage that introduces its term', async ({ page }) => {
  await openApp(page, { route: { name: 'Search' } });
  await tapButton(page, /^Alias:/);

  await page.getByRole('link', { name: 'Lesson: Aliases and copies' }).tap();

  await expect(page.getByText('a second name, called an alias')).toBeInViewport();
});
