import { scrollToTop, waitUntilInViewport } from '../playwright/viewport';
import { TESTS_TAB_ROUTE } from '../tabRoutes';
import type { AppState, AppStates } from './appState';

const FIRST_TEST = { name: 'TestAttempt', params: { testId: 'first-steps' } } as const;
const REVIEW = { name: 'TestResult', params: { attemptId: 'attempt-0' } } as const;
const ATTEMPT: AppState = {
  scenario: 'learner',
  route: { name: 'TestAttempt', params: { testId: 'conditions-and-loops' } },
};
const PASSING_ATTEMPT: AppState = { scenario: 'passingAnswers', route: FIRST_TEST };
const HISTORY: AppState = { scenario: 'learner', route: { name: 'TestHistory' } };

export const TEST_STATES: AppStates = {
  'tests-first-use': { route: TESTS_TAB_ROUTE },
  'tests-list': { scenario: 'learner', route: TESTS_TAB_ROUTE, isAudited: true },
  'tests-list-end': {
    route: TESTS_TAB_ROUTE,
    steps: [
      (page) =>
        page
          .getByRole('button', { name: /Test \d/ })
          .last()
          .scrollIntoViewIfNeeded(),
      (page) => page.getByRole('button', { name: 'Start Test 10' }).scrollIntoViewIfNeeded(),
    ],
  },
  'tests-attempt': { ...ATTEMPT, isAudited: true },
  'tests-attempt-code-20': { ...ATTEMPT, scenario: 'largestCodeFont' },
  'tests-attempt-more-below': {
    scenario: 'longQuestion',
    route: { name: 'TestAttempt', params: { testId: 'classes-and-objects' } },
  },
  'tests-attempt-open-failed': { scenario: 'insertsFail', route: FIRST_TEST },
  'tests-attempt-grid': { ...ATTEMPT, steps: ['show all questions'], isAudited: true },
  'tests-attempt-leave': {
    ...ATTEMPT,
    steps: ['Close'],
    expectedText: 'Discard attempt?',
    isAudited: true,
  },
  'tests-attempt-skipped': { scenario: 'skippedQuestions', route: FIRST_TEST },
  'tests-attempt-all-answered': { ...PASSING_ATTEMPT, steps: [/^Back$/] },
  'tests-result-passed': { ...PASSING_ATTEMPT, steps: ['Submit', 'All 20'] },
  'tests-result-failed': {
    scenario: 'failingAnswers',
    route: FIRST_TEST,
    steps: ['Submit'],
    expectedText: 'Lessons to read',
    isAudited: true,
  },
  'tests-result-from-course': {
    scenario: 'moduleTestAnswered',
    steps: ['Continue:', 'Mark complete', 'Resume Test 1', 'Submit'],
    expectedText: 'Back to the course',
  },
  'tests-result-lessons-to-read': {
    scenario: 'lowScore',
    route: REVIEW,
    steps: [(page) => page.getByRole('button', { name: 'Show all' }).scrollIntoViewIfNeeded()],
  },
  'tests-retake-dialog': {
    scenario: 'unfinishedRetake',
    route: REVIEW,
    steps: ['Retake'],
    expectedText: 'Resume your attempt?',
    isAudited: true,
  },
  'tests-review-perfect': { scenario: 'perfectAttempt', route: REVIEW },
  'tests-review-removed-question': { scenario: 'removedQuestion', route: REVIEW },
  'tests-review-answer': {
    scenario: 'oneAttempt',
    route: REVIEW,
    steps: [(page) => scrollToTop(page.getByText('Question 1', { exact: true }))],
  },
  'tests-history-empty': { route: HISTORY.route },
  'tests-history': { ...HISTORY, steps: ['Test 2'], isAudited: true },
  'tests-history-one-attempt': { ...HISTORY, scenario: 'oneAttempt' },
  'tests-history-two-attempts': { ...HISTORY, steps: ['Test 1'] },
  'tests-history-200-attempts': {
    ...HISTORY,
    scenario: 'longTestHistory',
    steps: ['Test 2'],
    expectedText: /^Best .* 200\sattempts$/,
  },
  'tests-history-delete': {
    ...HISTORY,
    steps: ['Delete attempt'],
    expectedText: 'Delete this attempt?',
    isAudited: true,
  },
  'tests-offer-modules': {
    scenario: 'learner',
    route: { name: 'Modules', params: { moduleId: 'loops' } },
    steps: [
      (page) => waitUntilInViewport(page.getByRole('button', { name: /^while loops/ })),
      (page) => page.getByRole('button', { name: 'Resume Test 3' }).scrollIntoViewIfNeeded(),
    ],
  },
};
