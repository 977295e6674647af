import { tapButton } from '../playwright/controls';
import { getEditor, pasteCode, runInPlayground } from '../playwright/editor';
import { PLAYGROUND_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const route = PLAYGROUND_TAB_ROUTE;
const INPUT_ROUTE = {
  name: 'Playground',
  params: {
    code: 'name = input("Your name: ")\nfor letter in name:\n    print(letter.upper())\n',
    stdin: 'Ada',
  },
} as const;

function defineRunScreenshot(name: string, code: string, expectedText: string): void {
  defineScreenshot(name, {
    route,
    async prepareScreen(page) {
      await runInPlayground(page, code);
      await page.getByText(expectedText).first().waitFor();
    },
  });
}

defineScreenshot('playground-first-use', {
  route,
  prepareScreen: (page) => page.getByText('Python is ready').waitFor(),
});
defineScreenshot('playground-preparing', {
  route,
  scenario: 'pythonStartHangs',
  prepareScreen: (page) => runInPlayground(page, 'print("Hello")'),
});
defineScreenshot('playground-start-failed', { route, scenario: 'pythonStartFails' });
defineRunScreenshot(
  'playground-error',
  'scores = [7, 9, 10]\ntotal = sum(scores)\nprint("Total: " + total)\n',
  'What went wrong',
);
defineRunScreenshot('playground-curly-quotes', 'print(“Hello”)', 'What went wrong');
defineRunScreenshot(
  'playground-pasted-prose',
  'Here is the code:\nprint("Hello")',
  'What went wrong',
);
defineRunScreenshot('playground-time-limit', 'while True:\n    print("Again")', 'time limit');
defineRunScreenshot(
  'playground-terminal',
  String.raw`print("مرحبا")
print([1, 2, 3])
for offset in (30, 40):
    print(*(f"\033[{offset + n}m {n} \033[0m" for n in range(8)))
print("\033[1mBold\033[0m and \033[90mgrey\033[0m")
print("Saving 0%\rSaving 100%")`,
  'Finished',
);
defineRunScreenshot('playground-long-error', 'raise ValueError("x\\n" * 100000)', 'Error on line');
defineScreenshot('playground-too-long', {
  route,
  prepareScreen: (page) => pasteCode(getEditor(page), 'print("Hello, world")\n'.repeat(230)),
});
defineScreenshot('playground-input', {
  route: INPUT_ROUTE,
  async prepareScreen(page) {
    await tapButton(page, 'Run');
    await page.getByText('Finished').waitFor();
  },
});
defineScreenshot('playground-typing', {
  route: INPUT_ROUTE,
  scenario: 'keyboardOpen',
  prepareScreen: (page) => getEditor(page).getByText('upper').tap(),
});
defineScreenshot('playground-examples', {
  route,
  prepareScreen: (page) => tapButton(page, 'Examples'),
});
