import type { Worker } from 'node:worker_threads';

import type { PageMessage } from '@/src/python/pageProtocol';
import { createPendingRun, type PendingRun } from '@/src/python/pendingRun';
import type { PythonRunner, RunOptions, RunRequest, RunResult } from '@/src/python/types';
import { createSupervisor, type InterpreterWorker } from '@/webview/runner/supervisor';
import type { WorkerMessage } from '@/webview/runner/workerProtocol';

import { buildLibraryArchive } from './libraryArchive';
import { startWorkerThread } from './startWorkerThread';

/** Close to a browser worker's stack, so that recursion too deep for the app also fails here. */
const STACK_SIZE_MB = 0.7;

/** Runs never overlap, so they can share an id. */
const RUN_ID = 1;

export interface NodeRunner extends Pick<PythonRunner, 'sendInput'> {
  /** Concurrent calls run one at a time, in order. */
  runCode: PythonRunner['runCode'];
  /** Waits for the queued runs, then ends the worker thread. */
  close: () => Promise<void>;
}

/**
 * Starts the supervisor, interpreter and harness that ship in the app, for scripts and tests.
 * It is not a sandbox: run only trusted code.
 */
export async function createNodeRunner(): Promise<NodeRunner> {
  const libraryArchivePath = await buildLibraryArchive();
  let latestWorker: Worker;
  let activeRun: PendingRun | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function startWorker(onMessage: (message: WorkerMessage) => void): InterpreterWorker {
    const worker = startWorkerThread('nodeWorker.ts', {
      workerData: libraryArchivePath,
      resourceLimits: { stackSizeMb: STACK_SIZE_MB },
    });
    latestWorker = worker;
    worker.on('message', onMessage);
    worker.on('error', (error) => onMessage({ type: 'failed', message: String(error) }));
    return {
      postRequest: (request) => worker.postMessage(request),
      terminate: () => void worker.off('message', onMessage).terminate(),
    };
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'ready':
      case 'started':
        return;
      case 'startFailed':
        return activeRun?.reject(new Error(`Cannot start Python: ${message.message}`));
      case 'output':
        return activeRun?.recordEvents(message.events);
      case 'inputRequested':
        return activeRun?.requestInput(message);
      case 'result':
        return activeRun?.resolve(message);
    }
  }

  const supervisor = createSupervisor(startWorker, handleMessage);

  function runCode(request: RunRequest, options: RunOptions = {}): Promise<RunResult> {
    const result = queue.then(() => {
      activeRun = createPendingRun(request, options, supervisor.stopPython);
      supervisor.runPython({ ...request, runId: RUN_ID });
      return activeRun.result;
    });
    queue = Promise.allSettled([result]);
    return result;
  }

  function sendInput(text: string | null): void {
    if (!activeRun?.isAwaitingInput()) return;
    activeRun.recordAnswer(text);
    supervisor.sendInput({ runId: RUN_ID, text });
  }

  async function close(): Promise<void> {
    await queue;
    await latestWorker.terminate();
  }

  return { runCode, sendInput, close };
}
