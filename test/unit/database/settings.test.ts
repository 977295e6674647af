import { openDatabase } from '@/src/database/openDatabase';
import { getSettings, updateSettings } from '@/src/database/repositories/settings';
import { createSqlJsDriver } from '@/test/support/sqlJsDriver';

describe('updateSettings', () => {
  it('keeps the fields that it is not given', async () => {
    const database = await openDatabase(createSqlJsDriver());

    await database.runTransaction((transaction) => updateSettings(transaction, { theme: 'dark' }));
    await database.runTransaction((transaction) =>
      updateSettings(transaction, { codeFontSize: 18 }),
    );

    expect(await database.runQuery(getSettings)).toMatchObject({ theme: 'dark', codeFontSize: 18 });
  });

  it.each([
    { codeFontSize: 11 },
    { codeFontSize: 21 },
    { theme: 'sepia' },
    { reminderTime: '24:00' },
    { reminderTime: '7:00' },
  ])('rejects %j', async (changes) => {
    const database = await openDatabase(createSqlJsDriver());

    const update = database.runTransaction((transaction) => updateSettings(transaction, changes));

    await expect(update).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining('CHECK constraint failed'),
    );
  });
});
