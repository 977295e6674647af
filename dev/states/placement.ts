import type { AppStates } from './appState';

const route = { name: 'Placement' } as const;

export const PLACEMENT_STATES: AppStates = {
  'placement-first-question': { route, expectedText: 'Question 1 of', isAudited: true },
  'placement-selected': { scenario: 'listsPlacement', route, steps: [/^B: /] },
  'placement-result': {
    scenario: 'listsPlacement',
    route,
    steps: [/^A: /, 'Next'],
    expectedText: 'Start Module',
    isAudited: true,
  },
  'placement-result-beginner': {
    scenario: 'beginnerPlacement',
    route,
    steps: ['I don’t know'],
    expectedText: 'Start at the beginning',
  },
  'placement-result-expert': {
    scenario: 'expertPlacement',
    route,
    steps: [/^C: /, 'Next'],
    expectedText: 'You know your Python',
  },
  'placement-home': { scenario: 'placedAtLists' },
  'placement-home-final-test': { scenario: 'perfectFinalTest' },
};
