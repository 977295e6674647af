import type { TextStyle } from 'react-native';

import type { ColorToken } from './colors';
import type { FontName } from './fonts';

export interface TextVariantStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  font: FontName;
  color: ColorToken;
  fontSize: number;
  lineHeight: number;
  /** Limits system text scaling for text that is already large. */
  maxFontScale?: number;
}

/** Limit of system text scaling for all text. iOS allows over 3, which wraps after every word. */
export const MAX_FONT_SCALE = 2;

/** Limit of system text scaling in fixed bars, which would otherwise shrink the viewport. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  display: {
    font: 'extrabold',
    color: 'text',
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.8,
    maxFontScale: 1.3,
  },
  title: {
    font: 'bold',
    color: 'text',
    fontSize: 22,
    lineHeight: 29,
    letterSpacing: -0.5,
    maxFontScale: 1.5,
  },
  heading: {
    font: 'bold',
    color: 'text',
    fontSize: 18,
    lineHeight: 26,
    letterSpacing: -0.3,
    maxFontScale: 1.8,
  },
  label: { font: 'semibold', color: 'text', fontSize: 16, lineHeight: 22 },
  labelSmall: { font: 'bold', color: 'text', fontSize: 14, lineHeight: 20 },
  body: { font: 'regular', color: 'textBody', fontSize: 16, lineHeight: 26 },
  bodySmall: { font: 'regular', color: 'textBody', fontSize: 14, lineHeight: 22 },
  caption: { font: 'medium', color: 'textMuted', fontSize: 13, lineHeight: 18 },
  badge: { font: 'bold', color: 'text', fontSize: 12, lineHeight: 16 },
  overline: {
    font: 'bold',
    color: 'textMuted',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
