import type { Locator } from '@playwright/test';

/** Waits for the app's own scroll to `target`, which follows its mount by a layout pass. */
export function waitUntilInViewport(target: Locator): Promise<void> {
  return target.evaluate(
    (element) =>
      new Promise<void>((resolve) => {
        new IntersectionObserver((entries, observer) => {
          if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
          observer.disconnect();
          resolve();
        }).observe(element);
      }),
  );
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.first().evaluate((element) => element.scrollIntoView());
}
