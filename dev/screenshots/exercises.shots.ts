import type { Page } from '@playwright/test';

import type { AppRoute } from '../navigateToRoute';
import { defineScreenshot } from './defineScreenshot';
import { tapButton } from '../playwright/controls';
import { getEditor, pasteCode } from '../playwright/editor';

function createRoute(exerciseId: string): AppRoute {
  return { name: 'Exercise', params: { exerciseId } };
}

function selectEditorMode(page: Page): Promise<void> {
  return page.getByRole('radio', { name: 'Type it' }).tap();
}

/** Grades `code`, or the starter code without it. */
function defineResultScreenshot(name: string, exerciseId: string, code?: string): void {
  defineScreenshot(name, {
    route: createRoute(exerciseId),
    async prepareScreen(page) {
      await selectEditorMode(page);
      if (code) await pasteCode(getEditor(page), code);
      await tapButton(page, 'Check my code');
      await page.getByRole('heading', { name: /Not yet|All checks passed/ }).waitFor();
    },
  });
}

defineScreenshot('exercise-card', {
  route: { name: 'Lesson', params: { lessonId: 'first-program' } },
  prepareScreen: (page) => page.getByText('Exercise · about').scrollIntoViewIfNeeded(),
});
defineScreenshot('exercise-first-use', { route: createRoute('start-the-race') });
defineScreenshot('exercise-line-ordering', {
  route: createRoute('tap-a-travel-card'),
  async prepareScreen(page) {
    for (const name of [/^Add balance = /, /^Add if balance >=/, /^Add balance -=/, /^Line 3/]) {
      await tapButton(page, name);
    }
  },
});
defineScreenshot('exercise-typing', {
  route: createRoute('borrow-a-tool'),
  scenario: 'keyboardOpen',
  async prepareScreen(page) {
    await selectEditorMode(page);
    await getEditor(page).focus();
  },
});
defineScreenshot('exercise-hints', {
  route: createRoute('rank-the-hotels'),
  async prepareScreen(page) {
    for (const name of ['Hints', 'Next hint', 'Show solution']) await tapButton(page, name);
  },
});
defineResultScreenshot('exercise-failed-input', 'tap-a-travel-card');
defineResultScreenshot('exercise-failed-files', 'compare-two-couriers');
defineResultScreenshot('exercise-failed-long-values', 'rank-the-hotels');
defineResultScreenshot('exercise-error', 'start-the-race', 'Print("Ready")');
defineResultScreenshot('exercise-solved', 'start-the-race', 'print("Ready\\nSteady\\nGo!")');
