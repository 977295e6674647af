import type { DrawingCommand } from '@/src/python/drawing/types';
import type { Checkpoint } from '@/src/python/recording';
import type { RunEvent } from '@/src/python/runRecorder';
import type { OutputChunk } from '@/src/python/types';

import { createOutputBuffer } from './outputBuffer';
import { createOutputLimiter } from './outputLimiter';

/** The first writes of each interval are posted singly, and the rest together when it ends. */
const INTERVAL_MS = 50;
const MAX_UNBUFFERED_WRITE_COUNT = 16;
const MAX_UNBUFFERED_BYTE_COUNT = 4_000;

export interface Reporter {
  writeOutput: (stream: OutputChunk['stream'], bytes: Uint8Array) => void;
  /** Holds `command` until the next flush. */
  writeDrawing: (command: DrawingCommand) => void;
  /** Echoes a line of input. */
  writeAnswer: (text: string) => void;
  /** Writes the traceback or exit message, which has an output limit of its own. */
  writeFinalError: (text: string) => void;
  /** Shows the prompt of a live answer, even after truncation, and resets the output limit. */
  endSegment: () => void;
  /** Posts `event` after all output so far. */
  reportEvent: (event: RunEvent) => void;
  flushEvents: () => void;
  /** Calls `flushEvents` if the current interval has ended. */
  flushIfDue: () => void;
}

interface ReporterOptions {
  /** The number of initial writes that an earlier execution of the run has already reported. */
  reportedWriteCount: number;
  createCheckpoint: (writeCount: number) => Checkpoint | undefined;
  postEvents: (events: RunEvent[]) => void;
}

/** Turns what one execution writes into limited, batched events, each of them reported once. */
export function createReporter(options: ReporterOptions): Reporter {
  const limiter = createOutputLimiter();
  const buffer = createOutputBuffer(limiter.writeChunk);
  let events: RunEvent[] = [];
  const drawingCommands: DrawingCommand[] = [];
  let writeCount = 0;
  let interval = { endTime: 0, writeCount: 0, byteCount: 0 };

  function collectOutput(): void {
    buffer.flushBytes();
    events = events.concat(limiter.takeEvents());
    if (drawingCommands.length > 0)
      events.push({ type: 'drawing', commands: drawingCommands.splice(0) });
  }

  /** Replayed writes still reach the limiter, whose screen must match that of the app. */
  function countWrite(): void {
    if (++writeCount !== options.reportedWriteCount) return;
    collectOutput();
    events = [];
  }

  function flushEvents(): void {
    if (writeCount < options.reportedWriteCount) return;
    collectOutput();
    const checkpoint = options.createCheckpoint(writeCount);
    if (checkpoint && events.length + checkpoint.clockReadings.length > 0) {
      events.push({ type: 'checkpoint', checkpoint });
    }
    // If a native stack overflow interrupts the post, `events` remains for the next flush.
    if (events.length > 0) options.postEvents(events);
    events = [];
  }

  function flushIfDue(): void {
    const time = performance.now();
    if (time < interval.endTime) return;
    interval = { endTime: time + INTERVAL_MS, writeCount: 0, byteCount: 0 };
    flushEvents();
  }

  /** Performs one write that is not the program's own output. */
  function writeAfterOutput(write: () => void): void {
    collectOutput();
    write();
    countWrite();
  }

  return {
    flushEvents,
    flushIfDue,
    writeOutput: (stream, bytes) => {
      buffer.writeBytes(stream, bytes);
      countWrite();
      const isUnbuffered =
        interval.writeCount < MAX_UNBUFFERED_WRITE_COUNT &&
        interval.byteCount < MAX_UNBUFFERED_BYTE_COUNT;
      interval.writeCount++;
      interval.byteCount += bytes.length;
      if (isUnbuffered) flushEvents();
    },
    writeDrawing: (command) => {
      drawingCommands.push(command);
      countWrite();
    },
    writeAnswer: (text) =>
      writeAfterOutput(() => limiter.writeChunk({ stream: 'stdout', text, kind: 'answer' })),
    writeFinalError: (text) =>
      writeAfterOutput(() => {
        limiter.resetLimit();
        limiter.writeChunk({ stream: 'stderr', text });
      }),
    endSegment: () =>
      writeAfterOutput(() => {
        limiter.restorePrompt();
        limiter.resetLimit();
      }),
    reportEvent: (event) => {
      writeAfterOutput(() => events.push(event));
      flushEvents();
    },
  };
}
