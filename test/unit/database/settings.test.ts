import { getSettings, updateSettings } from '@/src/database/repositories/settings';
import type { Settings, ThemePreference } from '@/src/domain/settings';
import { matchSqliteError, openTestDatabase } from '@/test/support/testDatabase';

describe('updateSettings', () => {
  it('keeps the fields that it is not given', async () => {
    const database = await openTestDatabase();

    await database.write(updateSettings, { theme: 'dark' });
    await database.write(updateSettings, { codeFontSize: 18 });

    expect(await database.read(getSettings)).toMatchObject({ theme: 'dark', codeFontSize: 18 });
  });

  it.each<Partial<Settings>>([
    { codeFontSize: 11 },
    { codeFontSize: 21 },
    { theme: 'sepia' as ThemePreference },
    { reminderTime: '24:00' },
    { reminderTime: '7:00' },
  ])('rejects %j', async (changes) => {
    const database = await openTestDatabase();

    const update = database.write(updateSettings, changes);

    await expect(update).rejects.toMatchObject(matchSqliteError('CHECK constraint failed'));
  });
});
