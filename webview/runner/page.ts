/** Entry point of the runner page. */
import { postToApp } from '@/webview/postToApp';

import { batchOutputMessages } from './batchOutputMessages';
import { extractPayload } from './payloads';
import { createSupervisor, type InterpreterWorker } from './supervisor';
import type { WorkerMessage, WorkerOptions, WorkerPayloads } from './workerProtocol';

const workerUrl = URL.createObjectURL(
  new Blob([extractPayload('workerScript')], { type: 'text/javascript' }),
);
const workerOptions: WorkerOptions = { maxTouchPoints: navigator.maxTouchPoints };
// The large payloads follow this script, so that the worker starts while they are parsed.
const workerPayloads = new Promise((resolve) =>
  document.addEventListener('DOMContentLoaded', resolve),
).then((): WorkerPayloads => ({
  gzippedWasm: extractPayload('gzippedWasm'),
  libraryArchive: extractPayload('libraryArchive'),
}));

function startWorker(onMessage: (message: WorkerMessage) => void): InterpreterWorker {
  const worker = new Worker(workerUrl, { name: JSON.stringify(workerOptions) });
  worker.onmessage = (event: MessageEvent<WorkerMessage>) => onMessage(event.data);
  worker.onerror = ({ message }) => onMessage({ type: 'failed', message });
  void workerPayloads.then((payloads) => worker.postMessage(payloads));
  return {
    postRequest: (request) => worker.postMessage(request),
    terminate: () => {
      worker.onmessage = null;
      worker.onerror = null;
      worker.terminate();
    },
  };
}

Object.assign(window, createSupervisor(startWorker, batchOutputMessages(postToApp)));
