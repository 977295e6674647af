import { expect } from '@playwright/test';
import { pathToFileURL } from 'node:url';

import { type LoopbackServer, startLoopbackServer } from '@/test/support/python/loopbackServer';
import { RUNNER_PAGE_PATH, test } from '@/test/support/python/runnerFixtures';
import { probeWorker } from '@/test/support/python/workerProbe';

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

for (const [moduleName, code] of Object.entries(NETWORK_PROGRAMS)) {
  test(`${moduleName} cannot connect to a server`, async ({ runnerPage }) => {
    const result = await runnerPage.runCode({ code: `port = ${loopbackServer.port}\n${code}` });
    // A connection that the first run requested would arrive before a second run ends.
    await runnerPage.runCode({ code: 'pass' });

    expect(result.status).toBe('error');
    expect(loopbackServer.getConnectionCount()).toBe(0);
  });
}

test("the policy blocks the worker's own requests", async ({ runnerPage }) => {
  const { fetchResult } = await probeWorker(runnerPage, `http://127.0.0.1:${loopbackServer.port}/`);

  expect(fetchResult).toBe('blocked');
  expect(loopbackServer.getConnectionCount()).toBe(0);
});

test('the same request reaches the server without the policy', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage((html) =>
    html.replace('http-equiv="Content-Security-Policy"', ''),
  );

  const { fetchResult } = await probeWorker(runnerPage, `http://127.0.0.1:${loopbackServer.port}/`);

  expect(fetchResult).toBe('reached');
  expect(loopbackServer.getConnectionCount()).toBeGreaterThan(0);
});

test('Python cannot open a file of the device', async ({ runnerPage }) => {
  const result = await runnerPage.runCode({ code: 'open(input())', stdin: RUNNER_PAGE_PATH });

  expect(result.error?.type).toBe('FileNotFoundError');
});

test('the worker cannot fetch a file of the device', async ({ runnerPage }) => {
  const { fetchResult } = await probeWorker(runnerPage, pathToFileURL(RUNNER_PAGE_PATH).href);

  expect(fetchResult).toBe('blocked');
});
