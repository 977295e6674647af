import type { Page } from '@playwright/test';

import { tapButton } from '@/dev/playwright/controls';
import { dragByTouch } from '@/dev/playwright/gestures';
import { openApp } from '@/dev/playwright/openApp';
import { createAnswers } from '@/dev/scenarios/tests';
import { TESTS_TAB_ROUTE as route } from '@/dev/tabRoutes';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';

import { expect, test } from './fixtures';

const catalog = createCatalog(contentBundle);

function waitForQuestion(page: Page, questionNumber: number) {
  return page.getByRole('button', { name: new RegExp(`^${questionNumber}/20,`) }).waitFor();
}

/** Finds an option of Test 1 by its text, because a retake shuffles the options. */
function getOption(page: Page, questionIndex: number, optionIndex: number) {
  const { options, optionFormat } = catalog.getQuestion(
    catalog.getTest('first-steps').questionIds[questionIndex],
  );
  const text =
    optionFormat === 'code' ? options[optionIndex] : stripInlineMarkdown(options[optionIndex]);
  return ['A', 'B', 'C', 'D']
    .map((letter) => page.getByRole('radio', { name: `${letter}: ${text}`, exact: true }))
    .reduce((union, locator) => union.or(locator));
}

/** Chooses each of `answers` from question 1 on, and presses Next after all but question 20. */
async function chooseAnswers(page: Page, answers: number[]) {
  for (const [index, answer] of answers.entries()) {
    await waitForQuestion(page, index + 1);
    await getOption(page, index, answer).tap();
    if (index < 19) await tapButton(page, 'Next');
  }
}

test(
  'scores 15 correct answers as a pass, and explains all 20',
  { tag: '@acceptance-03' },
  async ({ page }) => {
    const answers = createAnswers(catalog, 'first-steps', 15);
    await openApp(page, { route });
    await tapButton(page, 'Start Test 1: First steps');

    await chooseAnswers(page, answers.slice(0, 19));
    await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
    await page.getByRole('radio').nth(answers[19]).tap();
    await tapButton(page, 'Submit');

    await expect(page.getByRole('img', { name: 'Score' })).toHaveText('15/2075%');
    await expect(page.getByText('Passed', { exact: true }).filter({ visible: true })).toBeVisible();
    for (const questionId of catalog.getTest('first-steps').questionIds) {
      const { explanation } = catalog.getQuestion(questionId);
      const explanationText = page.getByText(stripInlineMarkdown(explanation));
      await explanationText.scrollIntoViewIfNeeded();
      await expect(explanationText).toBeInViewport();
    }
  },
);

test(
  'resumes a test at the same question with its answers after a restart',
  { tag: '@acceptance-04' },
  async ({ page }) => {
    const answers = [0, 1, 2, 3, 2, 1, 0];
    await openApp(page, { route });
    await tapButton(page, 'Start Test 1: First steps');
    await chooseAnswers(page, answers);
    await waitForQuestion(page, 8);
    await tapButton(page, 'Close');
    await tapButton(page, 'Keep and leave');

    await openApp(page, { route });
    await tapButton(page, 'Resume Test 1: First steps');

    await waitForQuestion(page, 8);
    for (const [index, answer] of [...answers.entries()].reverse()) {
      await tapButton(page, 'Back');
      await waitForQuestion(page, index + 1);
      await expect(page.getByRole('radio').nth(answer)).toBeChecked();
    }
  },
);

test(
  'recomputes the best score after the best attempt is deleted',
  { tag: '@acceptance-05' },
  async ({ page }) => {
    await openApp(page, { scenario: 'oneAttempt', route });
    await tapButton(page, 'Retake Test 1: First steps');
    await chooseAnswers(page, createAnswers(catalog, 'first-steps', 12));
    await tapButton(page, 'Submit');
    await tapButton(page, 'Back to Tests');
    await expect(page.getByText('Best 15/20 · 2 attempts')).toBeVisible();
    await tapButton(page, 'History');
    await expect(page.getByRole('button', { name: /^First steps/ })).toHaveText([
      /12\/20/,
      /15\/20/,
    ]);

    await tapButton(page, /^Delete attempt: First steps, 15\/20/);
    await tapButton(page, 'Delete');
    await tapButton(page, 'Back');

    await expect(page.getByText('Best 12/20 · 1 attempt')).toBeVisible();
  },
);

test('loads older attempts as History scrolls', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 8, 12));
  await openApp(page, { scenario: 'longTestHistory', route: { name: 'TestHistory' } });
  await page.getByRole('img', { name: 'Scores' }).waitFor();

  // The first query's 30 attempts reach back only to December.
  await expect(async () => {
    await dragByTouch(page.getByRole('main'), { y: -400 });
    expect(await page.getByRole('button', { name: 'Nov 2026' }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
});

test('shows More below until the last option is in the viewport', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 760 });
  await openApp(page, {
    scenario: 'longQuestion',
    route: { name: 'TestAttempt', params: { testId: 'classes-and-objects' } },
  });

  await tapButton(page, 'More below');

  await expect(page.getByRole('radio', { name: /^D:/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'More below' })).toBeHidden();
});
