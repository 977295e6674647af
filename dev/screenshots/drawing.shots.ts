import { test, type Page } from '@playwright/test';

import { tapButton } from '../playwright/controls';
import { runInPlayground } from '../playwright/editor';
import { stepForward } from '../playwright/trace';
import { PLAYGROUND_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

// Reduce Motion hides Draw again and Skip.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const route = PLAYGROUND_TAB_ROUTE;

const SPIRAL = `from turtle import *
colours = ["crimson", "orange", "gold",
    "seagreen", "dodgerblue", "purple"]
pensize(2)
for step in range(118):
    pencolor(colours[step % 6])
    forward(step * 1.2)
    left(59)`;

const STAR = `from turtle import *
pen = Turtle("turtle")
pen.color("sea green")
for side in range(5):
    pen.forward(200)
    pen.right(144)`;

async function drawInPlayground(page: Page, code: string): Promise<void> {
  await runInPlayground(page, code);
  await page.getByTestId('program-output').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Skip' }).waitFor({ state: 'hidden' });
}

defineScreenshot('drawing-finished', {
  route,
  prepareScreen: (page) => drawInPlayground(page, SPIRAL),
});
defineScreenshot('drawing-zoomed', {
  route,
  async prepareScreen(page) {
    await runInPlayground(page, SPIRAL);
    await tapButton(page, 'Enlarge');
    await tapButton(page, 'Zoom in');
  },
});
defineScreenshot('drawing-truncated-with-error', {
  route,
  async prepareScreen(page) {
    await runInPlayground(
      page,
      `${STAR}\nfor _ in range(2000): Turtle(visible=False)\nonkey(home, "h")`,
    );
    await page.getByText('Drawing cut short').waitFor();
  },
});
defineScreenshot('drawing-step-through', {
  route: { name: 'Trace', params: { code: STAR } },
  prepareScreen: (page) => stepForward(page, 11),
});
