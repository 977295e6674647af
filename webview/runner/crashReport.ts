import { CRASH_ERROR, formatErrorSummary } from '@/src/python/errors';
import type { RunOutcome } from '@/src/python/runRecorder';
import type { PythonError } from '@/src/python/types';

/** A crash dump lists the innermost frame first. */
const MAIN_FRAME_PATTERN = /File "main\.py", line (\d+) in (.+)/;

export interface CrashReport {
  outcome: RunOutcome;
  traceback: string;
}

function translateError(cause: unknown): Omit<PythonError, 'lineNumber'> {
  // Recursion through C code, such as `__repr__` or `functools.cache`, exhausts the JavaScript
  // engine's stack before it reaches Python's recursion limit.
  if (cause instanceof RangeError) {
    return { type: 'RecursionError', message: 'maximum recursion depth exceeded' };
  }
  // The heap was too full for the harness to format the exception.
  if (String(cause).includes('MemoryError')) return { type: 'MemoryError', message: '' };
  return CRASH_ERROR;
}

/** Describes `cause`, which ended the interpreter, as the exception that CPython would raise. */
export function createCrashReport(cause: unknown, crashDump: string): CrashReport {
  const frame = MAIN_FRAME_PATTERN.exec(crashDump);
  const error = { ...translateError(cause), lineNumber: frame ? Number(frame[1]) : null };
  const location = frame
    ? `Traceback (most recent call last):\n  File "main.py", line ${frame[1]}, in ${frame[2]}\n`
    : '';
  return {
    outcome: { status: 'error', error },
    traceback: `${location}${formatErrorSummary(error)}\n`,
  };
}
