import { defineScreenshot } from './defineScreenshot';
import { clickControls } from '../playwright/controls';

const route = { name: 'Settings' } as const;

defineScreenshot('settings', { route });
defineScreenshot('settings-reminder-on', { scenario: 'reminderOnAndroid14', route });
defineScreenshot('settings-permission-denied', {
  scenario: 'notificationsDenied',
  route,
  prepareScreen: (page) => page.getByRole('switch').click(),
});
defineScreenshot('settings-time-picker', { route, prepareScreen: clickControls(/^Reminder time/) });
defineScreenshot('settings-reset-first', { route, prepareScreen: clickControls('Reset progress') });
defineScreenshot('settings-reset-second', {
  route,
  async prepareScreen(page) {
    await clickControls('Reset progress', 'Continue')(page);
    await page.getByRole('button', { name: 'Delete all progress', disabled: false }).waitFor();
  },
});
defineScreenshot('settings-about', { route: { name: 'About' } });
defineScreenshot('settings-license', {
  route: { name: 'About' },
  prepareScreen: clickControls('Emscripten, MIT'),
});
defineScreenshot('storage-corrupt', { scenario: 'corruptStorage' });
defineScreenshot('storage-reset', {
  scenario: 'corruptStorage',
  prepareScreen: clickControls('Reset local data'),
});
defineScreenshot('storage-full-disk', { scenario: 'fullDisk' });
defineScreenshot('storage-unreadable', { scenario: 'unreadableStorage' });
