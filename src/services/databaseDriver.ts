export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  openConnection: () => Promise<DatabaseConnection>;
  /** Deletes the database file. Every connection must be closed. */
  deleteDatabase: () => Promise<void>;
}
