import { getTableColumns } from 'drizzle-orm';

import { clampCodeFontSize, DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';

import type { Reader, Transaction } from '../database';
import { settings } from '../schema/settings';

const { id: idColumn, ...settingsColumns } = getTableColumns(settings);

export async function getSettings(reader: Reader): Promise<Settings> {
  return (await reader.select(settingsColumns).from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  await transaction
    .insert(settings)
    .values({ id: 1, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: idColumn, set: changes });
}

/** Adds `delta` to the stored size, so that queued calls accumulate. Returns the new size. */
export async function adjustCodeFontSize(transaction: Transaction, delta: number): Promise<number> {
  const storedSettings = await getSettings(transaction);
  const codeFontSize = clampCodeFontSize(storedSettings.codeFontSize + delta);
  await updateSettings(transaction, { codeFontSize });
  return codeFontSize;
}
