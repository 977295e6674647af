import { getTableColumns } from 'drizzle-orm';

import { DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';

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
