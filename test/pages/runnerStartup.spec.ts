import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { RUNNER_PAGE_FILENAME } from '@/scripts/runner/buildRunnerPage';
import { test } from '@/test/support/python/runnerFixtures';
import { createWorkerProbe, readWorkerProbe } from '@/test/support/python/workerProbe';

test('starts the time limit only after the interpreter is ready', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage();

  await runnerPage.runCode('pass');

  expect(await runnerPage.session.evaluate('messages.map(({ type }) => type)')).toEqual([
    'ready',
    'started',
    'result',
  ]);
});

test('reports wasm that cannot be instantiated', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage({
    transformHtml: (html) => html.replace('data-payload="gzippedWasm"', ''),
  });

  await runnerPage.waitForMessage('startFailed');

  expect(await runnerPage.getMessages('ready')).toEqual([]);
});

test('splits its payloads into elements of 32 KiB', async ({ pageDirectory }) => {
  const html = await readFile(path.join(pageDirectory, RUNNER_PAGE_FILENAME), 'utf8');

  const chunks = html.match(/(?<=data-payload="\w+">)[^<]+/g) ?? [];

  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBe(32_768);
});

test('removes the payload elements after decoding them', async ({ runnerPage }) => {
  expect(
    await runnerPage.session.evaluate('document.querySelectorAll("[data-payload]").length'),
  ).toBe(0);
});

test('imports the standard library from bytecode', async ({ runnerPage }) => {
  expect(await runnerPage.runCode('import csv\nprint(csv.__file__)')).toMatchObject({
    stdout: '/lib/python314.zip/csv.pyc\n',
  });
});

test('enables the signal polling that lets WebKit terminate a loop', async ({ runnerPage }) => {
  const code =
    'from ctypes import *\nprint(c_int.in_dll(pythonapi, "Py_EMSCRIPTEN_SIGNAL_HANDLING").value)';

  expect(await runnerPage.runCode(code)).toMatchObject({ stdout: '1\n' });
});

test('gives the worker the touch points by which Pyodide detects an iPad', async ({
  openRunnerPage,
}) => {
  const runnerPage = await openRunnerPage({
    initScript: `
      Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 });
      ${createWorkerProbe('navigator.maxTouchPoints')}`,
  });

  expect(await readWorkerProbe(runnerPage)).toBe(5);
});

test('hides importScripts from Pyodide', async ({ openRunnerPage }) => {
  const runnerPage = await openRunnerPage({
    initScript: createWorkerProbe('typeof importScripts'),
  });

  expect(await readWorkerProbe(runnerPage)).toBe('undefined');
});
