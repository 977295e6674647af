export const LOG_TAG = '[Snakelet]';

/** Returns `error` and its nested causes, outermost first. */
export function listErrorChain(error: unknown): unknown[] {
  const hasCause = error instanceof Error && error.cause !== undefined;
  return hasCause ? [error, ...listErrorChain(error.cause)] : [error];
}

/** Writes a caught error to the device's own log. Nothing is sent anywhere. */
export function logError(message: string, error: unknown): void {
  // React Native's console does not print `cause`.
  console.error(LOG_TAG, message, ...listErrorChain(error));
}
