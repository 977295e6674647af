import { sql } from 'drizzle-orm';

import { resetProgress } from '@/src/database/resetProgress';
import { openTestDatabase } from '@/test/support/testDatabase';

describe('resetProgress', () => {
  it('empties a table that a later migration adds', async () => {
    const database = await openTestDatabase();
    await database.write((transaction) =>
      transaction.run(sql`CREATE TABLE bookmarks AS SELECT 'loops' AS lesson_id`),
    );

    await database.write(resetProgress);

    expect(await database.read((reader) => reader.values(sql`SELECT * FROM bookmarks`))).toEqual(
      [],
    );
  });
});
