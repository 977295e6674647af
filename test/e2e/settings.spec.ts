import type { Locator } from '@playwright/test';

import { clickButton } from '@/dev/playwright/controls';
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

test('acceptance check 8: reminder permission', async ({ page }) => {
  await openApp(page, { scenario: 'notificationsDenied', route });
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  const getScheduledReminder = () =>
    page.evaluate('previewServices.reminderScheduler.scheduledReminder');

  await reminderSwitch.click();
  await expect(page.getByRole('alert')).toHaveText('Allow notifications in system settings');
  await expect(reminderSwitch).not.toBeChecked();

  await clickButton(page, /^Open system settings/);
  await reminderSwitch.click();
  await expect
    .poll(getScheduledReminder)
    .toEqual({ time: '19:00', body: 'Keep your streak going' });
  await expect(reminderSwitch).toBeChecked();

  await clickButton(page, 'Reminder time, 19:00');
  await page.getByRole('textbox', { name: 'Time' }).fill('20:00');
  await clickButton(page, 'Save');
  await expect.poll(getScheduledReminder).toMatchObject({ time: '20:00' });
});

test('acceptance check 11: theme', async ({ page }) => {
  await openApp(page, { route });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(await getBackgroundColor(page.getByText('"Hello, world!"'))).toBe('rgb(17, 17, 20)');

  await page.reload();
  for (const name of ['Playground', 'Projects', 'Daily', 'Tests', 'Learn']) {
    await page.getByRole('tab', { name }).click();
    expect(await getBackgroundColor(page.getByRole('main').getByRole('heading').first())).toBe(
      'rgb(9, 9, 11)',
    );
  }
  await clickButton(page, /^Start Module 1/);
  const lessonCode = page
    .getByText(/^print\(".*"\)$/)
    .filter({ visible: true })
    .first();
  expect(await getBackgroundColor(lessonCode)).toBe('rgb(17, 17, 20)');
});

test('acceptance check 12: reset', async ({ page }) => {
  await openApp(page, { scenario: 'learner', route });
  await page.getByRole('radio', { name: 'Dark' }).click();

  await clickButton(page, 'Reset progress');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Delete all progress');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await clickButton(page, 'Back');
  await clickButton(page, /^0\/91 lessons/);
  await expect(page.getByRole('button', { name: 'Getting started' })).toContainText('0/5');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Tests' }).click();
  await clickButton(page, 'History');
  await expect(page.getByText('No tests taken yet')).toBeVisible();
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Daily' }).click();
  await clickButton(page, 'History');
  await expect(page.getByText("Answer today's question to start")).toBeVisible();
});

test('Reset local data leaves a working database', async ({ page }) => {
  await openApp(page, { scenario: 'corruptStorage' });

  await clickButton(page, 'Reset local data');
  await clickButton(page, 'Delete and start afresh');

  await expect(page.getByText('0/91 lessons')).toBeVisible();
});
