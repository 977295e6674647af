import { getOutput } from '@/dev/playwright/console';
import { tapButton } from '@/dev/playwright/controls';
import { getEditor, pasteCode, runInPlayground, typeCode } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';
import { PLAYGROUND_TAB_ROUTE as route } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

test(
  'runs a program, and stops an infinite loop at the time limit',
  { tag: '@acceptance-09' },
  async ({ page }) => {
    await openApp(page);
    await page.getByRole('tab', { name: 'Playground' }).tap();

    await runInPlayground(page, 'print(sum(range(5)))');
    await expect(getOutput(page)).toHaveText('10');

    await runInPlayground(page, 'while True: pass');
    await expect(page.getByText('Stopped: time limit')).toBeVisible();

    await runInPlayground(page, 'print("again")');
    await expect(getOutput(page)).toHaveText('again');
  },
);

test('runs a lesson example after an edit', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Start Module 1' }).tap();
  await page.getByRole('button', { name: 'Try in playground' }).first().tap();
  await getEditor(page).press('ControlOrMeta+End');
  await typeCode(getEditor(page), '\nprint(6 * 7)');
  await tapButton(page, 'Run');
  await expect(getOutput(page)).toHaveText(/^Hello.*\s42$/);
});

test.describe('in the tab', () => {
  test.beforeEach(({ page }) => openApp(page, { route }));

  test('keeps the streamed output after Stop', async ({ page }) => {
    await runInPlayground(page, 'import time\nprint("started")\ntime.sleep(60)');
    await getOutput(page).getByText('started').waitFor();

    await tapButton(page, 'Stop');

    await expect(page.getByText('Stopped', { exact: true })).toBeVisible();
    await expect(getOutput(page)).toHaveText('started');
  });

  test('marks the line of an error, and links to the lesson that explains it', async ({ page }) => {
    await runInPlayground(page, 'total = 5\nprint("Total: " + total)');
    await page.getByRole('heading', { name: 'What went wrong' }).waitFor();
    await expect(getEditor(page).locator('.cm-errorLine')).toHaveText('print("Total: " + total)');

    await page.getByRole('link', { name: /^Lesson: / }).tap();

    await expect(page.getByRole('button', { name: 'Mark complete' })).toBeVisible();
  });

  test('fixes curly quotes and an invisible character in one tap', async ({ page }) => {
    await runInPlayground(page, 'print(“It’s”,\u00A0‘fine’)');
    await tapButton(page, 'Fix the curly quotes');

    await expect(getOutput(page)).toHaveText('It’s fine');
  });

  test('keeps the draft and its input after a restart', async ({ page }) => {
    await pasteCode(getEditor(page), 'age = input()');
    await page.getByRole('textbox', { name: 'Input' }).fill('12');
    await page.getByText('· saved').waitFor();

    await openApp(page, { route });

    await expect(getEditor(page)).toHaveText('age = input()');
    await expect(page.getByRole('textbox', { name: 'Input' })).toHaveValue('12');
  });
});

test.describe('with a long program and the keyboard open on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(({ page }) => openApp(page, { route, scenario: 'keyboardOpen' }));

  test('keeps the line that the key row edits in view', async ({ page }) => {
    await pasteCode(getEditor(page), `${'pass\n'.repeat(30)}input()\nprint`);

    await tapButton(page, 'Open round bracket');
    await page.keyboard.type('7');

    await expect(getEditor(page).getByText('print(7)')).toBeInViewport();
  });

  test('scrolls the output into view on Run', async ({ page }) => {
    await runInPlayground(page, `${'pass\n'.repeat(30)}ask = input\nprint(7)`);

    await expect(getOutput(page)).toHaveText('7');
    await expect(getOutput(page)).toBeInViewport({ ratio: 1 });
  });
});
