import { test as baseTest, expect } from '@playwright/test';

import { separateTaps } from '@/dev/playwright/doubleTaps';
import { PREVIEW_URL } from '@/dev/playwright/previewServer';

/** `blob:` and `data:` URLs have no host, and never reach a network. */
function isExternalUrl({ host }: URL): boolean {
  return host !== '' && host !== new URL(PREVIEW_URL).host;
}

interface Fixtures {
  /** Set it to false in a test of double taps. */
  shouldSeparateTaps: boolean;
  externalUrls: string[];
  uncaughtErrors: string[];
}

/** Fails a test in which the app requests an external URL or throws an uncaught error. */
export const test = baseTest.extend<Fixtures>({
  shouldSeparateTaps: [true, { option: true }],
  context: async ({ context, shouldSeparateTaps }, runTest, { tags }) => {
    if (shouldSeparateTaps) await separateTaps(context);
    const isAcceptanceCheck = tags.some((tag) => tag.startsWith('@acceptance'));
    if (!isAcceptanceCheck) await context.addInitScript('window.isPythonWarmUpDisabled = true');
    await runTest(context);
  },
  externalUrls: [
    async ({ context }, runTest) => {
      const externalUrls: string[] = [];
      function recordRequest(request: { url: () => string }): void {
        if (isExternalUrl(new URL(request.url()))) externalUrls.push(request.url());
      }
      context.on('request', recordRequest);
      context.on('page', (page) => page.on('websocket', recordRequest));
      await runTest(externalUrls);
      expect(externalUrls, 'requests beyond the preview server').toEqual([]);
    },
    { auto: true },
  ],
  uncaughtErrors: [
    async ({ context }, runTest) => {
      const uncaughtErrors: string[] = [];
      context.on('weberror', (webError) => {
        const error = webError.error();
        uncaughtErrors.push(error.stack || error.message);
      });
      await runTest(uncaughtErrors);
      expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
