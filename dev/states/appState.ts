import type { Page } from '@playwright/test';

import { openApp } from '../playwright/openApp';
import type { PreviewOptions } from '../previewUrl';

/** A name taps the first button or radio that matches it. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** A state of the preview, which has a screenshot. */
export interface AppState extends PreviewOptions {
  steps?: Step[];
  /** Visible once `steps` have taken effect. */
  expectedText?: string | RegExp;
  /** Turns off Reduce Motion. */
  isAnimated?: boolean;
  /** The state shows the loading indicator. */
  isLoading?: boolean;
  /** Adds the state to the accessibility audit. Each screen, dialog and sheet needs one. */
  isAudited?: boolean;
}

export type AppStates = Record<string, AppState>;

export async function enterState(page: Page, state: AppState): Promise<void> {
  await page.clock.setSystemTime('2027-01-08T09:41');
  await page.emulateMedia({ reducedMotion: state.isAnimated ? 'no-preference' : 'reduce' });
  await openApp(page, state);
  for (const step of state.steps ?? []) {
    if (typeof step === 'function') await step(page);
    else {
      const options = { name: step };
      await page.getByRole('button', options).or(page.getByRole('radio', options)).first().tap();
    }
  }
  if (state.expectedText) {
    await page.getByText(state.expectedText).filter({ visible: true }).first().waitFor();
  }
  await page
    .getByRole('progressbar', { name: 'Loading' })
    .waitFor({ state: state.isLoading ? 'visible' : 'hidden' });
}
