import { getTableName, sql } from 'drizzle-orm';

import type { Transaction } from './database';
import { settings } from './schema/settings';

/** Empties every table but `settings`. The names come from SQLite, so a new table is included. */
export async function resetProgress(transaction: Transaction): Promise<void> {
  const tables = await transaction.values<[string]>(sql`
    SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name != ${getTableName(settings)}
  `);
  for (const [tableName] of tables) {
    await transaction.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
  }
}
