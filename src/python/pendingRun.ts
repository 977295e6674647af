import { createRunRecorder, type RunEvent, type RunOutcome } from './runRecorder';
import type { RunOptions, RunRequest, RunResult } from './types';

/** A call of `runCode` whose promise has not settled. */
export interface PendingRun {
  request: RunRequest;
  result: Promise<RunResult>;
  /** Adds `events` to the result, and passes their output to `onOutput`. */
  recordEvents: (events: RunEvent[]) => void;
  resolve: (outcome: RunOutcome) => void;
  reject: (error: Error) => void;
}

/** `onAbort` is called if `signal` aborts before the run settles. */
export function createPendingRun(
  request: RunRequest,
  { onOutput, signal }: RunOptions,
  onAbort: () => void,
): PendingRun {
  const recorder = createRunRecorder(request);
  let resolveResult: (result: RunResult) => void;
  let rejectResult: (error: Error) => void;
  const result = new Promise<RunResult>((resolve, reject) => {
    resolveResult = resolve;
    rejectResult = reject;
  });
  // Each run has its own listener, because two runs can share both `signal` and `onAbort`.
  const handleAbort = (): void => onAbort();
  signal?.addEventListener('abort', handleAbort);

  return {
    request,
    result,
    recordEvents: (events) => {
      events.forEach(recorder.recordEvent);
      const chunks = events.flatMap((event) => (event.type === 'output' ? [event.chunk] : []));
      if (chunks.length > 0) onOutput?.(chunks);
    },
    resolve: (outcome) => {
      signal?.removeEventListener('abort', handleAbort);
      resolveResult(recorder.createResult(outcome));
    },
    reject: (error) => {
      signal?.removeEventListener('abort', handleAbort);
      rejectResult(error);
    },
  };
}
