import type { ViewStyle } from 'react-native';

import { addAlpha, type ColorToken } from './colors';
import { useColors } from './ThemeContext';

const SHADOWS = {
  card: { geometry: '0px 4px 14px', color: 'shadow', alpha: 0.04 },
  floating: { geometry: '0px 8px 24px', color: 'shadow', alpha: 0.14 },
  glow: { geometry: '0px 6px 16px', color: 'primaryGraphic', alpha: 0.26 },
} as const satisfies Record<string, { geometry: string; color: ColorToken; alpha: number }>;

/** Returns a style, because NativeWind's shadow classes lose their offset and blur on a phone. */
export function useShadow(name: keyof typeof SHADOWS): ViewStyle {
  const colors = useColors();
  const { geometry, color, alpha } = SHADOWS[name];
  return { boxShadow: `${geometry} ${addAlpha(colors[color], alpha)}` };
}
