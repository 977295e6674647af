import type { Page } from '@playwright/test';

import { tapButton } from '@/dev/playwright/controls';
import { doubleTap } from '@/dev/playwright/doubleTaps';
import { openApp } from '@/dev/playwright/openApp';
import { TESTS_TAB_ROUTE } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

const LESSON = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
const FIRST_TEST = { name: 'TestAttempt', params: { testId: 'first-steps' } } as const;
const EIGHTH_TEST = { name: 'TestAttempt', params: { testId: 'classes-and-objects' } } as const;
const EXERCISE = { name: 'Exercise', params: { exerciseId: 'tap-a-travel-card' } } as const;

test.use({ shouldSeparateTaps: false, contextOptions: { reducedMotion: 'reduce' } });

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getQuestionCounter(page: Page, number: number) {
  return getButton(page, `${number}/20, show all questions`);
}

/** Leaves question `number` and returns. Writes are serialised, so earlier ones are then visible. */
async function reopenQuestion(page: Page, number: number) {
  await tapButton(page, 'Back');
  await getQuestionCounter(page, number - 1).waitFor();
  await tapButton(page, 'Next');
  await getQuestionCounter(page, number).waitFor();
}

test.describe('a double tap', () => {
  test('on Mark complete completes the lesson', async ({ page }) => {
    await openApp(page, { route: LESSON });

    await doubleTap(getButton(page, 'Mark complete'), getButton(page, 'Completed'));
    await tapButton(page, 'Back');

    await expect(page.getByText('1/91 lessons')).toBeVisible();
  });

  test('on Next advances by one lesson', async ({ page }) => {
    const heading = page.getByRole('heading', { name: 'Printing output' });
    await openApp(page, { route: LESSON });

    await doubleTap(getButton(page, 'Next'), heading);

    await expect(heading).toBeVisible();
  });

  test("on a quick check's first option stays in the lesson", async ({ page }) => {
    const feedback = page.getByRole('heading', { name: 'Not quite' });
    await openApp(page, { route: LESSON });

    await doubleTap(page.getByRole('radio').first(), feedback);

    await expect(feedback).toBeVisible();
  });

  test('on Next at question 19 does not submit the test', async ({ page }) => {
    await openApp(page, { scenario: 'passingAnswers', route: FIRST_TEST });
    await tapButton(page, 'Back');

    await doubleTap(getButton(page, 'Next'), getQuestionCounter(page, 20));
    await tapButton(page, 'Back');

    await expect(getQuestionCounter(page, 19)).toBeVisible();
  });

  test('on a grid cell keeps the saved answer', async ({ page }) => {
    await openApp(page, { scenario: 'longQuestion', route: EIGHTH_TEST });
    await getQuestionCounter(page, 16).tap();

    await doubleTap(page.getByRole('radio', { name: 'Question 3,' }), getQuestionCounter(page, 3));
    await reopenQuestion(page, 3);

    await expect(page.getByRole('radio', { name: /^A:/ })).toBeChecked();
  });

  test('on Resume keeps the saved answer', async ({ page }) => {
    await openApp(page, { scenario: 'learner', route: TESTS_TAB_ROUTE });

    await doubleTap(getButton(page, /^Resume Test 3/), getQuestionCounter(page, 8));
    await reopenQuestion(page, 8);

    await expect(page.getByRole('radio', { name: /^C:/ })).toBeChecked();
  });

  test('on Submit shows the score', async ({ page }) => {
    const score = page.getByRole('img', { name: 'Score 15/20' });
    await openApp(page, { scenario: 'passingAnswers', route: FIRST_TEST });

    await doubleTap(getButton(page, 'Submit'), score);

    await expect(score).toBeVisible();
  });

  test('on Start another round answers no question', async ({ page }) => {
    await openApp(page, { scenario: 'twelveMistakes', route: { name: 'Practice' } });
    for (let index = 0; index < 10; index++) {
      await page.getByRole('radio').first().tap();
      await tapButton(page, /^(Next|See summary)$/);
    }

    await doubleTap(getButton(page, 'Start another round'), page.getByRole('radiogroup'));

    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  });

  test('on Stop stays in the Playground', async ({ page }) => {
    const status = page.getByText('Stopped', { exact: true });
    await openApp(page, { route: { name: 'Playground', params: { code: 'while True: pass' } } });
    await tapButton(page, 'Run');

    await doubleTap(getButton(page, 'Stop'), status);

    await expect(status).toBeVisible();
  });

  test('on a remaining line adds one line', async ({ page }) => {
    await openApp(page, { route: EXERCISE });

    await doubleTap(getButton(page, /^Add /).last(), getButton(page, /^Line 1:/));

    await expect(getButton(page, /^Line \d:/)).toHaveCount(1);
  });

  test('on Remove removes one line', async ({ page }) => {
    await openApp(page, { route: EXERCISE });
    await getButton(page, /^Add /).first().tap();
    await getButton(page, /^Add /).last().tap();
    const remainingCount = await getButton(page, /^Add /).count();

    await doubleTap(getButton(page, 'Remove line 1'), getButton(page, /^Add /).nth(remainingCount));

    await expect(getButton(page, /^Line \d:/)).toHaveCount(1);
  });

  test('on a button that opens an overlay leaves it open', async ({ page }) => {
    const title = page.getByRole('heading', { name: 'Discard attempt?' });
    await openApp(page, { route: FIRST_TEST });

    await doubleTap(getButton(page, 'Close'), title);

    await expect(title).toBeVisible();
  });

  test("on the code size's + counts both taps", async ({ page }) => {
    await openApp(page, { route: { name: 'Settings' } });

    await doubleTap(getButton(page, 'Increase code font size'), page.getByText(/^15$/));

    await expect(page.getByText(/^16$/)).toBeVisible();
  });
});
