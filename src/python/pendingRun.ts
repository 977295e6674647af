import { appendAnswer, applyCheckpoint, getRecording, type ResumableRequest } from './recording';
import { createRunRecorder, listEventChunks, type RunEvent, type RunOutcome } from './runRecorder';
import type { InputRequest, RunOptions, RunRequest, RunResult } from './types';

/** A call of `runCode` whose promise has not settled. */
export interface PendingRun {
  result: Promise<RunResult>;
  /** Returns the request, with the progress so far of an interactive run. */
  getRequest: () => ResumableRequest;
  isAwaitingInput: () => boolean;
  /** Adds `events` to the result, and passes them on to `onOutput` and `onDrawing`. */
  recordEvents: (events: RunEvent[]) => void;
  requestInput: (inputRequest: InputRequest) => void;
  recordAnswer: (text: string | null) => void;
  resolve: (outcome: RunOutcome) => void;
  reject: (error: Error) => void;
}

function describeInteraction(request: RunRequest): Pick<RunResult, 'answers' | 'recording'> {
  if (!request.isInteractive) return {};
  const recording = getRecording(request);
  return { recording, answers: recording.answers.filter((answer) => answer !== null) };
}

/** `onAbort` is called if `signal` aborts before the run settles. */
export function createPendingRun(
  initialRequest: RunRequest,
  { onOutput, onDrawing, onInputRequest, signal }: RunOptions,
  onAbort: () => void,
): PendingRun {
  const recorder = createRunRecorder(initialRequest);
  let request: ResumableRequest = initialRequest;
  let isAwaitingInput = false;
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
    result,
    getRequest: () => request,
    isAwaitingInput: () => isAwaitingInput,
    recordEvents: (events) => {
      for (const event of events) {
        if (event.type === 'checkpoint') request = applyCheckpoint(request, event.checkpoint);
        else recorder.recordEvent(event);
      }
      const chunks = events.flatMap(listEventChunks);
      if (chunks.length > 0 && !request.cases) onOutput?.(chunks);
      const commands = events.flatMap((event) => (event.type === 'drawing' ? event.commands : []));
      if (commands.length > 0) onDrawing?.(commands);
    },
    requestInput: ({ isMasked }) => {
      isAwaitingInput = true;
      onInputRequest?.({ isMasked });
    },
    recordAnswer: (text) => {
      isAwaitingInput = false;
      request = appendAnswer(request, text);
    },
    resolve: (outcome) => {
      signal?.removeEventListener('abort', handleAbort);
      resolveResult({ ...recorder.createResult(outcome), ...describeInteraction(request) });
    },
    reject: (error) => {
      signal?.removeEventListener('abort', handleAbort);
      rejectResult(error);
    },
  };
}
