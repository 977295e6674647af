import { defineScreenshot } from './defineScreenshot';
import { tapControls } from '../playwright/controls';

const route = { name: 'Settings' } as const;

defineScreenshot('settings', { route });
defineScreenshot('settings-reminder-on', { scenario: 'reminderOnAndroid14', route });
defineScreenshot('settings-permission-denied', {
  scenario: 'notificationsDenied',
  route,
  prepareScreen: (page) => page.getByRole('switch').tap(),
});
defineScreenshot('settings-time-picker', { route, prepareScreen: tapControls(/^Reminder time/) });
defineScreenshot('settings-reset-first', { route, prepareScreen: tapControls('Reset progress') });
defineScreenshot('settings-reset-second', {
  route,
  async prepareScreen(page) {
    await tapControls('Reset progress', 'Continue')(page);
    await page.getByRole('button', { name: 'Delete all progress', disabled: false }).waitFor();
  },
});
defineScreenshot('settings-about', { route: { name: 'About' } });
defineScreenshot('settings-license', {
  route: { name: 'About' },
  prepareScreen: tapControls('Emscripten, MIT'),
});
defineScreenshot('storage-corrupt', { scenario: 'corruptStorage' });
defineScreenshot('storage-reset', {
  scenario: 'corruptStorage',
  prepareScreen: tapControls('Reset local data'),
});
defineScreenshot('storage-full-disk', { scenario: 'fullDisk' });
defineScreenshot('storage-unreadable', { scenario: 'unreadableStorage' });
