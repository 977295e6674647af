import migrations from '@/assets/generated/migrations.json';
import type { Catalog } from '@/src/content/catalog';
import type { DatabaseConnection, DatabaseDriver } from '@/src/services/databaseDriver';

import { backfillAnswerEvents } from './backfillAnswerEvents';
import { backfillFoldedText } from './backfillFoldedText';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import { restoreTabExample } from './restoreTabExample';

/** The schema of release 1.0.0, which has no answer_events or programs table. */
const FIRST_RELEASED_VERSION = 2;

/**
 * SQLite opens a corrupt file without an error, so the pages have to be read. Tables that grow with
 * use are left out, because checking them would slow every start.
 */
async function checkIntegrity(connection: DatabaseConnection): Promise<void> {
  const problems = await connection.executeStatement(`
    SELECT quick_check FROM sqlite_schema CROSS JOIN pragma_quick_check(name)
    WHERE name IN ('settings', 'lesson_progress', 'exercise_progress', 'practice_cards')
      AND quick_check != 'ok'
  `);
  if (problems.length > 0) throw new Error(`PRAGMA quick_check failed: ${problems.join('\n')}`);
}

/** Opens, checks and migrates the database. The connection is closed when any step fails. */
export async function openDatabase(driver: DatabaseDriver, catalog: Catalog): Promise<Database> {
  const connection = await driver.openConnection();
  try {
    await checkIntegrity(connection);
    const database = createDatabase(connection);
    await migrateDatabase(database, migrations, async (transaction, previousVersion) => {
      if (previousVersion !== FIRST_RELEASED_VERSION) return;
      await backfillAnswerEvents(transaction, catalog);
      await restoreTabExample(transaction, catalog.playgroundExamples);
      await backfillFoldedText(transaction);
    });
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
