import type { AppState, AppStates, Step } from './appState';
import { getEditor, pasteCode } from '../playwright/editor';
import { mountWholeLesson } from '../playwright/lesson';
import { scrollToTop } from '../playwright/viewport';

function createState(exerciseId: string, ...steps: Step[]): AppState {
  return { route: { name: 'Exercise', params: { exerciseId } }, steps };
}

/** Grades `code`, or the starter code without it. */
function createResultState(exerciseId: string, code?: string): AppState {
  const editSteps: Step[] = code ? [(page) => pasteCode(getEditor(page), code)] : [];
  const state = createState(exerciseId, 'Type it', ...editSteps, 'Check my code');
  return { ...state, expectedText: /Step through this check|What went wrong|All checks passed/ };
}

function createChallengeState(exerciseId: string, code: string, ...steps: Step[]): AppState {
  return createState(exerciseId, (page) => pasteCode(getEditor(page), code), ...steps);
}

const DRY_SPELL_CODE = `def find_longest_dry(rain):
    best = run = 0
    for mm in rain:
        if mm == 0:
            run += 1
        else:
            best = max(best, run)
            run = 0
    return best`;

const PENTAGON_CODE = `from turtle import *

for side in range(5):
    forward(150)
    right(72)`;

export const EXERCISE_STATES: AppStates = {
  'exercise-card': {
    route: { name: 'Lesson', params: { lessonId: 'first-program' } },
    steps: [
      mountWholeLesson,
      (page) => page.getByText('Exercise · about').scrollIntoViewIfNeeded(),
    ],
  },
  'exercise-first-use': createState('start-the-race'),
  'exercise-line-ordering': {
    ...createState('tap-a-travel-card'),
    steps: [
      /^Add balance = /,
      /^Add if balance >=/,
      /^Add balance -=/,
      'Indent',
      (page) => scrollToTop(page.getByRole('radiogroup')),
    ],
    expectedText: 'Outdent',
    isAudited: true,
  },
  'exercise-line-feedback': {
    ...createState('tap-a-travel-card', /^Add if balance >=/, 'Check my code'),
    expectedText: 'more lines',
  },
  'exercise-code-20': {
    ...createState('rank-the-hotels', 'Arrange lines', /^Add /),
    scenario: 'largestCodeFont',
  },
  'exercise-typing': {
    ...createState('borrow-a-tool', 'Type it', (page) => getEditor(page).focus()),
    scenario: 'keyboardOpen',
  },
  'exercise-typing-task': {
    ...createState('longest-dry-spell', (page) => getEditor(page).focus(), /^Task$/),
    scenario: 'keyboardOpen',
  },
  'exercise-start-over': {
    ...createState('tap-a-travel-card'),
    steps: ['Type it', (page) => pasteCode(getEditor(page), 'pass'), 'Start over'],
    expectedText: 'Start over?',
    isAudited: true,
  },
  'exercise-hints': {
    ...createState('rank-the-hotels', 'Hints', 'Next hint', 'Show solution'),
    expectedText: 'One way to solve it',
    isAudited: true,
  },
  'exercise-failed-input': { ...createResultState('tap-a-travel-card'), isAudited: true },
  'exercise-failed-files': createResultState('compare-two-couriers'),
  'exercise-failed-long-values': createResultState('rank-the-hotels'),
  'exercise-error': createResultState('start-the-race', 'Print("Ready")'),
  'exercise-solved': createResultState('start-the-race', 'print("Ready\\nSteady\\nGo!")'),
  'exercise-challenge-first-use': createState('longest-dry-spell'),
  'exercise-challenge-uncalled': {
    ...createChallengeState('longest-dry-spell', DRY_SPELL_CODE, /^Run$/),
    expectedText: 'Nothing was printed',
  },
  'exercise-challenge-failed': {
    ...createChallengeState('longest-dry-spell', DRY_SPELL_CODE, 'Check my code'),
    expectedText: 'Step through this check',
  },
  'exercise-challenge-comparison': {
    ...createChallengeState(
      'longest-dry-spell',
      DRY_SPELL_CODE.replace('return best', 'return max(best, run)'),
      'Check my code',
      'Compare with ours',
    ),
    expectedText: 'Your solution',
    isAudited: true,
  },
  'exercise-drawing-first-use': createState('five-pointed-star'),
  'exercise-drawing-failed': {
    ...createChallengeState('five-pointed-star', PENTAGON_CODE, 'Check my code'),
    expectedText: 'Step through this check',
  },
};
