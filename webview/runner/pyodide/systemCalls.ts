/** Routes Python's standard streams, clocks and random bytes through one replaceable object. */
import type { PyodideAPI } from 'pyodide';

import type { OutputChunk } from '@/src/python/types';

export interface SystemCalls {
  /** Returns microseconds since the epoch. */
  readWallClock: () => number;
  /** Returns microseconds since the start of the program. */
  readMonotonicClock: () => number;
  /** Like `readMonotonicClock`, without the time spent in sleeps and input requests. */
  readProcessClock: () => number;
  /** Returns the latest result of `readWallClock`, without a new reading. */
  getLastTime: () => number;
  fillRandomBytes: (bytes: Uint8Array) => void;
  /** Returns the number of bytes copied to `bytes`, which is 0 at the end of the input. */
  readInput: (bytes: Uint8Array) => number;
  writeOutput: (stream: OutputChunk['stream'], bytes: Uint8Array) => void;
  /** Called every few dozen loop iterations or calls, and whenever C code checks for signals. */
  handleTick: () => void;
}

/** Returns `undefined` while no program runs, as during startup. */
export type GetSystemCalls = () => SystemCalls | undefined;

/** Replaces the devices behind the standard streams and `/dev/urandom`, which SQLite reads. */
export function connectDevices({ FS }: PyodideAPI, getSystemCalls: GetSystemCalls): void {
  function replaceDevice(
    path: string,
    readBytes: (bytes: Uint8Array) => number,
    stream?: OutputChunk['stream'],
  ): void {
    FS.registerDevice(FS.stat(path).rdev, {
      read: (_file, heap, offset, length) => readBytes(new Uint8Array(heap.buffer, offset, length)),
      write: (_file, heap, offset, length) => {
        // `print(text, end="")` also writes its empty `end`.
        if (stream && length > 0) {
          getSystemCalls()?.writeOutput(stream, heap.subarray(offset, offset + length));
        }
        return length;
      },
    });
  }

  function readInput(bytes: Uint8Array): number {
    return getSystemCalls()?.readInput(bytes) ?? 0;
  }

  function readRandomBytes(bytes: Uint8Array): number {
    getSystemCalls()?.fillRandomBytes(bytes);
    return bytes.length;
  }

  replaceDevice('/dev/stdin', readInput);
  replaceDevice('/dev/stdout', readInput, 'stdout');
  replaceDevice('/dev/stderr', readInput, 'stderr');
  replaceDevice('/dev/tty', readInput, 'stdout');
  replaceDevice('/dev/random', readRandomBytes);
  replaceDevice('/dev/urandom', readRandomBytes);
  // An open descriptor keeps the device that it was opened with.
  [0, 1, 2].forEach((descriptor) => FS.closeStream(descriptor));
  FS.open('/dev/stdin', 'r');
  FS.open('/dev/stdout', 'w');
  FS.open('/dev/stderr', 'w');
}

/**
 * Python's evaluation loop polls element 0 of the interrupt buffer, here a getter. These calls also
 * let WebKit terminate the worker, which it can do only while JavaScript runs.
 */
export function connectTicks(pyodide: PyodideAPI, getSystemCalls: GetSystemCalls): void {
  const interruptBuffer = Object.defineProperty({}, 0, {
    get: () => {
      getSystemCalls()?.handleTick();
      return 0;
    },
    set: () => {},
  });
  pyodide.setInterruptBuffer(interruptBuffer as Int32Array);
}

/** The file system stamps files with `Date.now()`, and a replay must give the same stamps. */
export function connectFileTimes(getSystemCalls: GetSystemCalls): void {
  const getNativeTime = Date.now.bind(Date);
  Date.now = () => {
    const systemCalls = getSystemCalls();
    return systemCalls ? Math.floor(systemCalls.getLastTime() / 1000) : getNativeTime();
  };
}
