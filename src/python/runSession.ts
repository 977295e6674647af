import type { DrawingCommand } from './drawing/types';
import { appendAnswer } from './recording';
import type { InputRequest, OutputChunk, PythonRunner, RunRequest, RunResult } from './types';

export interface RunProgress {
  /** The output so far, in the order in which it was printed. */
  chunks: OutputChunk[];
  /** The drawing so far. Absent until the program uses a turtle. */
  drawing?: DrawingCommand[];
  /** Every input request so far, oldest first. */
  inputRequests: InputRequest[];
  /** Present while the run waits for `sendInput`. */
  inputRequest?: InputRequest;
}

export interface RunSession {
  /** Rejects when the interpreter cannot start. */
  result: Promise<RunResult>;
  getProgress: () => RunProgress;
  /** Does nothing unless the run waits for input. */
  sendInput: (text: string | null) => void;
  stopRun: () => void;
}

/**
 * Runs `request` on the shared `runner`. If another run takes the runner while this one waits for
 * input, this one keeps waiting, and its answer replays it from its recording.
 */
export function startRunSession(
  runner: PythonRunner,
  request: RunRequest,
  onProgress: (progress: RunProgress) => void,
): RunSession {
  const abortController = new AbortController();
  const { signal } = abortController;
  let progress: RunProgress = { chunks: [], inputRequests: [] };
  let deliverInput = runner.sendInput;

  function updateProgress(changes: Partial<RunProgress>): void {
    progress = { ...progress, ...changes };
    onProgress(progress);
  }

  async function runFromStart(currentRequest: RunRequest): Promise<RunResult> {
    deliverInput = runner.sendInput;
    updateProgress({ chunks: [], drawing: undefined });
    const result = await runner.runCode(currentRequest, {
      signal,
      onOutput: (chunks) => updateProgress({ chunks: progress.chunks.concat(chunks) }),
      onDrawing: (commands) =>
        updateProgress({ drawing: (progress.drawing ?? []).concat(commands) }),
      onInputRequest: (inputRequest) =>
        updateProgress({ inputRequest, inputRequests: [...progress.inputRequests, inputRequest] }),
    });
    if (signal.aborted || !progress.inputRequest) return result;

    return new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve(result));
      deliverInput = (text) =>
        resolve(runFromStart(appendAnswer({ ...request, recording: result.recording }, text)));
    });
  }

  return {
    result: runFromStart(request),
    getProgress: () => progress,
    sendInput: (text) => {
      if (!progress.inputRequest || signal.aborted) return;
      updateProgress({ inputRequest: undefined });
      deliverInput(text);
    },
    stopRun: () => abortController.abort(),
  };
}
