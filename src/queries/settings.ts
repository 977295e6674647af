import {
  adjustCodeFontSize,
  getSettings,
  updateSettings,
} from '@/src/database/repositories/settings';
import type { Settings } from '@/src/domain/settings';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const settingsQuery: DatabaseQuery<Settings> = { key: ['settings'], read: getSettings };

export function useSettings(): Settings {
  return useStartupQuery(settingsQuery);
}

export function useUpdateSettings(): DatabaseMutation<Partial<Settings>> {
  return useDatabaseMutation(updateSettings, ['settings']);
}

export function useAdjustCodeFontSize(): DatabaseMutation<number, number> {
  return useDatabaseMutation(adjustCodeFontSize, ['settings']);
}
