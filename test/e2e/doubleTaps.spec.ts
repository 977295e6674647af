import type { Page } from '@playwright/test';

import { getButton, tapButton } from '@/dev/playwright/controls';
import { doubleTap } from '@/dev/playwright/doubleTaps';
import { openApp } from '@/dev/playwright/openApp';
import { TESTS_TAB_ROUTE } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

const LESSON = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
const FIRST_TEST = { name: 'TestAttempt', params: { testId: 'first-steps' } } as const;
const EIGHTH_TEST = { name: 'TestAttempt', params: { testId: 'classes-and-objects' } } as const;
const EXERCISE = { name: 'Exercise', params: { exerciseId: 'tap-a-travel-card' } } as const;

test.use({ shouldSeparateTaps: false, contextOptions: { reducedMotion: 'reduce' } });

function getQuestionCounter(page: Page, questionNumber: number) {
  return getButton(page, `${questionNumber}/20, show all questions`);
}

/** Leaves `questionNumber` and returns. Writes are serialised, so earlier ones are then visible. */
async function reopenQuestion(page: Page, questionNumber: number) {
  await tapButton(page, 'Back');
  await getQuestionCounter(page, questionNumber - 1).waitFor();
  await tapButton(page, 'Next');
  await getQuestionCounter(page, questionNumber).waitFor();
}

// Every control shares one filter, so there is one test for each way in which the target can change.
test.describe('a double tap', () => {
  test('on Mark complete completes the lesson', async ({ page }) => {
    await openApp(page, { route: LESSON });

    await doubleTap(getButton(page, 'Mark complete'), getButton(page, 'Completed'));
    await tapButton(page, 'Back');

    await expect(page.getByText('1/91 lessons')).toBeVisible();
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

  test('on a remaining line adds one line', async ({ page }) => {
    await openApp(page, { route: EXERCISE });

    await doubleTap(getButton(page, /^Add /).last(), getButton(page, /^Line 1:/));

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
