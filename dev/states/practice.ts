import type { AppState, AppStates, Step } from './appState';
import { scrollToTop } from '../playwright/viewport';

const HUB: AppState = { scenario: 'practisedLearner', route: { name: 'Practice' } };
const REVIEW_ROUTE = { name: 'PracticeRound', params: { type: 'review' } } as const;
const REVIEW: AppState = { scenario: 'twoMistakes', route: REVIEW_ROUTE };
const TASK: AppState = { scenario: 'missedTask', route: REVIEW_ROUTE };
const SHORT_ROUND: AppState = {
  route: {
    name: 'PracticeRound',
    params: { type: 'lessons', lessonIds: ['while-loops'], itemCount: 2 },
  },
};

const ANSWER_STEP = /^(A: |Show me$)/;
const SUMMARY_STEPS = [ANSWER_STEP, /^Next$/, ANSWER_STEP, 'See summary'];

function scrollToText(text: string): Step {
  return (page) => scrollToTop(page.getByText(text, { exact: true }).filter({ visible: true }));
}

export const PRACTICE_STATES: AppStates = {
  practice: { ...HUB, isAudited: true },
  'practice-first-use': { route: HUB.route },
  'practice-nothing-due': { ...HUB, scenario: 'mistakeDueTomorrow' },
  'practice-modules': { ...HUB, steps: [scrollToText('By module')] },
  'practice-topics': {
    ...HUB,
    steps: [
      /^Choose topics/,
      'Lessons of Getting started',
      (page) => page.getByRole('checkbox', { name: /^Your first program/ }).tap(),
    ],
    expectedText: 'Practise 1 lesson',
    isAudited: true,
  },
  'practice-round-empty': { route: REVIEW_ROUTE },
  'practice-question': REVIEW,
  'practice-feedback': { ...REVIEW, steps: [/^A: /], expectedText: 'Your answer', isAudited: true },
  'practice-task': TASK,
  'practice-task-keyboard': {
    ...TASK,
    scenario: 'missedTaskWithKeyboard',
    steps: [(page) => page.getByRole('textbox').fill('2 + 2 = 4')],
  },
  'practice-summary': {
    ...SHORT_ROUND,
    steps: SUMMARY_STEPS,
    expectedText: 'You got',
    isAudited: true,
  },
  'practice-summary-ten-items': {
    route: {
      name: 'PracticeRound',
      params: { type: 'lessons', lessonIds: ['while-loops', 'slicing'], itemCount: 10 },
    },
    steps: [...Array.from({ length: 8 }, () => [ANSWER_STEP, /^Next$/]).flat(), ...SUMMARY_STEPS],
    expectedText: 'You got',
  },
  'practice-review-summary': { ...REVIEW, steps: SUMMARY_STEPS, expectedText: 'You got' },
  'practice-summary-code-20': {
    ...REVIEW,
    scenario: 'twoMistakesInLargestFont',
    steps: [
      ...SUMMARY_STEPS,
      (page) =>
        page
          .getByText(/^print/)
          .last()
          .scrollIntoViewIfNeeded(),
    ],
  },
  'practice-explanation': {
    ...TASK,
    steps: ['Show me', 'See summary', /print\?$/],
    expectedText: 'Python prints',
    isAudited: true,
  },
  progress: { ...HUB, route: { name: 'Progress' }, expectedText: 'of study', isAudited: true },
  'progress-first-use': { route: { name: 'Progress' }, expectedText: 'of study' },
};
