import type { Page } from '@playwright/test';

/** Scrolls the open lesson by 2 px, which mounts its later sections. */
export async function mountWholeLesson(page: Page): Promise<void> {
  await page.getByText('Your turn', { exact: true }).evaluate((element) => {
    let scrollView: Element = element;
    while (scrollView.parentElement && getComputedStyle(scrollView).overflowY !== 'auto') {
      scrollView = scrollView.parentElement;
    }
    scrollView.scrollTop += 2;
  });
  await page.getByRole('heading', { name: 'Common mistake' }).waitFor();
}
