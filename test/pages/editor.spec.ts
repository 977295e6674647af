import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { pasteCode } from '@/dev/playwright/editor';
import { EDITOR_PAGE_FILENAME } from '@/scripts/editor/buildEditorPage';
import type { EditorPageApi } from '@/src/editor/pageProtocol';
import { COLORS } from '@/src/theme/colors';
import { createCallScript } from '@/src/webview/bridge';
import { BRIDGE_SCRIPT } from '@/test/support/bridgeScript';

const OPTIONS = {
  colors: COLORS.light,
  fontSize: 14,
  lineHeight: 22,
  label: 'Code',
  placeholder: '',
};

function callPage<Name extends keyof EditorPageApi>(
  page: Page,
  name: Name,
  ...args: Parameters<EditorPageApi[Name]>
) {
  return page.evaluate(createCallScript(name, ...args));
}

function getReportedCode(page: Page) {
  return page.evaluate('messages.findLast(({ type }) => type === "change")?.code');
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(BRIDGE_SCRIPT);
  await page.goto(pathToFileURL(path.resolve('assets/generated', EDITOR_PAGE_FILENAME)).href);
  await callPage(page, 'setOptions', OPTIONS);
});

test('indents after a colon and outdents else', async ({ page }) => {
  await page.getByRole('textbox').pressSequentially('if x:\ny\nelse:\nz');

  expect(await getReportedCode(page)).toBe('if x:\n    y\nelse:\n    z');
});

test('pairs brackets and quotes from the key row, and types over the closing ones', async ({
  page,
}) => {
  for (const text of ['(', '"', '+', '"', ',']) await callPage(page, 'insertText', text);

  expect(await getReportedCode(page)).toBe('("+",)');
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('runs the commands of the key row', async ({ page }) => {
  await callPage(page, 'loadDocument', 'abc', 1);
  const commands = [
    'cursorRight',
    'cursorRight',
    'cursorLeft',
    'indent',
    'indent',
    'outdent',
  ] as const;
  for (const command of commands) await callPage(page, 'runCommand', command);
  await callPage(page, 'insertText', '=');

  expect(await getReportedCode(page)).toBe('    a=bc');
});

test('does not undo into the previous document', async ({ page }) => {
  await callPage(page, 'insertText', 'old');
  await callPage(page, 'loadDocument', 'new', 1);
  await callPage(page, 'insertText', '#');
  await callPage(page, 'runCommand', 'undo');
  await callPage(page, 'runCommand', 'undo');

  expect(await getReportedCode(page)).toBe('new');
});

test('repairs line endings and indentation on paste', async ({ page }) => {
  await pasteCode(page.getByRole('textbox'), 'if x:\r\n\u00A0 \u00A0 y\r\n\tz');

  expect(await getReportedCode(page)).toBe('if x:\n    y\n    z');
});

test('repairs lines that a keyboard inserts without a paste event', async ({ page }) => {
  await page.getByRole('textbox').focus();
  await page.keyboard.insertText('if x:\n    y\n\tz');

  await expect.poll(() => getReportedCode(page)).toBe('if x:\n    y\n    z');
});

test('continues a tab-indented program with tabs', async ({ page }) => {
  await pasteCode(page.getByRole('textbox'), 'if x:\n\ty');
  await page.keyboard.type('\nz');

  expect(await getReportedCode(page)).toBe('if x:\n\ty\n\tz');
});

test('marks the error line until the next edit', async ({ page }) => {
  await callPage(page, 'loadDocument', 'a\nb', 1);
  await callPage(page, 'markErrorLine', 2);
  await expect(page.locator('.cm-errorLine')).toHaveText('b');

  await callPage(page, 'insertText', '#');

  await expect(page.locator('.cm-errorLine')).toHaveCount(0);
});

test('applies new colours and a new font size', async ({ page }) => {
  await callPage(page, 'loadDocument', 'pass', 1);
  await callPage(page, 'setOptions', { ...OPTIONS, colors: COLORS.dark, fontSize: 20 });

  await expect(page.getByText('pass')).toHaveCSS('color', 'rgb(192, 132, 252)');
  await expect(page.getByText('pass')).toHaveCSS('font-size', '20px');
});

test('loads the embedded font', async ({ page }) => {
  await expect.poll(() => page.evaluate('[...document.fonts][0].status')).toBe('loaded');
});

test('turns off text substitution', async ({ page }) => {
  await expect(page.getByRole('textbox')).toHaveAttribute('autocorrect', 'off');
  await expect(page.getByRole('textbox')).toHaveAttribute('autocapitalize', 'off');
  await expect(page.getByRole('textbox')).toHaveAttribute('spellcheck', 'false');
});
