import { getOutput } from '@/dev/playwright/console';
import { tapButton } from '@/dev/playwright/controls';
import { getEditor, pasteCode, typeCode } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';
import { PLAYGROUND_TAB_ROUTE as route } from '@/dev/tabRoutes';

import { expect, test } from './fixtures';

test('keeps the files of a program across runs and a restart', async ({ page }) => {
  const output = getOutput(page);
  await openApp(page, { route });
  await pasteCode(
    getEditor(page),
    'with open("log.txt", "a") as log:\n    log.write("line\\n")\nprint(open("log.txt").read())',
  );
  await tapButton(page, 'Run');
  await expect(output).toHaveText('line');
  await tapButton(page, 'Run');
  await expect(output).toHaveText('line\nline');
  await tapButton(page, 'Files');
  await page.getByRole('button', { name: 'log.txt, 10 bytes' }).waitFor();

  await openApp(page, { route });
  await tapButton(page, 'Run');

  await expect(output).toHaveText('line\nline\nline');
});

test('restores code that a paste replaced before a restart', async ({ page }) => {
  await openApp(page, { route });
  await tapButton(page, 'My programs');
  await tapButton(page, 'New');
  await getEditor(page).getByText('Type some Python here').waitFor();
  await typeCode(getEditor(page), 'mine = 1');
  await pasteCode(getEditor(page), 'oops = 2');
  await expect(page.getByTestId('program-caption')).toHaveText('Program 1 · saved');

  await openApp(page, { route });
  await expect(getEditor(page)).toHaveText('oops = 2');
  await tapButton(page, 'Earlier versions');
  await tapButton(page, /^Before a big change/);
  await tapButton(page, 'Restore');

  await expect(getEditor(page)).toHaveText('mine = 1');
});
