import {
  adjustCodeFontSize,
  getSettings,
  updateSettings,
} from '@/src/database/repositories/settings';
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

describe('adjustCodeFontSize', () => {
  it('accumulates calls that are queued together', async () => {
    const database = await openTestDatabase();

    await Promise.all([1, 1, 1].map((delta) => database.write(adjustCodeFontSize, delta)));

    expect(await database.read(getSettings)).toMatchObject({ codeFontSize: 17 });
  });

  it.each([
    { codeFontSize: 20, delta: 1 },
    { codeFontSize: 12, delta: -1 },
  ])('stops at the limit of $codeFontSize', async ({ codeFontSize, delta }) => {
    const database = await openTestDatabase();
    await database.write(updateSettings, { codeFontSize });

    expect(await database.write(adjustCodeFontSize, delta)).toBe(codeFontSize);
  });
});
