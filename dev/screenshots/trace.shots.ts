import type { Page } from '@playwright/test';

import { defineScreenshot } from './defineScreenshot';
import { MEMORY_PROGRAMS } from './tracePrograms';
import { goToLastStep, stepBack, stepForward } from '../playwright/trace';

/** Tall enough for the whole diagram of each of MEMORY_PROGRAMS. */
const MEMORY_VIEWPORT_HEIGHT = 1400;

const ALIASES = 'a = [1, 2]\nb = a\nb.append(3)\nprint(a)';

async function extendViewport(page: Page): Promise<void> {
  const width = await page.evaluate(() => window.innerWidth);
  await page.setViewportSize({ width, height: MEMORY_VIEWPORT_HEIGHT });
}

function defineTraceScreenshot(
  name: string,
  code: string,
  prepareScreen: (page: Page) => Promise<void>,
): void {
  defineScreenshot(`trace-${name}`, { route: { name: 'Trace', params: { code } }, prepareScreen });
}

defineTraceScreenshot('recording', 'import time\ntime.sleep(4)', (page) =>
  page.getByText('Recording your program…').waitFor(),
);
defineTraceScreenshot('start', ALIASES, (page) => page.getByText('Ready to start').waitFor());
defineTraceScreenshot('aliases', ALIASES, (page) => stepForward(page, 3));
defineTraceScreenshot('finished', ALIASES, goToLastStep);
defineTraceScreenshot('error', 'total = sum([7, 9, 10])\nprint("Total: " + total)', goToLastStep);
defineTraceScreenshot('syntax-error', 'if 1 < 2\n    print("yes")', (page) =>
  page.getByText('What went wrong').waitFor(),
);
defineTraceScreenshot(
  'step-limit',
  'n = 1\nwhile n != 10:\n    n += 2\n    print(n)',
  goToLastStep,
);
defineTraceScreenshot('timeout', 'import time\ntime.sleep(60)', goToLastStep);
defineScreenshot('trace-largest-code', {
  scenario: 'largestCodeFont',
  route: {
    name: 'Trace',
    params: { code: 'def add(items, n):\n    items.append(n)\nadd([1, 2], 3)' },
  },
  async prepareScreen(page) {
    await extendViewport(page);
    await stepForward(page, 4);
  },
});

for (const { name, code, stepsFromEnd = 0 } of MEMORY_PROGRAMS) {
  defineTraceScreenshot(`memory-${name}`, code.trim(), async (page) => {
    await extendViewport(page);
    await goToLastStep(page);
    await stepBack(page, stepsFromEnd);
  });
}
