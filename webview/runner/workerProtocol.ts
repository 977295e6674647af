import type { RunEvent, RunOutcome } from '@/src/python/runRecorder';

/** What a worker posts during a run. After `finished` with `hasCrashed`, it cannot run again. */
export type RunMessage = RunEvent | { type: 'finished'; outcome: RunOutcome; hasCrashed: boolean };

/** The first message that a worker posts. */
export type StartupMessage = { type: 'ready' } | { type: 'startFailed'; message: string };

/** The first message that a browser worker receives. The second is its one RunRequest. */
export interface WorkerOptions {
  gzippedWasm: Uint8Array<ArrayBuffer>;
  libraryArchive: Uint8Array<ArrayBuffer>;
  maxTouchPoints: number;
}
