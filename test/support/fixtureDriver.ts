import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { createSqlJsDriver } from './sqlJsDriver';

export const FIXTURE_DIRECTORY = 'test/unit/database/fixtures';

/** Returns a driver whose file holds the fixture `fileName` after `statements`, not yet migrated. */
export async function createFixtureDriver(fileName: string, ...statements: string[]) {
  const { Database } = await initSqlJs();
  const driver = createSqlJsDriver();
  const source = new Database();
  source.exec(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
  for (const statement of statements) source.exec(statement);
  driver.fileBytes = source.export();
  source.close();
  return driver;
}
