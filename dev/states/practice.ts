import type { AppState, AppStates } from './appState';

const route = { name: 'Practice' } as const;
const ROUND: AppState = { scenario: 'twelveMistakes', route };

export const PRACTICE_STATES: AppStates = {
  'practice-home-card': {
    scenario: 'learner',
    steps: [
      (page) =>
        page
          .getByText('Practise your mistakes')
          .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    ],
  },
  'practice-empty': { route },
  'practice-nothing-due': { scenario: 'mistakeDueTomorrow', route },
  'practice-question': ROUND,
  'practice-feedback': { ...ROUND, steps: [/^A: /], expectedText: 'Your answer', isAudited: true },
  'practice-summary': {
    scenario: 'twoMistakes',
    route,
    steps: [/^A: /, /^Next$/, /^A: /, 'See summary'],
    expectedText: 'of 2 correct',
    isAudited: true,
  },
};
