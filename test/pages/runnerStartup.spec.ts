import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { RUNNER_PAGE_PATH, test } from '@/test/support/python/runnerFixtures';
import { probeWorker } from '@/test/support/python/workerProbe';

test('starts the time limit only after the interpreter is ready', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage();

  await runnerPage.startRun({ code: 'pass' });

  expect(await runnerPage.takeMessage()).toEqual({ type: 'ready' });
  expect(await runnerPage.takeMessage()).toEqual({ type: 'started', runId: 1 });
});

test('reports wasm that cannot be instantiated', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage((html) => html.replace('data-payload="gzippedWasm"', ''));

  expect(await runnerPage.takeMessage()).toMatchObject({ type: 'startFailed' });
});

test('splits its payloads into elements of 32 KiB', async () => {
  const html = await readFile(RUNNER_PAGE_PATH, 'utf8');

  const chunks = html.match(/(?<=data-payload="\w+">)[^<]+/g) ?? [];

  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBe(32_768);
});

test('removes the payload elements after decoding them', async ({ runnerPage }) => {
  expect(
    await runnerPage.session.evaluate('document.querySelectorAll("[data-payload]").length'),
  ).toBe(0);
});

test('imports the standard library from bytecode', async ({ runnerPage }) => {
  expect(await runnerPage.runCode({ code: 'import csv\nprint(csv.__file__)' })).toMatchObject({
    stdout: '/lib/python314.zip/csv.pyc\n',
  });
});

test('gives modules imported at startup their paths in the archive', async ({ runnerPage }) => {
  const code = 'import json\nprint(json.__file__, json.decoder.__file__)';

  expect(await runnerPage.runCode({ code })).toMatchObject({
    stdout: '/lib/python314.zip/json/__init__.pyc /lib/python314.zip/json/decoder.pyc\n',
  });
});

test('enables the garbage collector after startup', async ({ runnerPage }) => {
  expect(await runnerPage.runCode({ code: 'import gc\nprint(gc.isenabled())' })).toMatchObject({
    stdout: 'True\n',
  });
});

test('enables the signal polling that lets WebKit terminate a loop', async ({ runnerPage }) => {
  const code =
    'from ctypes import *\nprint(c_int.in_dll(pythonapi, "Py_EMSCRIPTEN_SIGNAL_HANDLING").value)';

  expect(await runnerPage.runCode({ code })).toMatchObject({ stdout: '1\n' });
});

test('gives the worker the touch points by which Pyodide detects an iPad', async ({
  runnerPage,
}) => {
  expect(await probeWorker(runnerPage)).toMatchObject({ maxTouchPoints: 5 });
});
