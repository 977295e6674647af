import { startLoopbackServer } from '@/test/support/python/loopbackServer';

import { expect, test } from './fixtures';

// Each test empties the fixture's list, which would otherwise fail the test in its teardown.

test('records a request to another server', async ({ page, externalUrls }) => {
  const server = await startLoopbackServer();
  const url = `http://127.0.0.1:${server.port}/`;

  await page.goto(url);
  await page.close();
  await server.close();

  expect(externalUrls.splice(0)).toContain(url);
});

test('records an unhandled rejection', async ({ page, uncaughtErrors }) => {
  await page.setContent('<script>Promise.reject(new Error("unhandled"))</script>');

  await expect.poll(() => uncaughtErrors.splice(0)).toEqual([expect.stringContaining('unhandled')]);
});
