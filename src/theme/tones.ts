import type { ColorToken } from './colors';

/** Pairs of a text colour and the tint that it is readable on. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  streak: { foreground: 'streak', background: 'streakSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
