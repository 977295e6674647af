/** Entry point of the runner page, which gives each run a new worker and enforces the time limit. */
import { CRASH_ERROR } from '@/src/python/errors';
import { TIME_LIMIT_MS } from '@/src/python/limits';
import type { PageMessage, PageRunRequest, RunnerPageApi } from '@/src/python/pageProtocol';
import type { RunOutcome } from '@/src/python/runRecorder';
import { postToApp } from '@/webview/postToApp';

import { extractPayload } from './payloads';
import { createRunReporter, type RunReporter } from './runReporter';
import type { RunMessage, StartupMessage, WorkerOptions } from './workerProtocol';

const workerUrl = URL.createObjectURL(
  new Blob([extractPayload('workerScript')], { type: 'text/javascript' }),
);
const workerOptions: WorkerOptions = {
  gzippedWasm: extractPayload('gzippedWasm'),
  libraryArchive: extractPayload('libraryArchive'),
  maxTouchPoints: navigator.maxTouchPoints,
};

let worker: Worker;
let workerState: 'starting' | 'standby' | 'running' | 'terminated';
let hasPostedReady = false;
let activeRun: { request: PageRunRequest; reporter: RunReporter } | null = null;
let timeLimitTimer: number | undefined;

function startWorker(): void {
  workerState = 'starting';
  worker = new Worker(workerUrl);
  worker.onmessage = (event: MessageEvent<StartupMessage | RunMessage>) =>
    handleWorkerMessage(event.data);
  worker.onerror = (event) => handleWorkerFailure(event.message);
  worker.postMessage(workerOptions);
}

function terminateWorker(): void {
  workerState = 'terminated';
  worker.onmessage = null;
  worker.onerror = null;
  worker.terminate();
}

function handleWorkerMessage(message: StartupMessage | RunMessage): void {
  switch (message.type) {
    case 'ready':
      return handleWorkerReady();
    case 'startFailed':
      return handleWorkerFailure(message.message);
    case 'finished':
      return finishRun(message.outcome);
    default:
      return activeRun?.reporter.reportEvent(message);
  }
}

function handleWorkerReady(): void {
  workerState = 'standby';
  if (!hasPostedReady) postToApp<PageMessage>({ type: 'ready' });
  hasPostedReady = true;
  startPendingRun();
}

function handleWorkerFailure(message: string): void {
  if (workerState === 'running') {
    finishRun({ status: 'error', error: CRASH_ERROR });
    return;
  }
  terminateWorker();
  activeRun = null;
  postToApp<PageMessage>({ type: 'startFailed', message });
}

function startPendingRun(): void {
  if (!activeRun || workerState !== 'standby') return;
  workerState = 'running';
  worker.postMessage(activeRun.request);
  timeLimitTimer = window.setTimeout(() => finishRun({ status: 'timeout' }), TIME_LIMIT_MS);
  postToApp<PageMessage>({ type: 'started', runId: activeRun.request.runId });
}

function finishRun(outcome: RunOutcome): void {
  const finishedRun = activeRun;
  activeRun = null;
  window.clearTimeout(timeLimitTimer);
  if (workerState === 'running') {
    terminateWorker();
    startWorker();
  }
  finishedRun?.reporter.reportOutcome(outcome);
}

function stopPython(): void {
  finishRun({ status: 'stopped' });
}

function runPython(request: PageRunRequest): void {
  stopPython();
  activeRun = { request, reporter: createRunReporter(request) };
  if (workerState === 'terminated') startWorker();
  startPendingRun();
}

Object.assign(window, { runPython, stopPython } satisfies RunnerPageApi);
startWorker();
