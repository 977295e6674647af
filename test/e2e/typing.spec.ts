import type { Page } from '@playwright/test';

import { getButton, tapButton } from '@/dev/playwright/controls';
import { doubleTap } from '@/dev/playwright/doubleTaps';
import { getEditor, pasteCode } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { TapCounter } from '@/test/support/TapCounter';

import { expect, test } from './fixtures';

const GAME_CODE = `import random
secret = random.randint(1, 10)
guess = int(input("Guess: "))
while guess != secret:
    if guess < secret:
        print("Higher")
    else:
        print("Lower")
    guess = int(input("Guess: "))
print("Correct")`;

const GAME_TAPS = `i«import»«random»
secret = «random».«randint()»1, 10)
guess = i«int()»i«input()»"Guess: "))
w«while»«guess» != «secret»:
«if»«guess» < «secret»:
«print()»"Higher")
e«else:»
«print()»"Lower")
⌫«guess» = i«int()»i«input()»"Guess: "))
⌫«print()»"Correct`;

async function openEmptyEditor(page: Page) {
  await openApp(page, {
    route: { name: 'Playground', params: { code: '' } },
    scenario: 'keyboardOpen',
  });
  await getEditor(page).tap();
}

test('enters a ten-line program in at most 60% as many taps as it has characters', async ({
  page,
}) => {
  await openEmptyEditor(page);
  const counter = new TapCounter(page);

  await counter.typeScript(GAME_TAPS);

  expect(await getEditor(page).locator('.cm-line').allTextContents()).toEqual(
    GAME_CODE.split('\n'),
  );
  expect(counter.tapCount / GAME_CODE.length).toBeLessThanOrEqual(0.6);
});

test('keeps the size of the key row when no completion is offered', async ({ page }) => {
  await openEmptyEditor(page);
  await getButton(page, 'Insert print()').waitFor();
  const boxWithChips = await page.getByRole('toolbar').boundingBox();

  await page.keyboard.type('#');

  await expect(page.getByRole('button', { name: /^Insert/ })).toHaveCount(0);
  expect(await page.getByRole('toolbar').boundingBox()).toEqual(boxWithChips);
});

test('refuses a paste of 1,000,000 characters, and keeps the code', async ({ page }) => {
  await openEmptyEditor(page);
  await page.keyboard.type('kept');

  await pasteCode(getEditor(page), 'x=input()\n'.repeat(100_000));

  await expect(page.getByRole('alert')).toContainText('That is too long to paste');
  await expect(getEditor(page)).toHaveText('kept');
});

test('opens a stored program of 1,000,000 characters without truncation', async ({ page }) => {
  await openApp(page, { route: PLAYGROUND_TAB_ROUTE, scenario: 'oversizedProgram' });
  await expect(getEditor(page)).toContainText('x=input()');

  await getEditor(page).press('a');

  await expect(page.getByText('Too long to run: 1,000,001 / 5,000')).toBeVisible();
});

test.describe('a double tap', () => {
  test.use({ shouldSeparateTaps: false });

  test('on a chip inserts one completion', async ({ page }) => {
    await openEmptyEditor(page);

    await doubleTap(getButton(page, 'Insert print()'), getButton(page, 'Insert input()'));

    await expect(getEditor(page)).toHaveText('print()');
  });

  test('on an extra key inserts its text twice', async ({ page }) => {
    await openEmptyEditor(page);
    await tapButton(page, 'More keys');

    await doubleTap(getButton(page, 'Star'), getEditor(page).getByText('*'));

    await expect(getEditor(page)).toHaveText('**');
  });
});
