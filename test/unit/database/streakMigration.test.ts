import { listStreaks } from '@/src/database/repositories/dailyEntries';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { openTestDatabase } from '@/test/support/testDatabase';

describe('the streaks of version-2.sql', () => {
  it('keep their lengths', async () => {
    const database = await openTestDatabase(await createFixtureDriver('version-2.sql'));

    expect(await database.read(listStreaks)).toEqual([
      { startDate: '2026-12-22', endDate: '2027-01-02', dayCount: 12 },
      { startDate: '2027-01-04', endDate: '2027-01-07', dayCount: 4 },
    ]);
  });

  it('are joined where version 2 stored adjacent dates as two streaks', async () => {
    const driver = await createFixtureDriver(
      'version-2.sql',
      "INSERT INTO daily_entries VALUES ('2027-01-03', 'question', 0, 1, 0)",
      "UPDATE streaks SET last_answered_date = '2027-01-03', day_count = 13 WHERE day_count = 12",
    );

    const database = await openTestDatabase(driver);

    expect(await database.read(listStreaks)).toEqual([
      { startDate: '2026-12-22', endDate: '2027-01-07', dayCount: 17 },
    ]);
  });
});
