import { splitInputLines } from '@/src/python/inputLines';
import { getRecording } from '@/src/python/recording';
import type { InputRequest, RunRequest } from '@/src/python/types';

import type { Reporter } from './reporter';

/** What reads the next line: `input`, `getpass`, or any other code, such as `sys.stdin.read`. */
export type InputMode = 'visible' | 'masked' | 'stream';

/** Unwinds the wasm stack, so that no `except`, `finally` or `atexit` handler sees the pause. */
export class InputRequiredError extends Error {
  constructor(readonly inputRequest: InputRequest) {
    super('The program reads past its last answer');
  }
}

interface InputReader {
  setInputMode: (mode: InputMode) => void;
  readInput: (bytes: Uint8Array) => number;
}

/**
 * Serves the lines of `stdin`, then the recorded answers. Python gets one line at a time, so its
 * heap, and with it each object's address, does not depend on the answers that follow.
 */
export function createInputReader(
  request: RunRequest,
  reporter: Reporter,
  onLastAnswer: () => void,
): InputReader {
  const stdinLines = splitInputLines(request.stdin);
  const answers = [...getRecording(request).answers];
  let mode: InputMode = 'stream';
  let hasEnded = false;
  let unreadBytes: Uint8Array = new Uint8Array();

  function echoLine(line: string): void {
    reporter.writeAnswer(mode === 'masked' ? '\n' : `${line}\n`);
  }

  function readAnswer(): string | null {
    if (hasEnded || (answers.length === 0 && !request.isInteractive)) return null;
    reporter.endSegment();
    const answer = answers.shift();
    if (answer === undefined) {
      throw new InputRequiredError(mode === 'masked' ? { isMasked: true } : {});
    }
    if (answer === null) hasEnded = true;
    else echoLine(answer);
    // The echo does not count towards the output limit of the next segment.
    reporter.endSegment();
    if (answers.length === 0) onLastAnswer();
    reporter.flushEvents();
    return answer;
  }

  function readLine(): string | null {
    const line = stdinLines.shift();
    if (line === undefined) return readAnswer();
    // Like a piped file, `stdin` is not shown when the program reads it as a stream.
    if (mode !== 'stream') echoLine(line);
    return line;
  }

  function readInput(bytes: Uint8Array): number {
    if (unreadBytes.length === 0) {
      const line = readLine();
      if (line === null) return 0;
      unreadBytes = new TextEncoder().encode(`${line}\n`);
    }
    const byteCount = Math.min(bytes.length, unreadBytes.length);
    bytes.set(unreadBytes.subarray(0, byteCount));
    unreadBytes = unreadBytes.subarray(byteCount);
    return byteCount;
  }

  function setInputMode(nextMode: InputMode): void {
    mode = nextMode;
  }

  return { setInputMode, readInput };
}
