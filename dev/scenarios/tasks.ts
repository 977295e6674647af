import type { BlanksTask } from '@/src/content/taskTypes';

import { largestCodeFont } from './learner';
import type { Scenario } from './scenario';

const COUNTDOWN_TASK: BlanksTask = {
  id: 'first-program-show-a-greeting',
  lessonId: 'first-program',
  kind: 'blanks',
  goal: 'Count down to 1, and then start the race.',
  code: 'count = 2\nwhile count > 0:\n    print("Starting in", count, sep=____)\n____count -= 1\nprint("Go!")\n',
  solutionCode:
    'count = 2\nwhile count > 0:\n    print("Starting in", count, sep=" ")\n    count -= 1\nprint("Go!")\n',
  tokens: ['"  "', '    ', '# ', '" "'],
  answers: ['" "', '    '],
  expectedOutput: 'Starting in 2\nStarting in 1\nGo!\n',
  hint: 'The count must change inside the loop.',
  explanation: 'Four spaces put the subtraction inside the loop, so the count reaches 0.',
};

/** Gives the first task a gap in a long line, a gap for indentation and an infinite filling. */
export const countdownTask: Scenario = {
  overrideServices: ({ catalog }) => ({
    catalog: {
      ...catalog,
      getTask: (taskId) =>
        taskId === COUNTDOWN_TASK.id ? COUNTDOWN_TASK : catalog.getTask(taskId),
    },
  }),
};

export const countdownTaskInLargestFont: Scenario = { ...largestCodeFont, ...countdownTask };
