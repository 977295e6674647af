import type { Page } from '@playwright/test';

import { getButton, tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

/** Chooses the first option of each question and "Show me" for each task. Returns the items' ids. */
async function answerRound(page: Page) {
  const control = page.getByRole('radio').or(getButton(page, 'Show me'));
  const itemIds = [];
  for (let position = 1; position <= 10; position++) {
    await page.getByText(`${position}/10`).waitFor();
    itemIds.push(await page.getByTestId(/./).filter({ has: control }).getAttribute('data-testid'));
    await control.first().tap();
    await tapButton(page, position < 10 ? 'Next' : 'See summary');
  }
  return itemIds;
}

test('asks three rounds of Loops without a repeat, and updates its mastery', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await tapButton(page, /^Practice,/);
  await tapButton(page, /^Choose topics/);
  await page.getByRole('checkbox', { name: /^Loops/ }).tap();
  await tapButton(page, 'Practise 5 lessons');

  const itemIds = [];
  for (const buttonName of ['Another round', 'Another round', 'Done']) {
    itemIds.push(...(await answerRound(page)));
    await tapButton(page, buttonName);
  }
  await page
    .getByRole('heading', { name: 'By module' })
    .evaluate((element) => element.scrollIntoView());

  expect(new Set(itemIds).size).toBe(30);
  await expect(getButton(page, /^Practise Loops, \d+ of 20 right, (?!New)/)).toBeVisible();
});

test('scrolls the feedback on a practice answer into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const route = { name: 'PracticeRound', params: { type: 'review' } } as const;
  await openApp(page, { scenario: 'twoMistakes', route });

  await page.getByRole('radio').first().tap();

  await expect(page.getByRole('heading', { name: /^(Correct|Not quite)$/ })).toBeInViewport();
});
