import { getEditor, pasteCode, runInPlayground } from '../playwright/editor';
import { PLAYGROUND_TAB_ROUTE as route } from '../tabRoutes';
import type { AppState, AppStates, Step } from './appState';

const INPUT_CODE = 'name = input("Your name: ")\nfor letter in name:\n    print(letter.upper())\n';
const INPUT_ROUTE = { name: 'Playground', params: { code: INPUT_CODE, stdin: 'Ada' } } as const;
const FAILED_RUN: AppState = { route, steps: [/^Run$/], expectedText: 'What went wrong' };

const TERMINAL_CODE = String.raw`print("مرحبا")
print([1, 2, 3])
for offset in (30, 40):
    print(*(f"\033[{offset + n}m {n} \033[0m" for n in range(8)))
print("\033[1mBold\033[0m and \033[90mgrey\033[0m")
print("Saving 0%\rSaving 100%")`;

const UNFINISHED_CODE = `monsters = ["bat", "troll"]

def move_player(step):
    print("You walk", step)

while monsters:
    mo`;

function createRunState(code: string, expectedText: string): AppState {
  return { route, steps: [(page) => runInPlayground(page, code)], expectedText };
}

function createTypingState(...steps: Step[]): AppState {
  const enterCode: Step = (page) => pasteCode(getEditor(page), UNFINISHED_CODE);
  return { route, scenario: 'keyboardOpen', steps: [enterCode, ...steps] };
}

export const PLAYGROUND_STATES: AppStates = {
  'playground-first-use': { route, expectedText: 'Tap Run' },
  'playground-preparing': {
    ...createRunState('print("Hello")', 'Preparing Python'),
    scenario: 'pythonStartHangs',
  },
  'playground-start-failed': { route, scenario: 'pythonStartFails' },
  'playground-error': { ...FAILED_RUN, scenario: 'fourPrograms', isAudited: true },
  'playground-code-20': { ...FAILED_RUN, scenario: 'largestCodeFont' },
  'playground-curly-quotes': createRunState('print(“Hello”)', 'What went wrong'),
  'playground-pasted-prose': createRunState('Here is the code:\nprint("Hello")', 'What went wrong'),
  'playground-time-limit': createRunState('while True:\n    print("Again")', 'time limit'),
  'playground-terminal': createRunState(TERMINAL_CODE, 'Finished'),
  'playground-long-error': createRunState('raise ValueError("x\\n" * 100000)', 'Error on line'),
  'playground-too-long': {
    route,
    steps: [(page) => pasteCode(getEditor(page), 'print("Hello, world")\n'.repeat(230))],
  },
  'playground-input': { route: INPUT_ROUTE, steps: [/^Run$/], expectedText: 'Finished' },
  'playground-typing': {
    route: INPUT_ROUTE,
    scenario: 'keyboardOpen',
    steps: [(page) => getEditor(page).getByText('upper').tap()],
    isAudited: true,
  },
  'playground-examples': {
    route,
    steps: ['Examples'],
    expectedText: 'A tiny story',
    isAudited: true,
  },
  'editor-completions': createTypingState(),
  'editor-extra-keys': {
    ...createTypingState('Insert monsters', 'More keys', (page) => getEditor(page).press('.')),
    isAudited: true,
  },
  'editor-paste-refused': createTypingState((page) =>
    pasteCode(getEditor(page), 'x'.repeat(1_000_000)),
  ),
};
