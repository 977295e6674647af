import type { Page } from '@playwright/test';

import type { AppState, AppStates, Step } from './appState';
import { MEMORY_PROGRAMS } from './tracePrograms';
import { goToLastStep, stepBack, stepForward } from '../playwright/trace';

/** Tall enough for the whole diagram of each of MEMORY_PROGRAMS. */
const MEMORY_VIEWPORT_HEIGHT = 1400;

const ALIASES = 'a = [1, 2]\nb = a\nb.append(3)\nprint(a)';
const FUNCTION_CALL = 'def add(items, n):\n    items.append(n)\nadd([1, 2], 3)';

async function extendViewport(page: Page): Promise<void> {
  const width = await page.evaluate(() => window.innerWidth);
  await page.setViewportSize({ width, height: MEMORY_VIEWPORT_HEIGHT });
}

function createState(code: string, ...steps: Step[]): AppState {
  return { route: { name: 'Trace', params: { code } }, steps };
}

export const TRACE_STATES: AppStates = {
  'trace-recording': { ...createState('import time\ntime.sleep(4)'), expectedText: 'Recording' },
  'trace-start': { ...createState(ALIASES), expectedText: 'Ready to start' },
  'trace-aliases': { ...createState(ALIASES, (page) => stepForward(page, 3)), isAudited: true },
  'trace-check': {
    route: {
      name: 'Trace',
      params: {
        code: FUNCTION_CALL,
        caseRun: {
          exerciseCase: { testCode: 'scores = [7]\nadd(scores, 9)' },
          shouldSkipTrialCalls: true,
        },
      },
    },
    steps: [extendViewport, (page) => stepForward(page, 3)],
  },
  'trace-finished': createState(ALIASES, goToLastStep),
  'trace-error': createState('total = sum([7, 9, 10])\nprint("Total: " + total)', goToLastStep),
  'trace-syntax-error': {
    ...createState('if 1 < 2\n    print("yes")'),
    expectedText: 'What went wrong',
  },
  'trace-step-limit': createState('n = 1\nwhile n != 10:\n    n += 2\n    print(n)', goToLastStep),
  'trace-timeout': createState('import time\ntime.sleep(60)', goToLastStep),
  'trace-code-20': {
    ...createState(FUNCTION_CALL, extendViewport, (page) => stepForward(page, 4)),
    scenario: 'largestCodeFont',
  },
  ...Object.fromEntries(
    MEMORY_PROGRAMS.map(({ name, code, stepsFromEnd = 0 }) => [
      `trace-memory-${name}`,
      createState(code.trim(), extendViewport, goToLastStep, (page) =>
        stepBack(page, stepsFromEnd),
      ),
    ]),
  ),
};
