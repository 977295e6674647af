import { expect, test, type Page } from '@playwright/test';

import { composeText, pasteCode, typeCode } from '@/dev/playwright/editor';
import { callPage, getReportedCode, openEditorPage } from '@/test/support/editorPage';

const OVERSIZED_CODE = 'x = 12345\n'.repeat(6_000);

function getLastMessage(page: Page, type: string) {
  return page.evaluate(`messages.findLast(({ type }) => type === "${type}")`);
}

test.beforeEach(({ page, userAgent }) => openEditorPage(page, userAgent));

test('offers completions for a word that is being composed', async ({ page }) => {
  await composeText(page, 'pri');

  await expect
    .poll(() => getLastMessage(page, 'completions'))
    .toMatchObject({ list: { from: 0, prefixLength: 3, completions: ['print()'] } });
});

test('ends the composition before it inserts a completion', async ({ page }) => {
  await composeText(page, 'pri');
  await callPage(page, 'acceptCompletion', 'print()', 0);
  await composeText(page, 'x');

  await expect.poll(() => getReportedCode(page)).toBe('print(x)');
});

test('completes nothing on space, Enter or Tab', async ({ page }) => {
  await typeCode(page.getByRole('textbox'), 'pri = pri\npri');
  await page.keyboard.press('Tab');

  await expect.poll(() => getReportedCode(page)).toBe('pri = pri\n    pri');
});

test('types a docstring exactly on the keyboard', async ({ page }) => {
  await typeCode(page.getByRole('textbox'), 'def greet():\n"""Say hi."""');

  await expect.poll(() => getReportedCode(page)).toBe('def greet():\n    """Say hi."""');
});

test('types a docstring exactly with the key row', async ({ page }) => {
  for (const text of '"""') await callPage(page, 'insertText', text);
  await page.keyboard.type('Say ');
  await composeText(page, 'hi');
  for (const text of '."""') await callPage(page, 'insertText', text);

  await expect.poll(() => getReportedCode(page)).toBe('"""Say hi."""');
});

test('comments and uncomments the line that is being composed', async ({ page }) => {
  await composeText(page, 'pass');

  await callPage(page, 'runCommand', 'toggleComment');
  await expect.poll(() => getReportedCode(page)).toBe('# pass');

  await callPage(page, 'runCommand', 'toggleComment');
  await expect.poll(() => getReportedCode(page)).toBe('pass');
});

test('keeps the text and the cursor when a keyboard inserts oversized text', async ({ page }) => {
  await page.keyboard.type('a');
  await page.keyboard.insertText('x'.repeat(60_000));
  await expect.poll(() => getLastMessage(page, 'pasteRefused')).toBeDefined();
  await page.keyboard.type('b');

  await expect.poll(() => getReportedCode(page)).toBe('ab');
});

test('accepts a paste that is moderately over the length limit', async ({ page }) => {
  await pasteCode(page.getByRole('textbox'), 'x'.repeat(8_000));

  await expect.poll(() => getReportedCode(page)).toHaveLength(8_000);
});

test('accepts typing in a document that is already oversized', async ({ page }) => {
  await callPage(page, 'loadDocument', OVERSIZED_CODE, 1);
  await page.keyboard.type('a');

  await expect.poll(() => getReportedCode(page)).toHaveLength(60_001);
});
