import type { Page } from '@playwright/test';

import { tapButton } from '../playwright/controls';
import { getEditor, pasteCode } from '../playwright/editor';
import { PLAYGROUND_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const CODE = `monsters = ["bat", "troll"]

def move_player(step):
    print("You walk", step)

while monsters:
    mo`;

function defineTypingScreenshot(name: string, interact?: (page: Page) => Promise<void>): void {
  defineScreenshot(name, {
    route: PLAYGROUND_TAB_ROUTE,
    scenario: 'keyboardOpen',
    async prepareScreen(page) {
      await pasteCode(getEditor(page), CODE);
      await interact?.(page);
    },
  });
}

defineTypingScreenshot('editor-completions');
defineTypingScreenshot('editor-extra-keys', async (page) => {
  await tapButton(page, 'Insert monsters');
  await tapButton(page, 'More keys');
  await getEditor(page).press('.');
});
defineTypingScreenshot('editor-paste-refused', (page) =>
  pasteCode(getEditor(page), 'x'.repeat(1_000_000)),
);
