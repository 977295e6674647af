import type { Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';
import { readFileSync } from 'node:fs';

import { APP_STATES } from '@/dev/states';
import { enterState } from '@/dev/states/appState';
import { COLORS, getRgbChannels } from '@/src/theme/colors';

import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** The default rules whose result depends on colours, which are all that a theme changes. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
declare const axe: typeof import('axe-core');

/** The runner's frame is hidden, so axe does not enter it. */
async function injectAxe(page: Page): Promise<void> {
  const frames = page.frames().filter((frame) => !frame.url().includes('python-runner'));
  for (const frame of frames) await frame.evaluate(AXE_SOURCE);
}

async function listViolations(page: Page, options: RunOptions = {}): Promise<string[]> {
  const violations = await page.evaluate(
    async (runOptions) =>
      (await axe.run({ ...runOptions, resultTypes: ['violations'] })).violations,
    options,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Queries and measures in one task, because a virtualised list can unmount a row between two. */
function listUndersizedControls(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minSize }) =>
      Array.from(document.querySelectorAll<HTMLElement>(selector))
        .filter((control) => control.checkVisibility())
        // Offset sizes ignore the transform of the press animation.
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`),
    { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE },
  );
}

async function switchToDarkTheme(page: Page): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  const darkText = getRgbChannels(COLORS.dark.text).join(' ');
  await expect(page.getByRole('button').last()).toHaveCSS('--text', darkText);
}

// Controls are smallest on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

for (const [name, state] of Object.entries(APP_STATES).filter(([, { isAudited }]) => isAudited)) {
  test(`${name} is accessible in both themes`, { tag: '@audit' }, async ({ page }) => {
    await enterState(page, state);

    expect.soft(await listUndersizedControls(page), 'undersized controls').toEqual([]);
    await injectAxe(page);
    expect.soft(await listViolations(page), 'violations in the light theme').toEqual([]);
    await switchToDarkTheme(page);
    const darkViolations = await listViolations(page, { runOnly: COLOR_RULES });
    expect.soft(darkViolations, 'violations in the dark theme').toEqual([]);
  });
}
