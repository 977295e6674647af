import type { AppState, AppStates, Step } from './appState';

const ROUTE = { name: 'Challenges' } as const;
const CHALLENGES: AppState = { scenario: 'challengeInProgress', route: ROUTE };

function createSearchSteps(text: string): Step[] {
  return ['Search challenges', (page) => page.getByRole('searchbox').fill(text)];
}

export const CHALLENGE_STATES: AppStates = {
  challenges: { ...CHALLENGES, expectedText: 'Next for you', isAudited: true },
  'challenges-first-use': { steps: [/^Challenges,/], expectedText: 'Coming up' },
  'challenges-all-solved': { scenario: 'allChallengesSolved', route: ROUTE },
  'challenges-caught-up': { scenario: 'firstChallengeSolved', route: ROUTE },
  'challenges-modules': { ...CHALLENGES, steps: ['By module'] },
  'challenges-of-module': { ...CHALLENGES, steps: ['By module', /^Loops,/] },
  'challenges-drawing': { ...CHALLENGES, steps: [/^Drawing$/] },
  'challenges-search': {
    route: ROUTE,
    steps: createSearchSteps('primes'),
    expectedText: /^\d results?$/,
    isAudited: true,
  },
  'challenges-search-empty': {
    route: ROUTE,
    steps: createSearchSteps('xylophone'),
    expectedText: 'Nothing found',
  },
};
