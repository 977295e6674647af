import { DrizzleQueryError } from 'drizzle-orm';

import { listErrorChain } from '@/src/logging/logError';

export type StorageFailureReason = 'corrupt' | 'diskFull' | 'unknown';

export interface StorageFailure {
  reason: StorageFailureReason;
  isRetrying: boolean;
  /** Opens the storage again. */
  onRetry: () => void;
}

const CORRUPTION_PATTERN =
  /quick_check failed|image is malformed|malformed database|not a database|unsupported file format/i;
const DISK_FULL_PATTERN = /disk is full|no space left/i;

/** Classifies by SQLite's message, because expo-sqlite does not expose the result code. */
export function getStorageFailureReason(error: unknown): StorageFailureReason {
  const messages = listErrorChain(error)
    // Drizzle's wrapper quotes the statement's parameters, which can be a learner's text.
    .filter((cause) => !(cause instanceof DrizzleQueryError))
    .map(String)
    .join('\n');
  if (CORRUPTION_PATTERN.test(messages)) return 'corrupt';
  return DISK_FULL_PATTERN.test(messages) ? 'diskFull' : 'unknown';
}
