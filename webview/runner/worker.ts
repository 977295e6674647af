/** Entry point of the browser worker, which starts Python and runs each request. */
import { info as lockFileInfo } from 'pyodide/pyodide-lock.json';

import type { ResumableRequest } from '@/src/python/recording';

import type { WorkerMessage, WorkerOptions, WorkerPayloads } from './workerProtocol';
import {
  exposeTouchPoints,
  hideImportScripts,
  reportInstantiationErrors,
  serveFromMemory,
} from './workerScope';

const INDEX_URL = 'embedded://pyodide/';

function postToPage(message: WorkerMessage): void {
  self.postMessage(message);
}

function receivePayloads(): Promise<WorkerPayloads> {
  return new Promise((resolve) => {
    self.onmessage = (event: MessageEvent<WorkerPayloads>) => resolve(event.data);
  });
}

function reportStartFailure(error: unknown): void {
  postToPage({ type: 'failed', message: String(error) });
}

function createWasmResponse({ gzippedWasm }: WorkerPayloads): Response {
  const wasmStream = new Response(gzippedWasm).body?.pipeThrough(new DecompressionStream('gzip'));
  return new Response(wasmStream, { headers: { 'Content-Type': 'application/wasm' } });
}

function createLibraryResponse({ libraryArchive }: WorkerPayloads): Response {
  return new Response(libraryArchive);
}

async function startWorker(options: WorkerOptions): Promise<void> {
  // Not awaited, so that Pyodide's scripts load while the page parses the payloads.
  const payloads = receivePayloads();
  hideImportScripts();
  exposeTouchPoints(options.maxTouchPoints);
  reportInstantiationErrors(reportStartFailure);
  serveFromMemory(
    new Map([
      [`${INDEX_URL}pyodide.asm.wasm`, payloads.then(createWasmResponse)],
      [`${INDEX_URL}python_stdlib.zip`, payloads.then(createLibraryResponse)],
    ]),
  );

  // Pyodide inspects the global scope as it is imported.
  const { startInterpreter } = await import('./interpreter');
  const lockFileContents = JSON.stringify({ info: lockFileInfo, packages: {} });
  const interpreter = await startInterpreter({ indexURL: INDEX_URL, lockFileContents }, postToPage);
  self.onmessage = (event: MessageEvent<ResumableRequest>) => interpreter.runRequest(event.data);
  postToPage({ type: 'ready' });
}

startWorker(JSON.parse(self.name) as WorkerOptions).catch(reportStartFailure);
