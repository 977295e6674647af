import { getButton, tapButton } from '@/dev/playwright/controls';
import { dragByTouch } from '@/dev/playwright/gestures';
import { mountWholeLesson } from '@/dev/playwright/lesson';
import { openApp } from '@/dev/playwright/openApp';

import { expect, test } from './fixtures';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

test(
  'counts a completed lesson on Home and in its module',
  { tag: '@acceptance-02' },
  async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: 'Start Module 1' }).tap();

    await page.getByRole('button', { name: 'Mark complete' }).tap();
    await tapButton(page, 'Next');

    await expect(page.getByRole('heading', { name: 'Printing output' })).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, /^1\/91 lessons/);
    await expect(page.getByRole('button', { name: 'Getting started' })).toContainText('1/5');
  },
);

test('scrolls from the top of a lesson to its exercise', async ({ page }) => {
  await openApp(page, { route });

  await expect(async () => {
    await dragByTouch(page.getByRole('main'), { y: -350 });
    await expect(getButton(page, /^Start the race/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('restores the same block after the blocks above it change height', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Common mistake' });
  const getHeadingTop = async () => (await heading.boundingBox()).y;
  await openApp(page, { route });
  await mountWholeLesson(page);
  await page.getByRole('radio', { name: /^A: / }).first().tap();
  // The feedback scrolls into view. A trial tap waits until that animation has ended.
  await expect(getButton(page, 'Try again')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Try again').tap({ trial: true });
  await heading.evaluate((element) => element.scrollIntoView());
  const topBeforeRestart = await getHeadingTop();
  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Increase code font size');
  await page.getByText('15', { exact: true }).waitFor();

  await openApp(page);
  await tapButton(page, /^Continue/);

  await expect.poll(getHeadingTop).toBeCloseTo(topBeforeRestart, -1);
});

test('opens Modules at the current module', async ({ page }) => {
  await openApp(page, { scenario: 'learner', route: { name: 'Modules' } });

  await expect(page.getByRole('button', { name: /^Aliases and copies/ })).toBeInViewport();
});
