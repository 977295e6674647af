export type StorageFailureReason = 'corrupt' | 'diskFull' | 'unknown';

export interface StorageFailure {
  reason: StorageFailureReason;
  isRetrying: boolean;
  /** Opens the storage again. */
  onRetry: () => void;
}

const CORRUPTION_PATTERN = /quick_check failed|malformed|not a database|unsupported file format/i;
const DISK_FULL_PATTERN = /disk is full|no space left/i;

/** Drizzle wraps the driver's error in `cause`. */
function joinErrorMessages(error: unknown): string {
  return error instanceof Error ? `${error.message}\n${joinErrorMessages(error.cause)}` : '';
}

/** Classifies by SQLite's message, because expo-sqlite does not expose the result code. */
export function getStorageFailureReason(error: unknown): StorageFailureReason {
  const messages = joinErrorMessages(error);
  if (CORRUPTION_PATTERN.test(messages)) return 'corrupt';
  return DISK_FULL_PATTERN.test(messages) ? 'diskFull' : 'unknown';
}
