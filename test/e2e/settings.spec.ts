import type { Locator } from '@playwright/test';

import { getButton, tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

const route = { name: 'Settings' } as const;

/** Returns the background colour of the nearest ancestor that has one. */
function getBackgroundColor(locator: Locator) {
  return locator.evaluate((element) => {
    for (let node: Element | null = element; node; node = node.parentElement) {
      const { backgroundColor } = getComputedStyle(node);
      if (backgroundColor !== 'rgba(0, 0, 0, 0)') return backgroundColor;
    }
  });
}

test(
  'schedules the reminder only once notifications are allowed',
  { tag: '@acceptance-08' },
  async ({ page }) => {
    await openApp(page, { scenario: 'notificationsDenied', route });
    const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
    const getScheduledReminder = () =>
      page.evaluate('previewServices.reminderScheduler.scheduledReminder');

    await reminderSwitch.tap();
    await expect(page.getByRole('alert')).toHaveText('Allow notifications in system settings');
    await expect(reminderSwitch).not.toBeChecked();

    await tapButton(page, /^Open system settings/);
    await reminderSwitch.tap();
    await expect
      .poll(getScheduledReminder)
      .toEqual({ time: '19:00', body: 'Keep your streak going' });
    await expect(reminderSwitch).toBeChecked();

    await tapButton(page, 'Reminder time, 19:00');
    await page.getByRole('textbox', { name: 'Time' }).fill('20:00');
    await tapButton(page, 'Save');
    await expect.poll(getScheduledReminder).toMatchObject({ time: '20:00' });
  },
);

test(
  'applies the dark theme to every tab and to code, also after a restart',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await openApp(page, { route });

    await page.getByRole('radio', { name: 'Dark' }).tap();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await expect.poll(() => getBackgroundColor(page.getByText('"Hello!"'))).toBe('rgb(17, 17, 20)');

    await page.reload();
    for (const name of ['Playground', 'Projects', 'Daily', 'Tests', 'Learn']) {
      await page.getByRole('tab', { name }).tap();
      await expect
        .poll(() => getBackgroundColor(page.getByRole('main').getByRole('heading').first()))
        .toBe('rgb(9, 9, 11)');
    }
    await tapButton(page, /^Start Module 1/);
    const lessonCode = page
      .getByText(/^print\(".*"\)$/)
      .filter({ visible: true })
      .first();
    await expect.poll(() => getBackgroundColor(lessonCode)).toBe('rgb(17, 17, 20)');
  },
);

test(
  'empties progress and both histories on a reset, and keeps the theme',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    await openApp(page, { scenario: 'learner', route });
    await page.getByRole('radio', { name: 'Dark' }).tap();

    await tapButton(page, 'Reset progress');
    await tapButton(page, 'Continue');
    await tapButton(page, 'Delete all progress');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await tapButton(page, 'Back');
    await tapButton(page, /^0\/91 lessons/);
    await expect(page.getByRole('button', { name: 'Getting started' })).toContainText('0/5');
    await tapButton(page, 'Back');
    await page.getByRole('tab', { name: 'Tests' }).tap();
    await tapButton(page, 'History');
    await expect(page.getByText('No tests taken yet')).toBeVisible();
    await tapButton(page, 'Back');
    await page.getByRole('tab', { name: 'Daily' }).tap();
    await tapButton(page, 'History');
    await expect(page.getByText("Answer today's question to start")).toBeVisible();
  },
);

test('a denied permission keeps Back and Open system settings visible at 320 pt', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { scenario: 'notificationsDenied', route });

  await page.getByRole('switch').tap();

  await expect(getButton(page, /^Open system settings/)).toBeInViewport({ ratio: 1 });
  const backBottom = await getButton(page, 'Back').evaluate(
    (back) => back.getBoundingClientRect().bottom,
  );
  await expect
    .poll(() => page.getByRole('alert').evaluate((toast) => toast.getBoundingClientRect().top))
    .toBeGreaterThan(backBottom);
});

test('Reset local data leaves a working database', async ({ page }) => {
  await openApp(page, { scenario: 'corruptStorage' });

  await tapButton(page, 'Reset local data');
  await tapButton(page, 'Delete and start afresh');

  await expect(page.getByText('0/91 lessons')).toBeVisible();
});
