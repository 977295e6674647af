import { setActiveTimeout } from '@/src/python/activeTimeout';
import { CRASH_ERROR } from '@/src/python/errors';
import type { PageMessage, RunnerPageApi } from '@/src/python/pageProtocol';
import {
  appendAnswer,
  applyCheckpoint,
  getReplayTimeLimitMs,
  getTimeLimitMs,
  type ResumableRequest,
} from '@/src/python/recording';
import type { RunOutcome } from '@/src/python/runRecorder';

import type { WorkerMessage } from './workerProtocol';

/** About twice the initial size. Only a new worker frees the memory of a run that exceeded it. */
const MAX_IDLE_MEMORY_BYTES = 64 * 1024 * 1024;

/** A browser worker or a Node worker thread that runs `startInterpreter`. */
export interface InterpreterWorker {
  postRequest: (request: ResumableRequest) => void;
  /** Also stops the worker's messages. */
  terminate: () => void;
}

interface SupervisedRun {
  runId: number;
  request: ResumableRequest;
  isAwaitingInput: boolean;
  timeoutOutcome: RunOutcome;
}

/** Implements the page's protocol: owns the worker and the time limit, and replays for input. */
export function createSupervisor(
  startWorker: (onMessage: (message: WorkerMessage) => void) => InterpreterWorker,
  postMessage: (message: PageMessage) => void,
): RunnerPageApi {
  let worker = startWorker(handleWorkerMessage);
  let workerState: 'starting' | 'idle' | 'busy' | 'failed' = 'starting';
  let memoryByteCount = 0;
  let hasPostedReady = false;
  let activeRun: SupervisedRun | null = null;
  let cancelTimeLimit: (() => void) | undefined;

  function replaceWorker(): void {
    worker.terminate();
    worker = startWorker(handleWorkerMessage);
    workerState = 'starting';
    memoryByteCount = 0;
  }

  function startTimeLimit(run: SupervisedRun, durationMs: number): void {
    cancelTimeLimit?.();
    cancelTimeLimit = setActiveTimeout(() => finishRun(run.timeoutOutcome), durationMs);
  }

  function dispatchActiveRun(): void {
    if (!activeRun || workerState !== 'idle') return;
    workerState = 'busy';
    worker.postRequest(activeRun.request);
    startTimeLimit(activeRun, getReplayTimeLimitMs(activeRun.request));
  }

  function startSegment(runId: number, request: ResumableRequest): void {
    activeRun = { runId, request, isAwaitingInput: false, timeoutOutcome: { status: 'timeout' } };
    if (workerState === 'failed') replaceWorker();
    dispatchActiveRun();
  }

  function finishRun(outcome: RunOutcome): void {
    if (!activeRun) return;
    const { runId } = activeRun;
    activeRun = null;
    cancelTimeLimit?.();
    if (workerState === 'busy' || memoryByteCount > MAX_IDLE_MEMORY_BYTES) replaceWorker();
    postMessage({ type: 'result', runId, ...outcome });
  }

  function handleWorkerReady(): void {
    workerState = 'idle';
    if (!hasPostedReady) postMessage({ type: 'ready' });
    hasPostedReady = true;
    dispatchActiveRun();
  }

  function handleWorkerFailure(message: string): void {
    if (workerState === 'busy') return finishRun({ status: 'error', error: CRASH_ERROR });
    worker.terminate();
    workerState = 'failed';
    activeRun = null;
    postMessage({ type: 'startFailed', message });
  }

  function handleWorkerMessage(message: WorkerMessage): void {
    if (message.type === 'ready') return handleWorkerReady();
    if (message.type === 'failed') return handleWorkerFailure(message.message);
    if (!activeRun) return;
    const { runId } = activeRun;
    switch (message.type) {
      case 'started':
        startTimeLimit(activeRun, getTimeLimitMs(activeRun.request));
        return postMessage({ type: 'started', runId });
      case 'events':
        for (const event of message.events) {
          if (event.type !== 'checkpoint') continue;
          activeRun.request = applyCheckpoint(activeRun.request, event.checkpoint);
        }
        return postMessage({ type: 'output', runId, events: message.events });
      case 'mostlyAsleep':
        activeRun.timeoutOutcome.wasMostlyAsleep = true;
        return;
      case 'ended':
        workerState = 'idle';
        memoryByteCount = message.memoryByteCount;
        if ('outcome' in message.end) return finishRun(message.end.outcome);
        cancelTimeLimit?.();
        activeRun.isAwaitingInput = true;
        return postMessage({ type: 'inputRequested', runId, ...message.end.inputRequest });
    }
  }

  function stopPython(): void {
    finishRun({ status: 'stopped' });
  }

  return {
    stopPython,
    runPython: ({ runId, ...request }) => {
      stopPython();
      startSegment(runId, request);
    },
    sendInput: ({ runId, text }) => {
      if (activeRun?.runId !== runId || !activeRun.isAwaitingInput) return;
      startSegment(runId, appendAnswer(activeRun.request, text));
    },
  };
}
