import type { Page } from '@playwright/test';

async function clickRepeatedly(page: Page, name: string, clickCount: number): Promise<void> {
  for (let index = 0; index < clickCount; index++) await page.getByRole('button', { name }).click();
}

export function stepForward(page: Page, stepCount: number): Promise<void> {
  return clickRepeatedly(page, 'Next step', stepCount);
}

export function stepBack(page: Page, stepCount: number): Promise<void> {
  return clickRepeatedly(page, 'Back one step', stepCount);
}

/** Drags the slider of the Trace screen past its right end. */
export async function goToLastStep(page: Page): Promise<void> {
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page
    .getByText(/^Step [\d,]+ of/)
    .last()
    .hover();
  await page.mouse.up();
}
