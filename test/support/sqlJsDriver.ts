import initSqlJs from 'sql.js';

import type { DatabaseDriver, SqlValue } from '@/src/services/databaseDriver';

export interface SqlJsDriver extends DatabaseDriver {
  /** The database file, as the last closed connection left it. */
  fileBytes: Uint8Array | null;
  /** A statement for which this returns true fails as it would on a full disk. */
  shouldFail: (sql: string) => boolean;
  /** Whether such a failure also rolls the open transaction back, as SQLite may do. */
  hasAutomaticRollback: boolean;
}

/** Real SQLite over a file in memory, which outlives its connections. */
export function createSqlJsDriver(): SqlJsDriver {
  const driver: SqlJsDriver = {
    fileBytes: null,
    shouldFail: () => false,
    hasAutomaticRollback: false,
    async openConnection() {
      const { Database } = await initSqlJs();
      const database = new Database(driver.fileBytes);
      let isFileReadable = false;
      return {
        async executeStatement(sql, parameters) {
          if (driver.shouldFail(sql)) {
            if (driver.hasAutomaticRollback && sql !== 'begin') database.exec('rollback');
            throw new Error('database or disk is full');
          }
          const rows = database.exec(sql, parameters)[0]?.values ?? [];
          isFileReadable = true;
          return rows as SqlValue[][];
        },
        async close() {
          // `export` throws for a file with a corrupt header.
          if (isFileReadable) {
            // Closing discards an open transaction. SAVEPOINT makes ROLLBACK valid without one.
            database.exec('SAVEPOINT closing; ROLLBACK');
            driver.fileBytes = database.export();
          }
          database.close();
        },
      };
    },
    async deleteDatabase() {
      driver.fileBytes = null;
    },
  };
  return driver;
}

export function isWriteStatement(sql: string) {
  return /^(insert|update|delete)/i.test(sql);
}
