import { expect } from '@playwright/test';

import {
  INTERRUPTION_CASES,
  INTERRUPTION_OUTPUT,
  INTERRUPTION_PREFIX,
} from '@/test/support/python/interruptionCases';
import type { ProgramCase } from '@/test/support/python/programCases';
import { test } from '@/test/support/python/runnerFixtures';
import type { RunnerPage } from '@/test/support/python/runnerPage';

async function checkInterruption(
  runnerPage: RunnerPage,
  { code, timeLimitMs, expected }: ProgramCase,
): Promise<void> {
  const result = await runnerPage.runCode({ code: INTERRUPTION_PREFIX + code, timeLimitMs });

  expect(result).toMatchObject({ stdout: INTERRUPTION_OUTPUT, ...expected });
  expect(await runnerPage.runCode({ code: 'print(1)' })).toMatchObject({ stdout: '1\n' });
}

for (const programCase of INTERRUPTION_CASES) {
  const title = `keeps the output and runs again after ${programCase.name}`;
  // WebKit cannot terminate a worker inside C code, which would slow every later test of its page.
  if (programCase.name === 'a long call of C code') {
    test(title, async ({ openRunnerPage }) =>
      checkInterruption(await openRunnerPage(), programCase),
    );
  } else {
    test(title, ({ runnerPage }) => checkInterruption(runnerPage, programCase));
  }
}

test('posts output before a sleep, and stops during it', async ({ runnerPage }) => {
  const runId = await runnerPage.startRun({
    code: 'import sys, time\nsys.stdout.write("a")\ntime.sleep(60)',
  });
  const { events } = await runnerPage.waitForMessage('output');

  await runnerPage.callFunction('stopPython');

  expect(events).toEqual([{ type: 'output', chunk: { stream: 'stdout', text: 'a' } }]);
  expect(await runnerPage.takeMessage()).toEqual({ type: 'result', runId, status: 'stopped' });
});

test('posts the two streams in the order of their writes', async ({ runnerPage }) => {
  const streams: string[] = [];

  await runnerPage.runCode(
    { code: 'import sys\nsys.stdout.write("a")\nsys.stderr.write("b")\nsys.stdout.write("c")' },
    { onOutput: (chunks) => streams.push(...chunks.map(({ stream }) => stream)) },
  );

  expect(streams).toEqual(['stdout', 'stderr', 'stdout']);
});

test('requests input after the prompt', async ({ runnerPage }) => {
  const runId = await runnerPage.startRun({ code: 'input("? ")', isInteractive: true });

  await runnerPage.waitForMessage('output');

  expect(await runnerPage.waitForMessage('inputRequested')).toEqual({
    type: 'inputRequested',
    runId,
  });
});
