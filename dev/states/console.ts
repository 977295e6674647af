import type { AppState, AppStates, Step } from './appState';
import { getAnswerField, sendAnswers } from '../playwright/console';

const GAME_CODE = String.raw`print("I picked a number from 1 to 100.\n")
while (guess := int(input("Your guess: "))) != 43:
    print("\033[31mToo high\033[0m" if guess > 43 else "\033[34mToo low\033[0m")
print("You got it!")`;
const CIRCLES_CODE = 'from turtle import *\nwhile True:\n    circle(numinput("Circle", "Radius?"))';
const COUNTDOWN_CODE =
  'import time\nfor n in range(5, 0, -1):\n    print(n)\n    time.sleep(1)\nprint("Go!")';

function createRunState(code: string, ...steps: Step[]): AppState {
  const route = { name: 'Playground', params: { name: 'Guess my number', code } } as const;
  return { route, scenario: 'keyboardOpen', steps: [/^Run$/, ...steps] };
}

export const CONSOLE_STATES: AppStates = {
  'console-prompt': {
    ...createRunState(
      GAME_CODE,
      (page) => sendAnswers(page, '50', '25', '37'),
      (page) => getAnswerField(page).fill('43'),
    ),
    expectedText: 'Waiting for you',
    isAudited: true,
  },
  'console-too-long': createRunState(GAME_CODE, (page) =>
    getAnswerField(page).fill('9'.repeat(1200)),
  ),
  'console-closed': createRunState(GAME_CODE, 'Back to the code'),
  'console-finished': {
    ...createRunState(GAME_CODE, (page) => sendAnswers(page, '50', '43')),
    expectedText: 'Finished',
  },
  'console-drawing': createRunState(CIRCLES_CODE, (page) => sendAnswers(page, '40', '80')),
  'console-asleep': { ...createRunState(COUNTDOWN_CODE), expectedText: 'It was mostly asleep' },
  'console-closed-in-trace': {
    route: { name: 'Trace', params: { code: GAME_CODE } },
    steps: ['Back to the code'],
  },
};
