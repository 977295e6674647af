import { TIME_LIMIT_MS } from './limits';
import type { RunRecording, RunRequest } from './types';

/** The progress of an interactive run, as of the events before it. */
export interface Checkpoint {
  seed: string;
  /** The readings since the previous checkpoint. */
  clockReadings: number[];
  /** The number of writes to the terminal and the drawing since the start of the program. */
  writeCount: number;
}

/** A request that any interpreter can continue from where the run last was. */
export interface ResumableRequest extends RunRequest {
  /** The number of initial writes to drop, because the app already has their output. */
  reportedWriteCount?: number;
}

export function getRecording({ recording }: RunRequest): RunRecording {
  return recording ?? { clockReadings: [], answers: [] };
}

export function applyCheckpoint(
  request: ResumableRequest,
  { seed, clockReadings: newReadings, writeCount }: Checkpoint,
): ResumableRequest {
  const { clockReadings: oldReadings, answers } = getRecording(request);
  const clockReadings = newReadings.length > 0 ? [...oldReadings, newReadings] : oldReadings;
  return {
    ...request,
    recording: { seed, clockReadings, answers },
    reportedWriteCount: writeCount,
  };
}

export function appendAnswer(request: ResumableRequest, text: string | null): ResumableRequest {
  const recording = getRecording(request);
  return { ...request, recording: { ...recording, answers: [...recording.answers, text] } };
}

export function getTimeLimitMs({ timeLimitMs = TIME_LIMIT_MS }: RunRequest): number {
  return timeLimitMs;
}

/** Allows each recorded segment twice its time limit, so that only a replay that hangs exceeds it. */
export function getReplayTimeLimitMs(request: RunRequest): number {
  return getTimeLimitMs(request) * (1 + 2 * getRecording(request).answers.length);
}
