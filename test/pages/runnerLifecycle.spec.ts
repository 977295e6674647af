import { expect } from '@playwright/test';

import { INTERRUPTION_CASES, INTERRUPTION_PREFIX } from '@/test/support/python/interruptionCases';
import { test } from '@/test/support/python/runnerFixtures';

for (const { name, code, expected } of INTERRUPTION_CASES) {
  test(`keeps the output and runs again after ${name}`, async ({ openRunnerPage }) => {
    const runnerPage = await openRunnerPage();

    const result = await runnerPage.runCode(INTERRUPTION_PREFIX + code);

    expect(result).toMatchObject({ ...expected, stdout: 'before' });
    expect(await runnerPage.runCode('print(1)')).toMatchObject({ status: 'ok', stdout: '1\n' });
  });
}

test('streams the output of a run and keeps it after a stop', async ({ runnerPage }) => {
  const runId = await runnerPage.startRun('print("a", end="")\nwhile True: pass');
  const { events } = await runnerPage.waitForMessage('output', runId);

  await runnerPage.stopRun();

  expect(events).toEqual([{ type: 'output', chunk: { stream: 'stdout', text: 'a' } }]);
  expect(await runnerPage.waitForMessage('result', runId)).toMatchObject({
    status: 'stopped',
    stdout: 'a',
  });
});

test('stops a run when another one starts', async ({ runnerPage }) => {
  const firstRunId = await runnerPage.startRun('import time\ntime.sleep(60)');
  await runnerPage.waitForMessage('started', firstRunId);

  const secondResult = await runnerPage.runCode('print(2)');

  expect(await runnerPage.getMessages('result', firstRunId)).toMatchObject([{ status: 'stopped' }]);
  expect(secondResult).toMatchObject({ status: 'ok', stdout: '2\n' });
});

test('ignores a stop between runs', async ({ runnerPage }) => {
  await runnerPage.stopRun();

  expect(await runnerPage.runCode('print(1)')).toMatchObject({ status: 'ok', stdout: '1\n' });
});

test('posts the two streams in the order of their writes', async ({ runnerPage }) => {
  const runId = await runnerPage.startRun(
    'import sys\nsys.stdout.write("a")\nsys.stderr.write("b")\nsys.stdout.write("c")',
  );
  await runnerPage.waitForMessage('result', runId);

  const messages = await runnerPage.getMessages('output', runId);

  expect(messages.flatMap(({ events }) => events)).toMatchObject([
    { chunk: { stream: 'stdout', text: 'a' } },
    { chunk: { stream: 'stderr', text: 'b' } },
    { chunk: { stream: 'stdout', text: 'c' } },
  ]);
});

test('truncates an endless print loop and times out', async ({ runnerPage }) => {
  expect(await runnerPage.runCode('while True: print("x")')).toMatchObject({
    status: 'timeout',
    stdout: 'x\n'.repeat(5_000),
    isTruncated: true,
  });
});
