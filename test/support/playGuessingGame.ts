import { expect, type Page } from '@playwright/test';

import { getOutput, sendAnswers } from '@/dev/playwright/console';

/** Finds a number in [1, 100] by binary search. The program must reply Low, High or Won. */
export async function playGuessingGame(page: Page) {
  let low = 1;
  let high = 100;
  while (low <= high) {
    const guess = Math.floor((low + high) / 2);
    const replyPattern = new RegExp(`: ${guess}\\s+(Low|High|Won)`);
    await sendAnswers(page, String(guess));
    await expect(getOutput(page)).toHaveText(replyPattern);

    const reply = replyPattern.exec(await getOutput(page).innerText())?.[1];
    if (reply === 'Won') return;
    if (reply === 'Low') low = guess + 1;
    else high = guess - 1;
  }
}
