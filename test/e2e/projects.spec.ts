import type { Page } from '@playwright/test';

import { getOutput } from '@/dev/playwright/console';
import { tapButton } from '@/dev/playwright/controls';
import { getEditor, typeCode } from '@/dev/playwright/editor';
import { openApp } from '@/dev/playwright/openApp';
import { playGuessingGame } from '@/test/support/playGuessingGame';

import { expect, test } from './fixtures';

const route = { name: 'ProjectDetail', params: { projectId: 'temperature-converter' } } as const;

test(
  'hides the solution of a project until Show solution is tapped',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    await openApp(page);
    await page.getByRole('tab', { name: 'Projects' }).tap();
    await page.getByRole('button', { name: 'Temperature converter' }).tap();

    await page.getByRole('radio', { name: 'Expected output' }).tap();
    await expect(page.getByText('373.15 K')).toBeInViewport();
    await expect(page.getByText('(value - 32)')).toHaveCount(0);

    await page.getByRole('button', { name: 'Show solution' }).tap();
    await expect(page.getByText('(value - 32)')).toBeVisible();
  },
);

test('a chip scrolls to its section after the solution has moved it', async ({ page }) => {
  await openApp(page, { route });
  await page.getByRole('button', { name: 'Show solution' }).tap();

  await page.getByRole('radio', { name: 'Explanation' }).tap();

  await expect(page.getByRole('heading', { name: 'Explanation' })).toBeInViewport();
});

test('selects the chip of the section in the viewport', async ({ page }) => {
  await openApp(page, { route });

  await page.getByRole('heading', { name: 'Step 4' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('radio', { name: 'Guidance steps' })).toBeChecked();
});

test('Run example runs the solution on its sample input', async ({ page }) => {
  await openApp(page, { route });

  await tapButton(page, 'Run example');
  await tapButton(page, 'Run');

  await expect(getOutput(page)).toContainText('176.67 °C');
  await expect(getOutput(page)).toContainText('Nothing is that cold!');
});

test('the switch stays pinned when the shorter starter replaces a long solution', async ({
  page,
}) => {
  const params = { projectId: 'inventory-and-sales-management-system' };
  await openApp(page, { route: { name: 'ProjectDetail', params } });
  await tapButton(page, 'Show solution');
  const lastLines = page.getByText('"__main__"').last();
  await lastLines.scrollIntoViewIfNeeded();
  const starterSegment = page.getByTestId('pinned-switch').getByRole('radio', { name: 'Starter' });

  await starterSegment.tap();

  await expect(starterSegment).toBeChecked();
  await expect(lastLines).toBeInViewport();
  await expect(starterSegment).toBeInViewport();
});

/** Types `code` over the line that contains `text`, after that line's indentation. */
async function replaceLine(page: Page, text: string, code: string) {
  const editor = getEditor(page);
  await editor.locator('.cm-line', { hasText: text }).tap();
  await editor.press('End');
  await editor.press('Shift+Home');
  await typeCode(editor, code);
}

test('a guessing game finished from its starter reopens and plays after a restart', async ({
  page,
}) => {
  async function openProgram(buttonName) {
    await page.getByRole('tab', { name: 'Projects' }).tap();
    await tapButton(page, /^Number guessing game/);
    await page.getByRole('button', { name: buttonName }).first().tap();
  }
  await openApp(page);
  await openProgram('Try in playground');
  await replaceLine(page, 'secret = 50', 'secret = random.randint(1, 100)');
  await replaceLine(page, 'text = "25"', 'text = input("Try: ")');
  await replaceLine(page, '# Step 3', 'if not text.isdigit():\ncontinue');
  await replaceLine(page, '# Step 4', 'if guess == secret:\nbreak');
  await replaceLine(page, 'You guessed', 'print("Low" if guess < secret else "High")');
  await replaceLine(page, 'Game over', 'print("Won" if guess == secret else secret)');
  await expect(page.getByTestId('program-caption')).toContainText('· saved');

  await page.reload();
  await openProgram('Open my program');
  await tapButton(page, 'Run');
  await playGuessingGame(page);

  await expect(getOutput(page)).toContainText('Won');
});
