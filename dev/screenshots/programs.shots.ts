import type { Page } from '@playwright/test';

import { tapButton, tapControls } from '../playwright/controls';
import { runInPlayground } from '../playwright/editor';
import { PLAYGROUND_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const route = PLAYGROUND_TAB_ROUTE;

function defineProgramScreenshot(
  name: string,
  prepareScreen?: (page: Page) => Promise<void>,
): void {
  defineScreenshot(name, { route, scenario: 'fourPrograms', prepareScreen });
}

defineProgramScreenshot('programs-saved');
defineScreenshot('programs-empty', { route: { name: 'Programs' } });
defineProgramScreenshot(
  'programs-undo',
  tapControls('My programs', 'Options for Program 1', 'Delete'),
);
defineProgramScreenshot('programs-drawing', async (page) => {
  await runInPlayground(
    page,
    'from turtle import *\nfor n in range(120):\n    pencolor(["red", "orange", "green", "blue"][n % 4])\n    forward(n)\n    left(89)',
  );
  await page.getByRole('button', { name: 'Enlarge' }).waitFor();
  await page.getByRole('button', { name: 'Step through' }).waitFor();
  await tapButton(page, 'My programs');
  await page.getByText('Open now').waitFor();
});
defineProgramScreenshot('programs-no-results', async (page) => {
  await tapButton(page, 'My programs');
  await page.getByRole('searchbox').fill('dragon');
});
defineProgramScreenshot('programs-menu', tapControls('My programs', 'Options for Spell'));
defineProgramScreenshot('programs-rename', async (page) => {
  await tapControls('My programs', 'Options for Spell', 'Rename')(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('A very long name. '.repeat(4));
});
defineScreenshot('programs-versions-empty', {
  route,
  prepareScreen: tapControls('Earlier versions'),
});
defineProgramScreenshot('programs-versions', tapControls('Earlier versions'));
defineProgramScreenshot(
  'programs-version-preview',
  tapControls('Earlier versions', 'Before a big'),
);
defineScreenshot('programs-files-empty', { route, prepareScreen: tapControls('Files') });
defineProgramScreenshot('programs-files', tapControls('Files'));
defineProgramScreenshot('programs-file-deletion', tapControls('Files', 'scores.txt', 'Delete'));
defineProgramScreenshot('programs-files-discarded', async (page) => {
  await runInPlayground(page, 'log = open("log.txt", "w")\nprint("Writing")\nwhile True: pass');
  await page.getByTestId('program-output').getByText('Writing').waitFor();
  await tapButton(page, 'Stop');
});
defineScreenshot('programs-files-example', {
  route: {
    name: 'Playground',
    params: {
      name: 'Writing files',
      code: 'with open("notes.txt", "w") as file:\n    file.write("Milk")\nprint("Saved")',
    },
  },
  async prepareScreen(page) {
    await tapButton(page, 'Run');
    await page.getByText('Finished').waitFor();
  },
});
