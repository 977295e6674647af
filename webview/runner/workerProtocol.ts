import type { RunEvent, RunOutcome } from '@/src/python/runRecorder';
import type { InputRequest } from '@/src/python/types';

/** How one execution of a program ended. */
export type ExecutionEnd = { outcome: RunOutcome } | { inputRequest: InputRequest };

export type WorkerMessage =
  | { type: 'ready' }
  | { type: 'failed'; message: string }
  /** Every recorded answer has been replayed, so the time limit starts. */
  | { type: 'started' }
  | { type: 'events'; events: RunEvent[] }
  /** Sleeps take over half of the time limit of the current segment. */
  | { type: 'mostlyAsleep' }
  /** The worker accepts another request. Wasm memory never shrinks from `memoryByteCount`. */
  | { type: 'ended'; end: ExecutionEnd; memoryByteCount: number };

/** Passed as JSON in a browser worker's name, because no message arrives while the page parses. */
export interface WorkerOptions {
  maxTouchPoints: number;
}

/** The first message that a browser worker receives. Each later one is a ResumableRequest. */
export interface WorkerPayloads {
  gzippedWasm: Uint8Array<ArrayBuffer>;
  libraryArchive: Uint8Array<ArrayBuffer>;
}
