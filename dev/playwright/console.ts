import type { Locator, Page } from '@playwright/test';

/** Returns the program output on the top screen. */
export function getOutput(page: Page): Locator {
  return page.getByTestId('program-output').filter({ visible: true });
}

export function getAnswerField(page: Page): Locator {
  return page.getByLabel(/^Your (hidden )?answer$/);
}

/** Types each of `answers`, and Enter, once the answer bar has taken the focus by itself. */
export async function sendAnswers(page: Page, ...answers: string[]): Promise<void> {
  for (const answer of answers) {
    await getAnswerField(page).and(page.locator(':focus')).waitFor();
    await page.keyboard.type(`${answer}\n`);
  }
}
