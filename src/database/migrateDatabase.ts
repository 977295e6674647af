import { sql } from 'drizzle-orm';

import type { Database, Transaction } from './database';

/** The statements that take the schema from one version to the next. */
export type Migration = string[];

/**
 * Applies the pending entries of `migrations` in one transaction.
 * `PRAGMA user_version` holds the number that have been applied.
 * `migrateData` converts what SQL alone cannot. It runs last, so it sees the current schema.
 */
export async function migrateDatabase(
  database: Database,
  migrations: Migration[],
  migrateData?: (transaction: Transaction, previousVersion: number) => Promise<void>,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const rows = await transaction.values<[number]>(sql`PRAGMA user_version`);
    const schemaVersion = rows[0]?.[0] ?? 0;
    if (schemaVersion > migrations.length) {
      throw new Error(
        `Schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
      );
    }
    if (schemaVersion === migrations.length) return;

    for (const statement of migrations.slice(schemaVersion).flat()) {
      await transaction.run(sql.raw(statement));
    }
    await migrateData?.(transaction, schemaVersion);
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
