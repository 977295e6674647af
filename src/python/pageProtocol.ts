import type { RunEvent } from './runRecorder';
import type { RunRequest, RunResult } from './types';

export interface PageRunRequest extends RunRequest {
  runId: number;
}

/** The functions that the runner page defines on `window`. */
export interface RunnerPageApi {
  runPython: (request: PageRunRequest) => void;
  stopPython: () => void;
}

/** What the runner page posts, as JSON. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'startFailed'; message: string }
  | { type: 'started'; runId: number }
  | { type: 'output'; runId: number; events: RunEvent[] }
  | ({ type: 'result'; runId: number } & RunResult);
