import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { logError } from '@/src/logging/logError';
import type { DatabaseConnection, SqlValue } from '@/src/services/databaseDriver';

import { getStorageFailureReason } from './storageFailure';

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

/** Only `Database.runTransaction` provides one, so no write can run outside a transaction. */
export type Transaction = Reader &
  Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'>;

export interface Database {
  runQuery: <Result>(read: (reader: Reader) => PromiseLike<Result>) => Promise<Result>;
  /** Commits when `write` resolves, and rolls back when it rejects. */
  runTransaction: <Result>(write: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Resolves when an operation fails because the file is corrupt. */
  waitForCorruption: () => Promise<void>;
  /** Idempotent. */
  close: () => Promise<void>;
}

/**
 * Wraps `connection` so that operations run one at a time. SQLite has one transaction per
 * connection: overlapping operations would read uncommitted rows or roll each other back.
 */
export function createDatabase(connection: DatabaseConnection): Database {
  const client = drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.executeStatement(sql, parameters);
      // For `get`, Drizzle expects the first row alone, and `undefined` when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument; the second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  let queueTail: Promise<unknown> = Promise.resolve();
  let isRollbackPending = false;
  let closing: Promise<void> | undefined;
  let reportCorruption: () => void;
  const corruption = new Promise<void>((resolve) => {
    reportCorruption = resolve;
  });

  async function retryRollback(): Promise<void> {
    // SQLite can roll back by itself on a full disk. SAVEPOINT makes ROLLBACK valid either way.
    await connection.executeStatement('savepoint recovery');
    await connection.executeStatement('rollback');
    isRollbackPending = false;
  }

  /** Drizzle's own `transaction` replaces the error of `write` with that of a failed ROLLBACK. */
  async function executeTransaction<Result>(
    write: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      await connection.executeStatement('begin');
      const result = await write(client);
      await connection.executeStatement('commit');
      return result;
    } catch (error) {
      // The next operation retries a failed ROLLBACK, and rejects if it fails again.
      await connection.executeStatement('rollback').catch((rollbackError: unknown) => {
        logError('Cannot roll back the transaction', rollbackError);
        isRollbackPending = true;
      });
      throw error;
    }
  }

  function enqueueOperation<Result>(operation: () => PromiseLike<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    // The caller receives the rejection; the next operation must still run.
    queueTail = result.catch((error: unknown) => {
      if (getStorageFailureReason(error) === 'corrupt') reportCorruption();
    });
    return result;
  }

  function enqueueStatements<Result>(operation: () => PromiseLike<Result>): Promise<Result> {
    return enqueueOperation(async () => {
      if (isRollbackPending) await retryRollback();
      return operation();
    });
  }

  return {
    runQuery: (read) => enqueueStatements(() => read(client)),
    runTransaction: (write) => enqueueStatements(() => executeTransaction(write)),
    waitForCorruption: () => corruption,
    // SQLite rolls back on close, so a ROLLBACK that keeps failing must not prevent it.
    close: () => (closing ??= enqueueOperation(connection.close)),
  };
}
