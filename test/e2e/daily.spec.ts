import type { Page } from '@playwright/test';

import { answerDailyQuestion } from '@/dev/playwright/answerDailyQuestion';
import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';
import { DAILY_TAB_ROUTE } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

const route = DAILY_TAB_ROUTE;

async function expectStreak(page: Page, current: number, best: number) {
  await expect(
    page.getByText(`${current}-day streak · best ${best}`, { exact: true }),
  ).toBeVisible();
}

async function expectLockedQuestion(page: Page) {
  await expect(page.getByRole('radio', { disabled: true })).toHaveCount(4);
  await expect(page.getByRole('heading', { name: /^(Correct|Not quite)$/ })).toBeVisible();
}

/** Sets the clock of the running app, and waits until Daily shows an unanswered question. */
async function changeClock(page: Page, timestamp: string) {
  await page.clock.setSystemTime(timestamp);
  await page.getByRole('button', { name: 'Check answer' }).waitFor();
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

    await expect(page.getByText(/^Module \d+ · \d+ lessons/)).toHaveCount(18);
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

    await answerDailyQuestion(page);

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

  test('scrolls Check answer into view after a tap on the last option', async ({ page }) => {
    await page.getByRole('radio').last().tap();

    await expect(page.getByRole('button', { name: 'Check answer' })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('rolls over at local midnight across the start of summer time', async ({ page }) => {
    await page.clock.setSystemTime('2027-03-27T23:30+01:00');
    await openApp(page, { route });
    await answerDailyQuestion(page);
    await page.clock.setSystemTime('2027-03-27T23:59:59+01:00');
    await tapButton(page, 'Show today’s question');
    await answerDailyQuestion(page);
    await page.clock.setSystemTime('2027-03-28T23:59:59+02:00');
    await tapButton(page, 'Show today’s question');
    await answerDailyQuestion(page);

    await page.getByRole('button', { name: 'See my result' }).tap();

    await expectStreak(page, 3, 3);
  });
});

test('keeps the lock and the streak after a move west across the date line', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.clock.setSystemTime('2027-01-09T09:00+13:00');
  await openApp(page, { route });
  await answerDailyQuestion(page);
  const saturdayOptions = await page.getByRole('radio').allTextContents();
  await changeClock(page, '2027-01-10T09:00+13:00');
  await answerDailyQuestion(page);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });

  await expect(page.getByRole('radio')).toHaveText(saturdayOptions);
  await expectLockedQuestion(page);
  await expectStreak(page, 2, 2);

  await changeClock(page, '2027-01-11T09:00-10:00');
  await answerDailyQuestion(page);

  await expectStreak(page, 3, 3);
});
