import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Migration } from '@/src/database/migrateDatabase';

/** Writes drizzle-kit's SQL files as migrations.json, which the app can import. */
export async function buildMigrations(outputDirectory: string): Promise<void> {
  const migrations: Migration[] = readMigrationFiles({
    migrationsFolder: 'src/database/migrations',
  }).map((migration) => migration.sql);
  await writeFile(path.join(outputDirectory, 'migrations.json'), JSON.stringify(migrations));
}
