import type { Page } from '@playwright/test';

import { defineScreenshot } from './defineScreenshot';
import { tapButton, tapControls } from '../playwright/controls';

for (const tabName of ['Tests', 'Daily']) {
  const name = `${tabName.toLowerCase()}-history`;
  const prepareScreen = async (page: Page): Promise<void> => {
    await page.getByRole('tab', { name: tabName }).tap();
    await tapButton(page, 'History');
  };
  defineScreenshot(`${name}-loading`, {
    scenario: 'statementsHang',
    prepareScreen,
    isLoadingState: true,
  });
  defineScreenshot(`${name}-load-failed`, { scenario: 'statementsFail', prepareScreen });
}

defineScreenshot('lesson-save-failed', {
  scenario: 'statementsFail',
  prepareScreen: tapControls('Continue:', 'Mark complete'),
});
defineScreenshot('daily-save-failed', {
  scenario: 'statementsFail',
  prepareScreen: tapControls('Daily question', /^A: /, 'Check answer'),
});
defineScreenshot('unexpected-error', { scenario: 'renderFails' });
