import { tapControls } from '../playwright/controls';
import { TESTS_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const FIRST_TEST = { name: 'TestAttempt', params: { testId: 'first-steps' } } as const;
const THIRD_TEST = { name: 'TestAttempt', params: { testId: 'conditions-and-loops' } } as const;
const REVIEW = { name: 'TestResult', params: { attemptId: 'attempt-0' } } as const;
const HISTORY = { name: 'TestHistory' } as const;

defineScreenshot('tests-first-use', { route: TESTS_TAB_ROUTE });
defineScreenshot('tests-list', { scenario: 'learner', route: TESTS_TAB_ROUTE });
defineScreenshot('tests-attempt', { scenario: 'learner', route: THIRD_TEST });
defineScreenshot('tests-attempt-more-below', {
  scenario: 'longQuestion',
  route: { name: 'TestAttempt', params: { testId: 'classes-and-objects' } },
});
defineScreenshot('tests-attempt-open-failed', { scenario: 'insertsFail', route: FIRST_TEST });
defineScreenshot('tests-attempt-grid', {
  scenario: 'learner',
  route: THIRD_TEST,
  prepareScreen: tapControls('show all questions'),
});
defineScreenshot('tests-attempt-leave', {
  scenario: 'learner',
  route: THIRD_TEST,
  prepareScreen: tapControls('Close'),
});
defineScreenshot('tests-attempt-skipped', { scenario: 'skippedQuestions', route: FIRST_TEST });
defineScreenshot('tests-attempt-all-answered', {
  scenario: 'passingAnswers',
  route: FIRST_TEST,
  prepareScreen: tapControls(/^Back$/),
});
defineScreenshot('tests-result-passed', {
  scenario: 'passingAnswers',
  route: FIRST_TEST,
  prepareScreen: tapControls('Submit', 'All 20'),
});
defineScreenshot('tests-result-failed', {
  scenario: 'failingAnswers',
  route: FIRST_TEST,
  prepareScreen: tapControls('Submit'),
});
defineScreenshot('tests-result-from-course', {
  scenario: 'moduleTestAnswered',
  async prepareScreen(page) {
    await tapControls('Continue:', 'Mark complete', 'Resume Test 1', 'Submit')(page);
    await page.getByText('Back to the course').waitFor();
  },
});
defineScreenshot('tests-result-lessons-to-reread', {
  scenario: 'lowScore',
  route: REVIEW,
  prepareScreen: (page) => page.getByRole('button', { name: 'Show all' }).scrollIntoViewIfNeeded(),
});
defineScreenshot('tests-retake-dialog', {
  scenario: 'unfinishedRetake',
  route: REVIEW,
  prepareScreen: tapControls('Retake'),
});
defineScreenshot('tests-review-perfect', { scenario: 'perfectAttempt', route: REVIEW });
defineScreenshot('tests-review-removed-question', { scenario: 'removedQuestion', route: REVIEW });
defineScreenshot('tests-history-empty', { route: HISTORY });
defineScreenshot('tests-history', {
  scenario: 'learner',
  route: HISTORY,
  prepareScreen: tapControls('Test 2'),
});
defineScreenshot('tests-history-one-attempt', { scenario: 'oneAttempt', route: HISTORY });
defineScreenshot('tests-history-two-attempts', {
  scenario: 'learner',
  route: HISTORY,
  prepareScreen: tapControls('Test 1'),
});
defineScreenshot('tests-history-200-attempts', {
  scenario: 'longTestHistory',
  route: HISTORY,
  prepareScreen: tapControls('Test 6'),
});
defineScreenshot('tests-history-delete', {
  scenario: 'learner',
  route: HISTORY,
  prepareScreen: tapControls('Delete attempt'),
});
defineScreenshot('tests-review-answer', {
  scenario: 'oneAttempt',
  route: REVIEW,
  prepareScreen: (page) =>
    page.getByRole('button', { name: 'Copy' }).first().scrollIntoViewIfNeeded(),
});
defineScreenshot('tests-offer-modules', {
  scenario: 'learner',
  route: { name: 'Modules' },
  async prepareScreen(page) {
    await page.getByRole('button', { name: 'Loops, Module 6' }).tap();
    await page.getByRole('button', { name: 'Resume Test 3' }).scrollIntoViewIfNeeded();
  },
});
