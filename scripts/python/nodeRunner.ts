import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';

import { TIME_LIMIT_MS } from '@/src/python/limits';
import { createRunRecorder, type RunOutcome } from '@/src/python/runRecorder';
import type { RunRequest, RunResult } from '@/src/python/types';
import { createCrashReport } from '@/webview/runner/crashReport';
import type { RunMessage } from '@/webview/runner/workerProtocol';

import { buildLibraryArchive } from './libraryArchive';
import { startWorkerThread } from './startWorkerThread';

/** Close to a browser worker's stack, so that recursion too deep for the app also fails here. */
const STACK_SIZE_MB = 0.7;

export interface NodeRunner {
  /** Concurrent calls run one at a time, in order. */
  runCode: (request: RunRequest) => Promise<RunResult>;
  /** Waits for the queued runs, then ends the worker thread. */
  close: () => Promise<void>;
}

interface CompletedRun {
  result: RunResult;
  isWorkerReusable: boolean;
}

async function startInterpreterWorker(libraryArchivePath: string): Promise<Worker> {
  const worker = startWorkerThread('nodeWorker.ts', {
    workerData: libraryArchivePath,
    resourceLimits: { stackSizeMb: STACK_SIZE_MB },
    stderr: true,
  });
  // Discards Pyodide's log of a fatal error, which the run's result reports.
  worker.stderr.resume();
  await once(worker, 'message');
  return worker;
}

function runInWorker(worker: Worker, request: RunRequest): Promise<CompletedRun> {
  return new Promise((resolve) => {
    const recorder = createRunRecorder(request);
    const timer = setTimeout(() => finishRun({ status: 'timeout' }, false), TIME_LIMIT_MS);

    function finishRun(outcome: RunOutcome, isWorkerReusable: boolean): void {
      clearTimeout(timer);
      worker.off('message', handleMessage).off('error', handleError);
      resolve({ result: recorder.createResult(outcome), isWorkerReusable });
    }

    function handleMessage(message: RunMessage): void {
      if (message.type === 'finished') finishRun(message.outcome, !message.hasCrashed);
      else recorder.recordEvent(message);
    }

    function handleError(error: Error): void {
      finishRun(createCrashReport(error, '').outcome, false);
    }

    worker.on('message', handleMessage).on('error', handleError).postMessage(request);
  });
}

/**
 * Starts the interpreter and harness that ship in the app, for scripts and tests. Runs share the
 * interpreter until one times out or crashes it. It is not a sandbox: run only trusted code.
 */
export async function createNodeRunner(): Promise<NodeRunner> {
  const libraryArchivePath = await buildLibraryArchive();
  let worker: Worker | null = await startInterpreterWorker(libraryArchivePath);
  let queue: Promise<unknown> = Promise.resolve();

  async function runRequest(request: RunRequest): Promise<RunResult> {
    worker ??= await startInterpreterWorker(libraryArchivePath);
    const { result, isWorkerReusable } = await runInWorker(worker, request);
    if (!isWorkerReusable) {
      await worker.terminate();
      worker = null;
    }
    return result;
  }

  function runCode(request: RunRequest): Promise<RunResult> {
    const result = queue.then(() => runRequest(request));
    queue = Promise.allSettled([result]);
    return result;
  }

  async function close(): Promise<void> {
    await queue;
    await worker?.terminate();
  }

  return { runCode, close };
}
