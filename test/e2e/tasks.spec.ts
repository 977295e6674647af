import { tapButton } from '@/dev/playwright/controls';
import { openApp } from '@/dev/playwright/openApp';
import { findTaskCard, tapInTask, TASK_IDS } from '@/dev/playwright/tasks';

import { expect, test } from './fixtures';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

test('makes Python print with one tap after Start Module 1, without scrolling', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, /^Start Module 1/);
  await expect(page.getByRole('button', { name: 'print', exact: true })).toBeInViewport();

  await tapButton(page, 'print');

  await expect(page.getByText('Python prints', { exact: true })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Correct' })).toBeInViewport();
});

test('explains an answer that causes an infinite loop', async ({ page }) => {
  await openApp(page, { route, scenario: 'countdownTask' });

  const card = await tapInTask(page, TASK_IDS.oneGap, [/^quote 1 space/, /^hash/]);

  await expect(card.getByText(/^Your version kept running/)).toBeVisible();
});

test('scrolls the filled gaps back into view after Show me', async ({ page }) => {
  await openApp(page, { route });
  const card = await findTaskCard(page, TASK_IDS.twoGaps);
  await card.getByRole('group').evaluate((element) => element.scrollIntoView());

  await tapInTask(page, TASK_IDS.twoGaps, ['Show me']);

  await expect(card.getByRole('button', { name: /^Gap 1:/ })).toBeInViewport();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('scrolls back to the start of a task after Try again', async ({ page }) => {
    await openApp(page, { route });

    const card = await tapInTask(page, TASK_IDS.twoGaps, ['Show me', 'Try again']);

    await expect(card.getByRole('heading', { name: 'Fill the gaps' })).toBeInViewport();
  });

  test('keeps the field of a prediction above a keyboard of 290 pt', async ({ page }) => {
    await openApp(page, { route, scenario: 'keyboardOpen' });
    const card = await findTaskCard(page, TASK_IDS.prediction);
    const field = card.getByRole('textbox', { name: 'Type the output' });
    await field.evaluate((element) => element.scrollIntoView({ block: 'end' }));

    await field.tap();

    await expect
      .poll(() => field.evaluate((element) => element.getBoundingClientRect().bottom))
      .toBeLessThan(278);
  });
});
