import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection, SqlValue } from '@/src/services/databaseDriver';

/** Only `Database.runTransaction` provides one, so no write can run outside a transaction. */
export type Transaction = Parameters<Parameters<SqliteRemoteDatabase['transaction']>[0]>[0];

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

export interface Database {
  runQuery: <Result>(read: (reader: Reader) => PromiseLike<Result>) => Promise<Result>;
  /** Commits when `write` resolves, and rolls back when it rejects. */
  runTransaction: <Result>(write: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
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

  function enqueueOperation<Result>(operation: () => PromiseLike<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    // The caller receives the rejection; the next operation must still run.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runQuery: (read) => enqueueOperation(() => read(client)),
    runTransaction: (write) => enqueueOperation(() => client.transaction(write)),
    close: () => enqueueOperation(connection.close),
  };
}
