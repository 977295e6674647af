import { DAILY_TAB_ROUTE as route } from '../tabRoutes';
import type { AppState, AppStates } from './appState';

const ANSWERED: AppState = { route, steps: [/^A: /, 'Check answer'], expectedText: 'Your answer' };
const HISTORY: AppState = { scenario: 'activeStreak', route: { name: 'DailyHistory' } };

export const DAILY_STATES: AppStates = {
  'daily-first-use': { route },
  daily: { scenario: 'activeStreak', route },
  'daily-recap': { route, steps: ['New to you?'] },
  'daily-selected': { scenario: 'brokenStreak', route, steps: [/^B: /] },
  'daily-answered': { ...ANSWERED, scenario: 'activeStreak', isAudited: true },
  'daily-midnight': {
    scenario: 'tenYearStreak',
    route,
    steps: [/^B: /, (page) => page.clock.setSystemTime('2027-01-09T00:00')],
    expectedText: 'A new day has started',
    isAudited: true,
  },
  'daily-milestone': {
    ...ANSWERED,
    scenario: 'dayBeforeMilestone',
    expectedText: 'days in a row!',
    isAudited: true,
  },
  'daily-removed-question': { scenario: 'removedDailyQuestion', route },
  'daily-history-empty': { route: HISTORY.route },
  'daily-history': { ...HISTORY, isAudited: true },
  'daily-history-ten-years': { ...HISTORY, scenario: 'tenYearStreak' },
  'daily-history-answer': { ...HISTORY, steps: ['January: Incorrect'], isAudited: true },
  'daily-history-missed': { ...HISTORY, steps: ['January: Not answered'] },
};
