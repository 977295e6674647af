import type { Page } from '@playwright/test';

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Returns a `prepareScreen` that taps the first button or radio that matches each of `names`. */
export function tapControls(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) {
      await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first().tap();
    }
  };
}
