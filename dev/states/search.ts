import type { AppState, AppStates } from './appState';
import { waitUntilInViewport } from '../playwright/viewport';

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
  'search-rows': { ...createQueryState('get'), isAudited: true },
  'search-sheets': createQueryState('list methods'),
  'search-guide-and-challenge': createQueryState('binary search'),
  'search-alias': createQueryState('array'),
  'search-error-message': createQueryState("NameError: name 'total' is not defined"),
  'search-no-results': createQueryState('xylophone'),
  'search-marked-passage': {
    route: { name: 'Lesson', params: { lessonId: 'slicing', blockIndex: 3, isLookup: true } },
  },
  'search-marked-step': {
    route: {
      name: 'ProjectDetail',
      params: { projectId: 'word-counter', section: 'guidance', blockIndex: 1 },
    },
    steps: [(page) => waitUntilInViewport(page.getByTestId('target-outline'))],
  },
  'search-marked-module': { route: { name: 'Modules', params: { moduleId: 'advanced-python' } } },
};
