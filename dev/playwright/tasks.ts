import type { Locator, Page } from '@playwright/test';

import { mountWholeLesson } from './lesson';

/** Tasks of the lesson `first-program`. */
export const TASK_IDS = {
  oneGap: 'first-program-show-a-greeting',
  twoGaps: 'first-program-announce-the-stops',
  prediction: 'first-program-untrue-string',
  faultyLine: 'first-program-missing-quotes',
};

export async function findTaskCard(page: Page, taskId: string): Promise<Locator> {
  const card = page.getByTestId(taskId);
  if ((await card.count()) === 0) await mountWholeLesson(page);
  return card;
}

/** Taps the button or radio of the task's card that has each of `names`, and returns the card. */
export async function tapInTask(
  page: Page,
  taskId: string,
  names: (string | RegExp)[],
): Promise<Locator> {
  const card = await findTaskCard(page, taskId);
  for (const name of names) {
    const options = { name, exact: true };
    await card.getByRole('button', options).or(card.getByRole('radio', options)).first().tap();
  }
  return card;
}

export async function submitPrediction(page: Page, text: string): Promise<void> {
  const card = await findTaskCard(page, TASK_IDS.prediction);
  await card.getByRole('textbox').fill(text);
  await tapInTask(page, TASK_IDS.prediction, ['Check']);
  await card.getByRole('button', { name: 'Try again' }).waitFor();
}
