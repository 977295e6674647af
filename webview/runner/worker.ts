/** Entry point of the browser worker, which starts Python and runs each request. */
import { info as lockFileInfo } from 'pyodide/pyodide-lock.json';

import type { ResumableRequest } from '@/src/python/recording';

import type { WorkerMessage, WorkerOptions } from './workerProtocol';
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

function reportStartFailure(error: unknown): void {
  postToPage({ type: 'failed', message: String(error) });
}

function createWasmResponse(gzippedWasm: Uint8Array<ArrayBuffer>): Response {
  const wasmStream = new Response(gzippedWasm).body?.pipeThrough(new DecompressionStream('gzip'));
  return new Response(wasmStream, { headers: { 'Content-Type': 'application/wasm' } });
}

async function startWorker(options: WorkerOptions): Promise<void> {
  hideImportScripts();
  exposeTouchPoints(options.maxTouchPoints);
  reportInstantiationErrors(reportStartFailure);
  serveFromMemory(
    new Map([
      [`${INDEX_URL}pyodide.asm.wasm`, createWasmResponse(options.gzippedWasm)],
      [`${INDEX_URL}python_stdlib.zip`, new Response(options.libraryArchive)],
    ]),
  );

  // Pyodide inspects the global scope as it is imported.
  const { startInterpreter } = await import('./interpreter');
  const lockFileContents = JSON.stringify({ info: lockFileInfo, packages: {} });
  const interpreter = await startInterpreter({ indexURL: INDEX_URL, lockFileContents }, postToPage);
  self.onmessage = (event: MessageEvent<ResumableRequest>) => interpreter.runRequest(event.data);
  postToPage({ type: 'ready' });
}

self.onmessage = (event: MessageEvent<WorkerOptions>) => {
  startWorker(event.data).catch(reportStartFailure);
};
