import { sql } from 'drizzle-orm';

import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import type { Reader, Transaction } from '@/src/database/database';
import { openDatabase } from '@/src/database/openDatabase';

import { createSqlJsDriver } from './sqlJsDriver';

export const catalog = createCatalog(contentBundle);

/** Opens a migrated database. `read` and `write` take a repository function and its arguments. */
export async function openTestDatabase(driver = createSqlJsDriver()) {
  let database = await openDatabase(driver, catalog);
  return {
    driver,
    read: <Inputs extends unknown[], Result>(
      query: (reader: Reader, ...inputs: Inputs) => PromiseLike<Result>,
      ...inputs: Inputs
    ) => database.runQuery((reader) => query(reader, ...inputs)),
    write: <Inputs extends unknown[], Result>(
      mutation: (transaction: Transaction, ...inputs: Inputs) => Promise<Result>,
      ...inputs: Inputs
    ) => database.runTransaction((transaction) => mutation(transaction, ...inputs)),
    close: () => database.close(),
    async reopen() {
      await database.close();
      database = await openDatabase(driver, catalog);
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

export async function listSchemaNames(reader: Reader, type: 'table' | 'trigger') {
  const rows = await reader.values<[string]>(
    sql`SELECT name FROM sqlite_schema WHERE type = ${type} ORDER BY name`,
  );
  return rows.flat();
}

/** Returns the rows of every table, keyed by table name and column name. */
export async function readAllTables(reader: Reader) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const tableName of await listSchemaNames(reader, 'table')) {
    const columns = await reader.values(sql`SELECT name FROM pragma_table_info(${tableName})`);
    const rows = await reader.values(sql`SELECT * FROM ${sql.identifier(tableName)}`);
    tables[tableName] = rows.map((row) =>
      Object.fromEntries(columns.map(([columnName], index) => [columnName, row[index]])),
    );
  }
  return tables;
}

/** Drizzle wraps SQLite's error as the `cause` of its own. */
export function matchSqliteError(message: string) {
  return { cause: { message: expect.stringContaining(message) } };
}
