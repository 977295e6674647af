import type { Page } from '@playwright/test';

import { dragByTouch } from './gestures';

async function tapRepeatedly(page: Page, name: string, tapCount: number): Promise<void> {
  for (let index = 0; index < tapCount; index++) await page.getByRole('button', { name }).tap();
}

export function stepForward(page: Page, stepCount: number): Promise<void> {
  return tapRepeatedly(page, 'Next step', stepCount);
}

export function stepBack(page: Page, stepCount: number): Promise<void> {
  return tapRepeatedly(page, 'Back one step', stepCount);
}

/** Drags the slider of the Trace screen past its right end. */
export async function goToLastStep(page: Page): Promise<void> {
  const slider = page.getByRole('slider');
  const sliderWidth = await slider.evaluate(({ clientWidth }) => clientWidth);
  await dragByTouch(slider, { x: sliderWidth / 2 + 1 });
}
