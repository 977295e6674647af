import type { Page } from '@playwright/test';

import { clickButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';
import { createAnswers } from '@/dev/scenarios/tests';
import { TESTS_TAB_ROUTE } from '@/dev/tabRoutes';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';

import { expect, test } from './fixtures';

const catalog = createCatalog(contentBundle);
const route = TESTS_TAB_ROUTE;

function waitForQuestion(page: Page, number: number) {
  return page.getByRole('button', { name: new RegExp(`^${number}/20,`) }).waitFor();
}

/** Chooses each of `answers` from question 1 on, and presses Next after all but question 20. */
async function chooseAnswers(page: Page, answers: number[]) {
  for (const [index, answer] of answers.entries()) {
    await waitForQuestion(page, index + 1);
    await page.getByRole('radio').nth(answer).click();
    if (index < 19) await clickButton(page, 'Next');
  }
}

test('acceptance check 3: test scoring', async ({ page }) => {
  const answers = createAnswers(catalog, 'first-steps', 15);
  await openApp(page, { route });
  await clickButton(page, 'Start Test 1: First steps');

  await chooseAnswers(page, answers.slice(0, 19));
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await page.getByRole('radio').nth(answers[19]).click();
  await clickButton(page, 'Submit');

  await expect(page.getByRole('img', { name: 'Score' })).toHaveText('15/2075%');
  await expect(page.getByText('Passed', { exact: true }).filter({ visible: true })).toBeVisible();
  for (const questionId of catalog.getTest('first-steps').questionIds) {
    const { explanation } = catalog.getQuestion(questionId);
    await expect(page.getByText(stripInlineMarkdown(explanation))).toBeVisible();
  }
});

test('acceptance check 4: resume', async ({ page }) => {
  const answers = [0, 1, 2, 3, 2, 1, 0];
  await openApp(page, { route });
  await clickButton(page, 'Start Test 1: First steps');
  await chooseAnswers(page, answers);
  await waitForQuestion(page, 8);
  await clickButton(page, 'Close');
  await clickButton(page, 'Keep and leave');

  await openApp(page, { route });
  await clickButton(page, 'Resume Test 1: First steps');

  await waitForQuestion(page, 8);
  for (const [index, answer] of [...answers.entries()].reverse()) {
    await clickButton(page, 'Back');
    await waitForQuestion(page, index + 1);
    await expect(page.getByRole('radio').nth(answer)).toBeChecked();
  }
});

test('acceptance check 5: retake and delete', async ({ page }) => {
  await openApp(page, { scenario: 'oneAttempt', route });
  await clickButton(page, 'Retake Test 1: First steps');
  await chooseAnswers(page, createAnswers(catalog, 'first-steps', 12));
  await clickButton(page, 'Submit');
  await clickButton(page, 'Back to Tests');
  await expect(page.getByText('Best 15/20 · 2 attempts')).toBeVisible();
  await clickButton(page, 'History');
  await expect(page.getByRole('button', { name: /^First steps/ })).toHaveText([/12\/20/, /15\/20/]);

  await clickButton(page, /^Delete attempt: First steps, 15\/20/);
  await clickButton(page, 'Delete');
  await clickButton(page, 'Back');

  await expect(page.getByText('Best 12/20 · 1 attempt')).toBeVisible();
});

test('loads older attempts as History scrolls', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 8, 12));
  await openApp(page, { scenario: 'longTestHistory', route: { name: 'TestHistory' } });
  await page.getByRole('img', { name: 'Scores' }).hover();

  // The first query's 30 attempts reach back only to December.
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    expect(await page.getByRole('button', { name: 'Nov 2026' }).count()).toBeGreaterThan(0);
  }).toPass();
});
