import { defineScreenshot } from './defineScreenshot';
import { submitPrediction, tapInTask, TASK_IDS } from '../playwright/tasks';
import type { PreviewOptions } from '../previewUrl';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
const { oneGap, twoGaps, prediction, faultyLine } = TASK_IDS;

interface TaskState extends PreviewOptions {
  taskId: string;
  controlNames: (string | RegExp)[];
  expectedText: string;
}

const TASK_STATES: Record<string, TaskState> = {
  'gaps-partly-filled': { taskId: twoGaps, controlNames: ['Paris'], expectedText: 'Show me' },
  'gaps-correct': { taskId: oneGap, controlNames: ['print'], expectedText: 'Correct' },
  'gaps-error': { taskId: oneGap, controlNames: ['say'], expectedText: 'Not yet' },
  'gaps-wrong-output': {
    taskId: twoGaps,
    controlNames: [/^quote Milan/, /^quote Paris/],
    expectedText: 'Not yet',
  },
  'gaps-wrong-spaces': {
    scenario: 'countdownTask',
    taskId: oneGap,
    controlNames: [/^quote 2 spaces/, '4 spaces'],
    expectedText: 'Not yet',
  },
  'gaps-infinite-loop': {
    scenario: 'countdownTask',
    taskId: oneGap,
    controlNames: [/^quote 1 space/, /^hash/],
    expectedText: 'Not yet',
  },
  'gaps-code-20': {
    scenario: 'countdownTaskInLargestFont',
    taskId: oneGap,
    controlNames: [/^Gap 1/],
    expectedText: 'Show me',
  },
  preparing: {
    scenario: 'pythonStartHangs',
    taskId: oneGap,
    controlNames: ['print'],
    expectedText: 'Preparing Python',
  },
  'start-failed': {
    scenario: 'pythonStartFails',
    taskId: oneGap,
    controlNames: ['print'],
    expectedText: 'Retry',
  },
  'bug-wrong-line': { taskId: faultyLine, controlNames: [/^Line 3/], expectedText: 'Not yet' },
  'bug-repairs': { taskId: faultyLine, controlNames: [/^Line 2/], expectedText: 'Yes' },
  'bug-wrong-repair': {
    taskId: faultyLine,
    controlNames: [/^Line 2/, /: print quote/],
    expectedText: 'Not yet',
  },
  'bug-found': {
    taskId: faultyLine,
    controlNames: [/^Line 2/, /^.: print open parenthesis/],
    expectedText: 'Found it',
  },
  'predict-solution': { taskId: prediction, controlNames: ['Show me'], expectedText: 'Try again' },
};

for (const [name, state] of Object.entries(TASK_STATES)) {
  defineScreenshot(`task-${name}`, {
    route,
    scenario: state.scenario,
    async prepareScreen(page) {
      const card = await tapInTask(page, state.taskId, state.controlNames);
      await card.getByText(state.expectedText).waitFor();
    },
  });
}

defineScreenshot('task-predict-incorrect', {
  route,
  prepareScreen: (page) => submitPrediction(page, '"2 and 2 make 5"'),
});
