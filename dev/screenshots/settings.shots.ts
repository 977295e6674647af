import type { Page } from '@playwright/test';

import { clickButton } from '../playwright/editor';
import { defineScreenshot } from './defineScreenshot';

const route = { name: 'Settings' } as const;

function clickButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await clickButton(page, name);
  };
}

defineScreenshot('settings', { route });
defineScreenshot('settings-reminder-on', { scenario: 'reminderOnAndroid14', route });
defineScreenshot('settings-permission-denied', {
  scenario: 'notificationsDenied',
  route,
  prepareScreen: (page) => page.getByRole('switch').click(),
});
defineScreenshot('settings-time-picker', { route, prepareScreen: clickButtons(/^Reminder time/) });
defineScreenshot('settings-reset-first', { route, prepareScreen: clickButtons('Reset progress') });
defineScreenshot('settings-reset-second', {
  route,
  async prepareScreen(page) {
    await clickButtons('Reset progress', 'Continue')(page);
    await page.getByRole('button', { name: 'Delete all progress', disabled: false }).waitFor();
  },
});
defineScreenshot('settings-about', { route: { name: 'About' } });
defineScreenshot('settings-license', {
  route: { name: 'About' },
  prepareScreen: clickButtons('Emscripten, MIT'),
});
defineScreenshot('storage-corrupt', { scenario: 'corruptStorage' });
defineScreenshot('storage-reset', {
  scenario: 'corruptStorage',
  prepareScreen: clickButtons('Reset local data'),
});
defineScreenshot('storage-full-disk', { scenario: 'fullDisk' });
defineScreenshot('storage-unreadable', { scenario: 'unreadableStorage' });
