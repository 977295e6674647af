import type { Locator, Page } from '@playwright/test';

import { tapButton } from './controls';

/** Returns the text field of the editor on the top screen. */
export function getEditor(page: Page): Locator {
  return page
    .getByTestId('code-editor')
    .filter({ visible: true })
    .contentFrame()
    .getByRole('textbox', { name: 'Python code' });
}

/** Types `code` at the cursor. On Android, CodeMirror handles Enter in the next animation frame. */
export async function typeCode(editor: Locator, code: string): Promise<void> {
  for (const lineWithEnding of code.split(/(?<=\n)/)) {
    await editor.pressSequentially(lineWithEnding);
    await editor.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Starts or updates a composition, as a phone's keyboard does while a word is typed. */
export async function composeText(page: Page, text: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
}

/** Replaces the text of `editor` through a paste event. */
export async function pasteCode(editor: Locator, code: string): Promise<void> {
  await editor.press('ControlOrMeta+a');
  await editor.evaluate((element, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', text);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, code);
}

export async function runInPlayground(page: Page, code: string): Promise<void> {
  await pasteCode(getEditor(page), code);
  await tapButton(page, 'Run');
}
