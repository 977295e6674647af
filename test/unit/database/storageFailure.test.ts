import { sql } from 'drizzle-orm';

import { getStorageFailureReason } from '@/src/database/storageFailure';
import { createSqlJsDriver } from '@/test/support/sqlJsDriver';
import { openTestDatabase } from '@/test/support/testDatabase';

/** Opens a new database after `pragma` has been applied, and classifies the failure. */
async function getReasonAfterPragma(pragma: string) {
  const driver = createSqlJsDriver();
  const connection = await driver.openConnection();
  await connection.executeStatement(`PRAGMA ${pragma}`);
  return openTestDatabase({ ...driver, openConnection: async () => connection }).catch(
    getStorageFailureReason,
  );
}

describe('getStorageFailureReason', () => {
  it('returns diskFull when SQLite runs out of pages during a migration', async () => {
    expect(await getReasonAfterPragma('max_page_count = 3')).toBe('diskFull');
  });

  it('ignores the text of the parameters of a failed statement', async () => {
    const database = await openTestDatabase();
    database.driver.shouldFail = () => true;

    const query = database.read((reader) => reader.values(sql`SELECT ${'file is not a database'}`));

    expect(await query.catch(getStorageFailureReason)).toBe('diskFull');
  });

  it('returns unknown for a schema from a newer app version', async () => {
    expect(await getReasonAfterPragma('user_version = 9999')).toBe('unknown');
  });
});
