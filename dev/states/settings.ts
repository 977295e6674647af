import type { AppStates } from './appState';

const route = { name: 'Settings' } as const;

export const SETTINGS_STATES: AppStates = {
  settings: { route },
  'settings-reminder-on': { scenario: 'reminderOnAndroid14', route, isAudited: true },
  'settings-permission-denied': {
    scenario: 'notificationsDenied',
    route,
    steps: [(page) => page.getByRole('switch').tap()],
  },
  'settings-time-picker': { route, steps: [/^Reminder time/], isAudited: true },
  'settings-reset-first': { route, steps: ['Reset progress'], expectedText: 'Reset progress?' },
  'settings-reset-second': {
    route,
    steps: [
      'Reset progress',
      'Continue',
      (page) => page.getByRole('button', { name: 'Delete all', disabled: false }).waitFor(),
    ],
    isAudited: true,
  },
  'settings-about': { route: { name: 'About' }, isAudited: true },
  'settings-license': { route: { name: 'About' }, steps: ['Emscripten, MIT'], isAudited: true },
};
