import type { Page } from '@playwright/test';

import { getOutput, sendAnswers } from '@/dev/playwright/console';
import { getButton, tapButton } from '@/dev/playwright/controls';
import { getEditor, pasteCode } from '@/dev/playwright/editor';
import { dragAndDropByTouch } from '@/dev/playwright/gestures';
import { mountWholeLesson } from '@/dev/playwright/lesson';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

async function submitCode(
  page: Page,
  exerciseId: string,
  code: string,
  buttonName = 'Check my code',
) {
  await openApp(page, { route: { name: 'Exercise', params: { exerciseId } } });
  await page.getByRole('radio', { name: 'Type it' }).tap();
  await pasteCode(getEditor(page), code);
  await tapButton(page, buttonName);
}

test('solves an exercise by dragging lines, and Modules marks it after a restart', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Start Module 1' }).tap();
  await mountWholeLesson(page);
  await tapButton(page, /^Start the race/);
  for (const word of ['Go!', 'Ready', 'Steady']) await tapButton(page, `Add print("${word}")`);
  await dragAndDropByTouch(page.getByTestId('drag-handle').first(), 110);
  await expect(getButton(page, 'Line 3: print("Go!")')).toBeVisible();
  await tapButton(page, 'Check my code');
  await expect(page.getByText('Solved', { exact: true })).toBeVisible();

  await openApp(page, { route: { name: 'Modules' } });

  await expect(page.getByRole('button', { name: /Exercise solved$/ })).toHaveCount(1);
});

test('accepts typed code with its own prompt and structure', async ({ page }) => {
  await submitCode(
    page,
    'tap-a-travel-card',
    'n = int(input("?"))\nprint("Please top up" if n < 3 else "Welcome aboard")\nprint("Balance:", n if n < 3 else n - 3)',
  );

  await expect(page.getByRole('heading', { name: 'All checks passed' })).toBeInViewport();
});

test('shows the input, expected output and actual output of a failing case', async ({ page }) => {
  await submitCode(page, 'tap-a-travel-card', 'print("Welcome aboard\\nBalance: 7")');

  await expect(page.getByText('1 of 3 checks passed')).toBeInViewport();
  await expect(page.getByRole('group', { name: 'Not yet' })).toContainText(
    'Input 2 EXPECTED Please top up Balance: 2 YOU PRINTED Welcome aboard Balance: 7',
    { useInnerText: true },
  );
});

test('explains an error in the submitted code', async ({ page }) => {
  await submitCode(page, 'compare-two-couriers', 'def find_best_price(kilos):\n    return kilo');

  await expect(page.getByText('Error on line 2')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'What went wrong' })).toBeVisible();
});

test('runs the program with live input and the files of its first case', async ({ page }) => {
  const code = 'import van\nprint(van.get_price(int(input("Kilos: "))))';
  await submitCode(page, 'compare-two-couriers', code, 'Run');

  await sendAnswers(page, '32');

  await expect(getOutput(page)).toHaveText(/Kilos: 32\s+42/);
});
