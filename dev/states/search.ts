import type { AppState, AppStates } from './appState';

const route = { name: 'Search' } as const;

function createQueryState(query: string): AppState {
  return {
    route,
    steps: [
      (page) => page.getByRole('searchbox').fill(query),
      (page) => page.getByRole('heading', { name: /results|Nothing found/ }).waitFor(),
    ],
  };
}

export const SEARCH_STATES: AppStates = {
  'search-glossary': {
    route,
    steps: [/^Absolute value/],
    expectedText: 'Lesson:',
    isAudited: true,
  },
  'search-results': createQueryState('how do I reverse a string'),
  'search-alias': { ...createQueryState('array'), isAudited: true },
  'search-error-message': createQueryState("NameError: name 'total' is not defined"),
  'search-no-results': createQueryState('xylophone'),
};
