import type { Page } from '@playwright/test';

import { defineScreenshot } from './defineScreenshot';
import { getAnswerField, sendAnswers } from '../playwright/console';
import { tapButton } from '../playwright/controls';

const GAME_CODE = String.raw`print("I picked a number from 1 to 100.\n")
while (guess := int(input("Your guess: "))) != 43:
    print("\033[31mToo high\033[0m" if guess > 43 else "\033[34mToo low\033[0m")
print("You got it!")`;

function defineRunScreenshot(
  name: string,
  code: string,
  continueRun: (page: Page) => Promise<void>,
): void {
  defineScreenshot(name, {
    route: { name: 'Playground', params: { name: 'Guess my number', code } },
    scenario: 'keyboardOpen',
    async prepareScreen(page) {
      await tapButton(page, 'Run');
      await continueRun(page);
    },
  });
}

defineRunScreenshot('console-prompt', GAME_CODE, async (page) => {
  await sendAnswers(page, '50', '25', '37');
  await getAnswerField(page).fill('43');
});
defineRunScreenshot('console-too-long', GAME_CODE, (page) =>
  getAnswerField(page).fill('9'.repeat(1200)),
);
defineRunScreenshot('console-closed', GAME_CODE, (page) => tapButton(page, 'Back to the code'));
defineRunScreenshot('console-finished', GAME_CODE, async (page) => {
  await sendAnswers(page, '50', '43');
  await page.getByText('Finished').waitFor();
});
defineRunScreenshot(
  'console-drawing',
  'from turtle import *\nwhile True:\n    circle(numinput("Circle", "Radius?"))',
  (page) => sendAnswers(page, '40', '80'),
);
defineRunScreenshot(
  'console-asleep',
  'import time\nfor n in range(5, 0, -1):\n    print(n)\n    time.sleep(1)\nprint("Go!")',
  (page) => page.getByText('It was mostly asleep').waitFor(),
);
defineScreenshot('console-closed-in-trace', {
  route: { name: 'Trace', params: { code: GAME_CODE } },
  prepareScreen: (page) => tapButton(page, 'Back to the code'),
});
