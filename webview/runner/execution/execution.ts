import {
  type Checkpoint,
  getRecording,
  getTimeLimitMs,
  type ResumableRequest,
} from '@/src/python/recording';

import type { SystemCalls } from '../pyodide/systemCalls';
import type { WorkerMessage } from '../workerProtocol';
import { blockThread } from './blockThread';
import { createClock } from './clock';
import { createInputReader, type InputMode } from './inputReader';
import { createRandomSource, createSeed } from './randomSource';
import { createReporter, type Reporter } from './reporter';

/** A loop of shorter sleeps would post more messages than the app can show. */
const MIN_FLUSHING_SLEEP_MS = 10;

/** The system calls of one execution of a program. They replay its recording, then run live. */
export interface Execution extends SystemCalls {
  reporter: Reporter;
  setInputMode: (mode: InputMode) => void;
  sleep: (durationMs: number) => void;
}

export function createExecution(
  request: ResumableRequest,
  postMessage: (message: WorkerMessage) => void,
): Execution {
  const { seed = createSeed(), clockReadings } = getRecording(request);
  const timeLimitMs = getTimeLimitMs(request);
  const clock = createClock(clockReadings.flat());
  const startTime = clock.readTime();
  let deadline = performance.now() + timeLimitMs;
  let totalSleepMs = 0;
  let blockedMicroseconds = 0;

  function createCheckpoint(writeCount: number): Checkpoint | undefined {
    const newReadings = clock.takeNewReadings();
    return request.isInteractive ? { seed, clockReadings: newReadings, writeCount } : undefined;
  }

  const reporter = createReporter({
    reportedWriteCount: request.reportedWriteCount ?? 0,
    createCheckpoint,
    postEvents: (events) => postMessage({ type: 'events', events }),
  });
  const inputReader = createInputReader(request, reporter, () => {
    deadline = performance.now() + timeLimitMs;
    postMessage({ type: 'started' });
  });

  /** Reports before the sleep, because a timeout terminates the worker during it. */
  function countSleep(durationMs: number): void {
    if (totalSleepMs > timeLimitMs / 2) return;
    totalSleepMs += Math.min(durationMs, deadline - performance.now());
    if (totalSleepMs > timeLimitMs / 2) postMessage({ type: 'mostlyAsleep' });
  }

  function sleep(durationMs: number): void {
    const sleepStartTime = clock.readTime();
    if (!clock.isReplaying()) {
      if (durationMs >= MIN_FLUSHING_SLEEP_MS) reporter.flushEvents();
      countSleep(durationMs);
      blockThread(durationMs);
    }
    // This reading marks the sleep as finished, so that a replay skips it.
    blockedMicroseconds += clock.readTime() - sleepStartTime;
    reporter.flushIfDue();
  }

  function readInput(bytes: Uint8Array): number {
    const readStartTime = clock.readTime();
    const byteCount = inputReader.readInput(bytes);
    // Files that are written from here on get a time after the wait for the answer.
    blockedMicroseconds += clock.readTime() - readStartTime;
    return byteCount;
  }

  return {
    reporter,
    sleep,
    readInput,
    setInputMode: inputReader.setInputMode,
    readWallClock: clock.readTime,
    readMonotonicClock: () => clock.readTime() - startTime,
    readProcessClock: () => clock.readTime() - startTime - blockedMicroseconds,
    getLastTime: clock.getLastTime,
    fillRandomBytes: createRandomSource(seed),
    writeOutput: reporter.writeOutput,
    handleTick: reporter.flushIfDue,
  };
}
