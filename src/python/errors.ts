import type { PythonError, RunResult } from './types';

/** Stands for a timeout, which raises no exception. `type` is the exceptionType of its hint. */
export const TIME_LIMIT_ERROR: PythonError = { type: 'TimeLimit', message: '', lineNumber: null };

/** Reported when the interpreter or its process ends for an unknown reason. */
export const CRASH_ERROR: PythonError = {
  type: 'SystemError',
  message: 'Python stopped unexpectedly',
  lineNumber: null,
};

/** Returns the last line of a traceback: `type: message`, or `type` for an empty message. */
export function formatErrorSummary({ type, message }: PythonError): string {
  return message ? `${type}: ${message}` : type;
}

/** Returns the uncaught exception of a run, or TIME_LIMIT_ERROR after a timeout. */
export function getRunError({
  status,
  error,
}: Pick<RunResult, 'status' | 'error'>): PythonError | undefined {
  return status === 'timeout' ? TIME_LIMIT_ERROR : error;
}
