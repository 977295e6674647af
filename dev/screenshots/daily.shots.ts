import { answerDailyQuestion } from '../playwright/answerDailyQuestion';
import { tapControls } from '../playwright/controls';
import { DAILY_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const HISTORY_ROUTE = { name: 'DailyHistory' } as const;

defineScreenshot('daily-first-use', { route: DAILY_TAB_ROUTE });
defineScreenshot('daily', { scenario: 'activeStreak', route: DAILY_TAB_ROUTE });
defineScreenshot('daily-selected', {
  scenario: 'brokenStreak',
  route: DAILY_TAB_ROUTE,
  prepareScreen: (page) => page.getByRole('radio').nth(1).tap(),
});
defineScreenshot('daily-answered', {
  scenario: 'activeStreak',
  route: DAILY_TAB_ROUTE,
  prepareScreen: answerDailyQuestion,
});
defineScreenshot('daily-midnight', {
  scenario: 'tenYearStreak',
  route: DAILY_TAB_ROUTE,
  async prepareScreen(page) {
    await page.getByRole('radio').nth(1).tap();
    await page.clock.setSystemTime('2027-01-09T00:00Z');
    await page.getByText('A new day has started').waitFor();
  },
});
defineScreenshot('daily-milestone', {
  scenario: 'dayBeforeMilestone',
  route: DAILY_TAB_ROUTE,
  prepareScreen: answerDailyQuestion,
});
defineScreenshot('daily-removed-question', {
  scenario: 'removedDailyQuestion',
  route: DAILY_TAB_ROUTE,
});
defineScreenshot('daily-history-empty', { route: HISTORY_ROUTE });
defineScreenshot('daily-history', {
  scenario: 'activeStreak',
  route: DAILY_TAB_ROUTE,
  async prepareScreen(page) {
    await answerDailyQuestion(page, 1);
    await page.getByRole('button', { name: 'History' }).tap();
    await page.getByText('January 2027').waitFor();
  },
});
defineScreenshot('daily-history-ten-years', { scenario: 'tenYearStreak', route: HISTORY_ROUTE });
defineScreenshot('daily-history-answer', {
  scenario: 'activeStreak',
  route: HISTORY_ROUTE,
  prepareScreen: tapControls('January: Incorrect'),
});
defineScreenshot('daily-history-missed', {
  scenario: 'activeStreak',
  route: HISTORY_ROUTE,
  prepareScreen: tapControls('January: Not answered'),
});
