export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MIN_CODE_FONT_SIZE = 12;
export const MAX_CODE_FONT_SIZE = 20;

export function clampCodeFontSize(size: number): number {
  return Math.min(Math.max(size, MIN_CODE_FONT_SIZE), MAX_CODE_FONT_SIZE);
}

export interface Settings {
  theme: ThemePreference;
  reminderEnabled: boolean;
  /** Local time as `HH:mm`. */
  reminderTime: string;
  codeFontSize: number;
  contentVersion: string;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  reminderEnabled: false,
  reminderTime: '19:00',
  codeFontSize: 14,
  contentVersion: '',
};
