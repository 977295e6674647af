import type { Page } from '@playwright/test';

/** Selects and confirms an option on the Daily tab, and waits until the answer is stored. */
export async function answerDailyQuestion(page: Page, optionIndex = 0): Promise<void> {
  await page.getByRole('radio').nth(optionIndex).tap();
  await page.getByRole('button', { name: 'Check answer' }).tap();
  await page.getByText('Your answer', { exact: true }).waitFor();
}
