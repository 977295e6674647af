import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openApp } from '@/dev/playwright/openApp';

import { AUDITED_STATES } from './auditedStates';
import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** A native modal has no name, and a native scroll view needs no tab stop. */
const BROWSER_ONLY_RULES = ['aria-dialog-name', 'scrollable-region-focusable'];

/** The default rules whose result depends on colours, which are all that a theme changes. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Legacy mode skips a helper page that only cross-origin frames need. */
function createAudit(page: Page): AxeBuilder {
  return new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES);
}

async function listViolations(audit: AxeBuilder): Promise<string[]> {
  const { violations } = await audit.analyze();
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
  const heading = page.getByRole('heading').last();
  const lightColor = await heading.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).not.toHaveCSS('color', lightColor);
}

// Controls are smallest on the smallest phone. A fade would change the measured contrast.
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [name, { prepareScreen, ...options }] of Object.entries(AUDITED_STATES)) {
  test(`${name} is accessible in both themes`, async ({ page }) => {
    await openApp(page, options);
    await prepareScreen?.(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();

    const untitledDialogs = page.getByRole('dialog').filter({ hasNot: page.getByRole('heading') });
    await expect.soft(untitledDialogs, 'dialogs without a heading').toHaveCount(0);
    expect.soft(await listUndersizedControls(page), 'undersized controls').toEqual([]);
    const lightViolations = await listViolations(createAudit(page));
    expect.soft(lightViolations, 'violations in the light theme').toEqual([]);
    await switchToDarkTheme(page);
    const darkViolations = await listViolations(createAudit(page).withRules(COLOR_RULES));
    expect.soft(darkViolations, 'violations in the dark theme').toEqual([]);
  });
}
