import { getOutput, sendAnswers } from '@/dev/playwright/console';
import { tapButton } from '@/dev/playwright/controls';
import { runInPlayground } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';
import { goToLastStep } from '@/dev/playwright/trace';
import { PLAYGROUND_TAB_ROUTE as route } from '@/dev/tabRoutes';
import { playGuessingGame } from '@/test/support/playGuessingGame';

import { expect, test } from './fixtures';

const GUESSING_GAME = `import random
secret = random.randint(1, 100)
guess = None
while guess != secret:
    guess = int(input("Guess: "))
    print("Low" if guess < secret else "High" if guess > secret else "Won")`;

test('plays a guessing game twice in succession', async ({ page }) => {
  await openApp(page, { route });
  await runInPlayground(page, GUESSING_GAME);
  await playGuessingGame(page);
  await expect(getOutput(page)).toHaveText(/Won$/);

  await tapButton(page, 'Run');
  await expect(getOutput(page)).toHaveText('Guess:');
  await playGuessingGame(page);

  await expect(getOutput(page)).toHaveText(/Won$/);
});

test('steps through a live run with its answers and random numbers', async ({ page }) => {
  await openApp(page, { route });
  await runInPlayground(page, 'import random\nprint(input("Name? "), random.random())');
  await sendAnswers(page, 'Ada');
  await page.getByText('Finished').waitFor();
  const liveOutput = await getOutput(page).innerText();

  await tapButton(page, 'Step through');
  await goToLastStep(page);

  await expect(getOutput(page)).toHaveText(liveOutput);
});

test('continues at a prompt after another tab has run Python', async ({ page }) => {
  await openApp(page, { route });
  await runInPlayground(page, 'print(input("A? ") + input("B? "))');
  await sendAnswers(page, 'sun');
  await expect(getOutput(page)).toHaveText('A? sun B?');
  await page.getByRole('tab', { name: 'Learn' }).tap();
  await page.getByRole('button', { name: 'Start Module 1' }).tap();
  await page.getByRole('button', { name: 'Step through' }).first().tap();
  await page.getByText('Ready to start').waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Playground' }).tap();

  await sendAnswers(page, 'day');

  await expect(getOutput(page)).toHaveText('A? sun B? day sunday');
});

test('keeps a long prompt above the keyboard of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { route, scenario: 'keyboardOpen' });
  await runInPlayground(page, String.raw`input("line\n" * 200 + "word " * 20 + "\033[1mReady?")`);

  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
  await expect(getOutput(page).getByText('Ready?', { exact: true })).toBeInViewport({ ratio: 1 });
});
