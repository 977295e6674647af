import type { AppState, AppStates, Step } from './appState';
import { getEditor, pasteCode } from '../playwright/editor';

function createState(exerciseId: string, ...steps: Step[]): AppState {
  return { route: { name: 'Exercise', params: { exerciseId } }, steps };
}

/** Grades `code`, or the starter code without it. */
function createResultState(exerciseId: string, code?: string): AppState {
  const editSteps: Step[] = code ? [(page) => pasteCode(getEditor(page), code)] : [];
  const state = createState(exerciseId, 'Type it', ...editSteps, 'Check my code');
  return { ...state, expectedText: /Not yet|All checks passed/ };
}

export const EXERCISE_STATES: AppStates = {
  'exercise-card': {
    route: { name: 'Lesson', params: { lessonId: 'first-program' } },
    steps: [(page) => page.getByText('Exercise · about').scrollIntoViewIfNeeded()],
  },
  'exercise-first-use': createState('start-the-race'),
  'exercise-line-ordering': {
    ...createState('tap-a-travel-card'),
    steps: [/^Add balance = /, /^Add if balance >=/, /^Add balance -=/, /^Line 3/],
    expectedText: 'Move up',
    isAudited: true,
  },
  'exercise-code-20': {
    ...createState('rank-the-hotels', 'Arrange lines', /^Add /),
    scenario: 'largestCodeFont',
  },
  'exercise-typing': {
    ...createState('borrow-a-tool', 'Type it', (page) => getEditor(page).focus()),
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
};
