import { expect, type Page } from '@playwright/test';

import { composeText, getEditor } from '@/dev/playwright/editor';

const ROW_KEY_NAMES: Record<string, string> = {
  '(': 'Open round bracket',
  ')': 'Close round bracket',
  ':': 'Colon',
  '"': 'Double quote',
  '=': 'Equals',
};
const CONTROL_KEY_NAMES: Record<string, string> = { '\n': 'Enter', '⌫': 'Backspace' };

/**
 * Types into the editor as an Android keyboard does, composing each word, and counts the taps.
 * Shift and each switch between the letter and symbol layers count too.
 */
export class TapCounter {
  tapCount = 0;
  private composedWord = '';
  private isSymbolLayer = false;

  constructor(private readonly page: Page) {}

  /** In `script`, `«text»` is the chip with that text, and any other character is its key. */
  async typeScript(script: string) {
    for (const [character, chipText] of script.matchAll(/«(.+?)»|[^]/g)) {
      const buttonName = chipText ? `Insert ${chipText}` : ROW_KEY_NAMES[character];
      if (buttonName) await this.tapVisibleButton(buttonName);
      else await this.pressKey(character);
    }
  }

  private async tapVisibleButton(name: string) {
    const button = this.page.getByRole('button', { name, exact: true });
    // Playwright would scroll to a hidden chip, which is a gesture that is not counted.
    await expect(button).toBeInViewport({ ratio: 0.6 });
    await button.tap();
    this.composedWord = '';
    this.tapCount += 1;
  }

  private async pressKey(character: string) {
    const isLetter = /[a-z]/i.test(character);
    const isOnBothLayers = ' ,.\n⌫'.includes(character);
    if (!isOnBothLayers && this.isSymbolLayer === isLetter) {
      this.isSymbolLayer = !isLetter;
      this.tapCount += 1;
    }
    this.tapCount += /[A-Z]/.test(character) ? 2 : 1;

    if (isLetter) {
      this.composedWord += character;
      return composeText(this.page, this.composedWord);
    }
    if (this.composedWord) await this.page.keyboard.insertText(this.composedWord);
    this.composedWord = '';
    await this.page.keyboard.press(CONTROL_KEY_NAMES[character] ?? character);
    // On Android, CodeMirror handles Enter and Backspace in the next animation frame.
    await getEditor(this.page).evaluate(() => new Promise(requestAnimationFrame));
  }
}
