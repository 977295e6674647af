import migrations from '@/assets/generated/migrations.json';
import type { DatabaseConnection, DatabaseDriver } from '@/src/services/databaseDriver';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';

/** SQLite opens a corrupt file without an error, so the pages have to be read. */
async function checkIntegrity(connection: DatabaseConnection): Promise<void> {
  const report = (await connection.executeStatement('PRAGMA quick_check')).join('\n');
  if (report !== 'ok') throw new Error(`PRAGMA quick_check failed: ${report}`);
}

/** Opens, checks and migrates the database. The connection is closed when any step fails. */
export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  const connection = await driver.openConnection();
  try {
    await checkIntegrity(connection);
    const database = createDatabase(connection);
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
