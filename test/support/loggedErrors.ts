import { LOG_TAG } from '@/src/logging/logError';

/** Returns the message and the error chain of each `logError` call of the current screen test. */
export function listLoggedErrors() {
  const { calls } = jest.mocked(console.error).mock;
  return calls.filter(([tag]) => tag === LOG_TAG).map((args) => args.slice(1).map(String));
}
