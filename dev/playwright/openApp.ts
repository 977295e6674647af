import type { Page } from '@playwright/test';

import { formatPreviewUrl, type PreviewOptions } from '../previewUrl';

/** Starts the preview and waits for its first screen. `page.reload()` then restarts the app. */
export async function openApp(page: Page, options: PreviewOptions = {}): Promise<void> {
  await page.goto(formatPreviewUrl(options));
  await page.getByRole('main').getByRole('heading').first().waitFor();
}
