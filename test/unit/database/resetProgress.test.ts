import { sql } from 'drizzle-orm';

import { openDatabase } from '@/src/database/openDatabase';
import { resetProgress } from '@/src/database/resetProgress';
import { createSqlJsDriver } from '@/test/support/sqlJsDriver';

describe('resetProgress', () => {
  it('empties a table that a later migration adds', async () => {
    const database = await openDatabase(createSqlJsDriver());
    await database.runTransaction((transaction) =>
      transaction.run(sql`CREATE TABLE bookmarks AS SELECT 'loops' AS lesson_id`),
    );

    await database.runTransaction(resetProgress);

    expect(
      await database.runQuery((reader) => reader.values(sql`SELECT * FROM bookmarks`)),
    ).toEqual([]);
  });
});
