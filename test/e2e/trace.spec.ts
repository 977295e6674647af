import type { Page } from '@playwright/test';

import { getOutput } from '@/dev/playwright/console';
import { mountWholeLesson } from '@/dev/playwright/lesson';
import { openApp } from '@/dev/playwright/openApp';
import { goToLastStep, stepBack, stepForward } from '@/dev/playwright/trace';

import { expect, test } from './fixtures';

function openTrace(page: Page, code: string): Promise<void> {
  return openApp(page, { route: { name: 'Trace', params: { code } } });
}

test('steps through a lesson example', async ({ page }) => {
  await openApp(page, { route: { name: 'Lesson', params: { lessonId: 'aliases-and-copies' } } });

  await page.getByRole('button', { name: 'Step through' }).first().tap();
  await goToLastStep(page);

  await expect(page.getByText('The program has finished')).toBeVisible();
  await expect(page.getByRole('img', { name: 'refer to the same list' })).toBeVisible();
});

test('steps through the code of an answered question', async ({ page }) => {
  await openApp(page, { route: { name: 'Lesson', params: { lessonId: 'aliases-and-copies' } } });
  const stepButtons = page.getByRole('button', { name: 'Step through', disabled: false });
  const firstOption = page.getByLabel(/^A: /).first();
  await mountWholeLesson(page);
  const exampleCount = await stepButtons.count();
  await firstOption.tap();

  await stepButtons.nth(exampleCount).tap();

  await expect(page.getByText('Ready to start')).toBeVisible();
});

test('undoes a change to a shared list on a step back', async ({ page }) => {
  await openTrace(page, 'a = [1, 2]\nb = a\nb.append(3)\nprint(a)');
  await stepForward(page, 3);
  await expect(page.getByText('Line 3 changed a list')).toBeVisible();

  await stepBack(page, 1);

  await expect(
    page.getByRole('img', { name: 'a and b refer to the same list (1, 2)' }),
  ).toBeVisible();
});

test('stops an infinite loop after 1,000 steps', async ({ page }) => {
  await openTrace(page, 'n = 0\nwhile True:\n    n += 1');

  await goToLastStep(page);

  await expect(page.getByText('Stopped after 1,000 steps')).toBeVisible();
  await expect(page.getByRole('img', { name: 'n refers to int 499' })).toBeVisible();
});

test('steps up to an error and explains it', async ({ page }) => {
  await openTrace(page, 'n = 0\nprint(1 / n)');
  await stepForward(page, 2);
  await expect(page.getByText('Line 2 raised ZeroDivisionError')).toBeVisible();

  await stepForward(page, 1);

  await expect(getOutput(page)).toContainText('ZeroDivisionError: division by zero');
  await expect(page.getByText('What went wrong')).toBeVisible();
});

test('explains a syntax error, which has no steps', async ({ page }) => {
  await openTrace(page, 'if True\n    pass');

  await page.getByText('This program cannot start').waitFor();

  await expect(page.getByText('What went wrong')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next step' })).toBeHidden();
});

test('scrolls a long program to the next line', async ({ page }) => {
  await openTrace(page, `first = 1${'\n'.repeat(60)}last = 2`);

  await stepForward(page, 1);

  await expect(page.getByLabel('Next line: last = 2')).toBeInViewport();
});
