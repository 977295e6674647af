import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ThemePreference } from '@/src/domain/settings';

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    theme: text().$type<ThemePreference>().notNull(),
    reminderEnabled: integer({ mode: 'boolean' }).notNull(),
    reminderTime: text().notNull(),
    codeFontSize: integer().notNull(),
    contentVersion: text().notNull(),
  },
  () => [
    check('settings_single_row', sql`id = 1`),
    check('settings_theme', sql`theme IN ('system', 'light', 'dark')`),
    check(
      'settings_reminder_time',
      sql`reminder_time GLOB '[0-2][0-9]:[0-5][0-9]' AND reminder_time < '24:00'`,
    ),
    check('settings_code_font_size', sql`code_font_size BETWEEN 12 AND 20`),
  ],
);
