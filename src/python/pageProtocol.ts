import type { ResumableRequest } from './recording';
import type { RunEvent, RunOutcome } from './runRecorder';
import type { InputRequest } from './types';

export interface PageRunRequest extends ResumableRequest {
  runId: number;
}

/** The functions that the runner page defines on `window`. */
export interface RunnerPageApi {
  runPython: (request: PageRunRequest) => void;
  stopPython: () => void;
  /** `text` is one line without its newline, or `null` to end the input. */
  sendInput: (input: { runId: number; text: string | null }) => void;
}

/** What the runner page posts, as JSON. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'startFailed'; message: string }
  | { type: 'started'; runId: number }
  | { type: 'output'; runId: number; events: RunEvent[] }
  | ({ type: 'inputRequested'; runId: number } & InputRequest)
  | ({ type: 'result'; runId: number } & RunOutcome);
