import { expect, test, type Page } from '@playwright/test';

import { composeText, pasteCode, typeCode } from '@/dev/playwright/editor';
import { COLORS } from '@/src/theme/colors';
import { callPage, getReportedCode, openEditorPage, OPTIONS } from '@/test/support/editorPage';

test.beforeEach(({ page, userAgent }) => openEditorPage(page, userAgent));

test('indents after a colon and outdents else', async ({ page }) => {
  await typeCode(page.getByRole('textbox'), 'if x:\ny\nelse:\nz');

  await expect.poll(() => getReportedCode(page)).toBe('if x:\n    y\nelse:\n    z');
});

test('pairs brackets and quotes from the key row, and types over the closing ones', async ({
  page,
}) => {
  for (const text of ['(', '"', '+', '"', ',']) await callPage(page, 'insertText', text);

  await expect.poll(() => getReportedCode(page)).toBe('("+",)');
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

  await expect.poll(() => getReportedCode(page)).toBe('    a=bc');
});

test('accepts typing after an empty document is loaded', async ({ page }) => {
  await page.keyboard.type('old');
  await callPage(page, 'loadDocument', '', 1);
  await page.getByRole('textbox').tap();
  await page.keyboard.type('new');

  await expect.poll(() => getReportedCode(page)).toBe('new');
});

test('types at the start of a loaded document', async ({ page }) => {
  await callPage(page, 'loadDocument', '_program', 1);
  await page.keyboard.type('old');
  await callPage(page, 'loadDocument', 'a\nb\nc', 2);
  await page.keyboard.type('#');

  await expect.poll(() => getReportedCode(page)).toBe('#a\nb\nc');
});

test('keeps the focus and discards the composition when a document is loaded', async ({ page }) => {
  await composeText(page, 'old');
  await callPage(page, 'loadDocument', '', 1);
  await composeText(page, 'new');

  await expect.poll(() => getReportedCode(page)).toBe('new');
});

test('stays blurred when a document is loaded', async ({ page }) => {
  await callPage(page, 'blurEditor');
  await callPage(page, 'loadDocument', 'pass', 1);

  await expect(page.getByRole('textbox')).not.toBeFocused();
});

test.describe('after typing a long line', () => {
  function getScrollLeft(page: Page) {
    return page.locator('.cm-scroller').evaluate(({ scrollLeft }) => scrollLeft);
  }

  test.beforeEach(async ({ page }) => {
    await pasteCode(page.getByRole('textbox'), `if ${'x'.repeat(80)}:`);
    await expect.poll(() => getScrollLeft(page)).toBeGreaterThan(0);
  });

  test('scrolls to the first column on Enter', async ({ page }) => {
    await typeCode(page.getByRole('textbox'), '\n');

    await expect.poll(() => getScrollLeft(page)).toBe(0);
  });

  test('scrolls to the first column on blur', async ({ page }) => {
    await callPage(page, 'blurEditor');

    await expect.poll(() => getScrollLeft(page)).toBe(0);
  });
});

test('keeps a composed word when the key row inserts text', async ({ page }) => {
  await composeText(page, 'print');
  await callPage(page, 'insertText', '(');
  await composeText(page, 'x');

  await expect.poll(() => getReportedCode(page)).toBe('print(x)');
});

for (const [command, expectedCode] of [
  ['indent', '    abx'],
  ['cursorLeft', 'axb'],
  ['undo', 'x'],
] as const) {
  test(`ends the composition before the ${command} command`, async ({ page }) => {
    await composeText(page, 'ab');
    await callPage(page, 'runCommand', command);
    await composeText(page, 'x');

    await expect.poll(() => getReportedCode(page)).toBe(expectedCode);
  });
}

test('does not undo into the previous document', async ({ page }) => {
  await callPage(page, 'insertText', 'old');
  await callPage(page, 'loadDocument', 'new', 1);
  await callPage(page, 'insertText', '#');
  await callPage(page, 'runCommand', 'undo');
  await callPage(page, 'runCommand', 'undo');

  await expect.poll(() => getReportedCode(page)).toBe('new');
});

test('repairs line endings and indentation on paste', async ({ page }) => {
  await pasteCode(page.getByRole('textbox'), 'if x:\r\n\u00A0 \u00A0 y\r\n\tz');

  await expect.poll(() => getReportedCode(page)).toBe('if x:\n    y\n    z');
});

test('repairs lines that a keyboard inserts without a paste event', async ({ page }) => {
  await page.keyboard.insertText('if x:\n    y\n\tz');

  await expect.poll(() => getReportedCode(page)).toBe('if x:\n    y\n    z');
});

test('restores the pasted text on Undo', async ({ page }) => {
  await pasteCode(page.getByRole('textbox'), '>>> x = 1');
  await expect.poll(() => getReportedCode(page)).toBe('x = 1');

  await callPage(page, 'runCommand', 'undo');

  await expect.poll(() => getReportedCode(page)).toBe('>>> x = 1');
});

test('types after a block that a keyboard inserted into an indented line', async ({ page }) => {
  await typeCode(page.getByRole('textbox'), 'if x:\n');
  await page.keyboard.insertText('a = 1\nb = 2');
  await page.keyboard.type('3');

  await expect.poll(() => getReportedCode(page)).toBe('if x:\n    a = 1\n    b = 23');
});

test('restores replaced text on Undo', async ({ page }) => {
  await callPage(page, 'loadDocument', 'old', 1);
  await callPage(page, 'replaceText', 'new');
  await callPage(page, 'runCommand', 'undo');

  await expect.poll(() => getReportedCode(page)).toBe('old');
});

test('continues a tab-indented program with tabs', async ({ page }) => {
  await pasteCode(page.getByRole('textbox'), 'if x:\n\ty');
  await typeCode(page.getByRole('textbox'), '\nz');

  await expect.poll(() => getReportedCode(page)).toBe('if x:\n\ty\n\tz');
});

test('marks the error line until the next edit', async ({ page }) => {
  await callPage(page, 'loadDocument', 'a\nb', 1);
  await callPage(page, 'markErrorLine', 2);
  await expect(page.locator('.cm-errorLine')).toHaveText('b');

  await callPage(page, 'insertText', '#');

  await expect(page.locator('.cm-errorLine')).toHaveCount(0);
});

test('scrolls the error line to the bottom of the editor', async ({ page }) => {
  await callPage(page, 'loadDocument', Array.from(Array(200).keys()).join('\n'), 1);
  await callPage(page, 'markErrorLine', 200);
  await expect(page.locator('.cm-errorLine')).toBeInViewport();

  await callPage(page, 'markErrorLine', 100);

  await expect(page.locator('.cm-errorLine')).toBeInViewport();
  await expect(page.getByRole('textbox').getByText('103')).not.toBeInViewport();
});

test.describe('when the page shrinks after a blur', () => {
  test.beforeEach(async ({ page }) => {
    await pasteCode(page.getByRole('textbox'), `${'pass\n'.repeat(80)}last_line`);
    await expect(page.getByText('last_line')).toBeInViewport();
    await callPage(page, 'blurEditor');
  });

  test('keeps the line of the cursor in view', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 200 });

    await expect(page.getByText('last_line')).toBeInViewport();
  });

  test('keeps the error line in view', async ({ page }) => {
    await callPage(page, 'markErrorLine', 50);
    await expect(page.getByText('last_line')).not.toBeInViewport();

    await page.setViewportSize({ width: 390, height: 200 });

    await expect(page.locator('.cm-errorLine')).toBeInViewport();
  });
});

test('restyles the code on setOptions', async ({ page }) => {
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
