import type { AppState, AppStates } from './appState';
import { submitPrediction, tapInTask, TASK_IDS } from '../playwright/tasks';
import type { ScenarioName } from '../scenarios/applyScenario';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
const { oneGap, twoGaps, prediction, faultyLine } = TASK_IDS;

/** Taps `controlNames` in the task's card, and waits until the card shows `expectedText`. */
function createState(
  taskId: string,
  controlNames: (string | RegExp)[],
  expectedText: string,
  scenario?: ScenarioName,
): AppState {
  return {
    route,
    scenario,
    steps: [
      (page) => tapInTask(page, taskId, controlNames),
      (page) => page.getByTestId(taskId).getByText(expectedText).waitFor(),
    ],
  };
}

export const TASK_STATES: AppStates = {
  'task-gaps-partly-filled': createState(twoGaps, ['Paris'], 'Show me'),
  'task-gaps-correct': createState(oneGap, ['print'], 'Correct'),
  'task-gaps-error': createState(oneGap, ['say'], 'Not yet'),
  'task-gaps-wrong-output': createState(twoGaps, [/^quote Milan/, /^quote Paris/], 'Not yet'),
  'task-gaps-wrong-spaces': createState(
    oneGap,
    [/^quote 2 spaces/, '4 spaces'],
    'Not yet',
    'countdownTask',
  ),
  'task-gaps-infinite-loop': createState(oneGap, [/^quote 1/, /^hash/], 'Not yet', 'countdownTask'),
  'task-gaps-code-20': createState(oneGap, [/^Gap 1/], 'Show me', 'countdownTaskInLargestFont'),
  'task-preparing': createState(oneGap, ['print'], 'Preparing Python', 'pythonStartHangs'),
  'task-start-failed': createState(oneGap, ['print'], 'Retry', 'pythonStartFails'),
  'task-bug-wrong-line': createState(faultyLine, [/^Line 3/], 'Not yet'),
  'task-bug-repairs': createState(faultyLine, [/^Line 2/], 'Yes'),
  'task-bug-wrong-repair': createState(faultyLine, [/^Line 2/, /: print quote/], 'Not yet'),
  'task-bug-found': createState(faultyLine, [/^Line 2/, /^.: print open parenthesis/], 'Found it'),
  'task-predict-solution': createState(prediction, ['Show me'], 'Try again'),
  'task-predict-incorrect': {
    route,
    steps: [(page) => submitPrediction(page, '"2 and 2 make 5"')],
  },
  'task-each-kind-answered': {
    route,
    steps: [
      (page) => tapInTask(page, oneGap, ['Show me']),
      (page) => submitPrediction(page, '4'),
      (page) => tapInTask(page, faultyLine, [/^Line 2/]),
      (page) => tapInTask(page, twoGaps, [/^quote Milan/, 'Paris']),
      (page) => page.getByTestId(twoGaps).getByText('Not yet').waitFor(),
    ],
    isAudited: true,
  },
};
