import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

test('brings wrong quick checks back in a round, and again the next day', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-08T12:00');
  await openApp(page, { route: { name: 'Lesson', params: { lessonId: 'first-program' } } });
  await page.getByRole('radio', { name: 'D: (Mind the gap)' }).tap();
  await page.getByRole('radio', { name: 'B: 1. Boil' }).tap();
  await tapButton(page, 'Back');

  await page.getByRole('button', { name: 'Practise your mistakes, 2 questions are due' }).tap();
  await page.getByRole('radio', { name: 'C: Mind the gap' }).tap();
  await page.getByRole('link', { name: 'Lesson: Your first program' }).tap();
  await page.getByRole('heading', { name: 'Your first program' }).waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Next');
  await page.getByRole('radio', { name: 'B: 1. Boil' }).tap();
  await expect(page.getByRole('heading', { name: 'Not quite' })).toBeInViewport();
  await page.getByRole('button', { name: 'See summary' }).tap();

  await expect(page.getByText('1 of 2 correct.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByText('All caught up · more tomorrow')).toBeVisible();
  await expect(page.getByText('0-day streak')).toBeVisible();

  await page.clock.setSystemTime('2027-01-09T08:00');
  await page.reload();

  await expect(page.getByText('2 questions are due')).toBeVisible();
});
