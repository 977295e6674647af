import type { Page } from '@playwright/test';

import { tapButton } from '@/dev/playwright/controls';
import { dragByTouch } from '@/dev/playwright/gestures';
import { openApp } from '@/dev/playwright/openApp';
import { DAILY_TAB_ROUTE as route } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

async function expectStreak(page: Page, current: number, best: number) {
  await expect(
    page.getByText(`${current}-day streak · best ${best}`, { exact: true }),
  ).toBeVisible();
}

async function expectLockedQuestion(page: Page) {
  await expect(page.getByRole('radio', { disabled: true })).toHaveCount(4);
  await expect(page.getByRole('heading', { name: /^(Correct|Not quite)$/ })).toBeVisible();
}

async function answerDailyQuestion(page: Page, optionIndex: number) {
  await page.getByRole('radio').nth(optionIndex).tap();
  await tapButton(page, 'Check answer');
}

test(
  'lists 18 modules with no progress and no streak on a fresh offline start',
  { tag: '@acceptance-01' },
  async ({ page, context }) => {
    await openApp(page);
    // The preview's bundle comes from a server, so the network can go down only after it has loaded.
    await context.setOffline(true);

    await expect(page.getByText('0-day streak')).toBeVisible();
    await tapButton(page, /^0\/91 lessons/);
    await page.getByRole('heading', { name: 'Modules', exact: true }).waitFor();
    // Rows below the viewport mount on the first scroll.
    await dragByTouch(page.getByRole('main'), { y: -300 });

    await expect(page.getByText(/^Module \d+ · \d+\slessons/)).toHaveCount(18);
    await expect(page.getByRole('alert')).toHaveCount(0);
  },
);

test(
  'keeps the answered daily question locked after a restart',
  { tag: '@acceptance-06' },
  async ({ page }) => {
    await page.clock.setSystemTime('2027-01-08T12:00');
    await openApp(page);
    await tapButton(page, /^Daily question/);

    await answerDailyQuestion(page, 2);

    await expectLockedQuestion(page);
    await expect(page.getByRole('link', { name: /^Lesson: / })).toBeInViewport();
    await expectStreak(page, 1, 1);
    const optionTexts = await page.getByRole('radio').allTextContents();

    await openApp(page, { route });

    await expectLockedQuestion(page);
    await expect(page.getByRole('radio')).toHaveText(optionTexts);
    await expect(page.getByRole('radio').nth(2)).toBeChecked();
  },
);

test(
  'restarts the streak after a missed day, and keeps the best streak',
  { tag: '@acceptance-07' },
  async ({ page }) => {
    await page.clock.setSystemTime('2027-01-08T12:00');
    await openApp(page, { scenario: 'brokenStreak', route });
    await expectStreak(page, 0, 5);

    await answerDailyQuestion(page, 0);

    await expectStreak(page, 1, 5);
  },
);

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

  test.beforeEach(({ page }) => openApp(page, { scenario: 'tallDailyOptions', route }));

  test('keeps the chosen option in view', async ({ page }) => {
    await page.getByRole('radio').first().tap();

    await expect(page.getByRole('radio').nth(2)).toBeInViewport();
    await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  });

  test('scrolls Check answer into view, and does not move it for the midnight notice', async ({
    page,
  }) => {
    const checkButton = page.getByRole('button', { name: 'Check answer' });
    await page.getByRole('radio').last().tap();
    await expect(checkButton).toBeInViewport({ ratio: 1 });
    const initialBox = await checkButton.boundingBox();

    await page.clock.setSystemTime(await page.evaluate(() => new Date().setHours(24, 0)));

    await expect(page.getByText('A new day has started')).toBeInViewport({ ratio: 1 });
    expect(await checkButton.boundingBox()).toEqual(initialBox);
  });
});
