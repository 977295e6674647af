import { expect } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { RUNNER_PAGE_FILENAME } from '@/scripts/runner/buildRunnerPage';
import { type LoopbackServer, startLoopbackServer } from '@/test/support/python/loopbackServer';
import { test } from '@/test/support/python/runnerFixtures';
import { createWorkerProbe, readWorkerProbe } from '@/test/support/python/workerProbe';

const NETWORK_PROGRAMS = {
  urllib: 'import urllib.request\nurllib.request.urlopen(f"http://127.0.0.1:{port}/", timeout=1)',
  socket:
    'import socket\nclient = socket.create_connection(("127.0.0.1", port), 1)\nclient.sendall(b"a")\nclient.recv(1)',
};

let loopbackServer: LoopbackServer;

test.beforeEach(async () => {
  loopbackServer = await startLoopbackServer();
});

test.afterEach(() => loopbackServer.close());

function createFetchProbe(url: string): string {
  return createWorkerProbe(`nativeFetch('${url}').then(() => 'reached', () => 'blocked')`);
}

for (const [moduleName, code] of Object.entries(NETWORK_PROGRAMS)) {
  test(`${moduleName} cannot connect to a server`, async ({ runnerPage }) => {
    const result = await runnerPage.runCode(`port = ${loopbackServer.port}\n${code}`);
    // A connection that the first run requested would arrive before a second run ends.
    await runnerPage.runCode('pass');

    expect(result.status).toBe('error');
    expect(loopbackServer.getConnectionCount()).toBe(0);
  });
}

test("the policy blocks the worker's own requests", async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage({
    initScript: createFetchProbe(`http://127.0.0.1:${loopbackServer.port}/`),
  });

  expect(await readWorkerProbe(runnerPage)).toBe('blocked');
  expect(loopbackServer.getConnectionCount()).toBe(0);
});

test('the same request reaches the server without the policy', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage({
    initScript: createFetchProbe(`http://127.0.0.1:${loopbackServer.port}/`),
    transformHtml: (html) => html.replace('http-equiv="Content-Security-Policy"', ''),
  });

  expect(await readWorkerProbe(runnerPage)).toBe('reached');
  expect(loopbackServer.getConnectionCount()).toBeGreaterThan(0);
});

test('Python cannot open a file beside the page', async ({ runnerPage, pageDirectory }) => {
  const result = await runnerPage.runCode('open(input())', {
    stdin: path.join(pageDirectory, RUNNER_PAGE_FILENAME),
  });

  expect(result.error?.type).toBe('FileNotFoundError');
});

test('the worker cannot fetch a file beside the page', async ({
  openRunnerPage,
  pageDirectory,
}) => {
  const fileUrl = pathToFileURL(path.join(pageDirectory, RUNNER_PAGE_FILENAME)).href;
  const runnerPage = await openRunnerPage({ initScript: createFetchProbe(fileUrl) });

  expect(await readWorkerProbe(runnerPage)).toBe('blocked');
});
