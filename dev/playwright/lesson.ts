import type { Page } from '@playwright/test';

import { tapButton } from './controls';
import { waitUntilInViewport } from './viewport';

/** Jumps to the recap of the open lesson or guide, which mounts all its sections. */
export async function mountWholeLesson(page: Page): Promise<void> {
  await tapButton(page, 'Contents');
  await tapButton(page, 'Recap');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await waitUntilInViewport(page.getByRole('heading', { name: 'Recap' }));
}
