import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens;
export type ColorToken = keyof typeof tokens.light;
export type Colors = Record<ColorToken, string>;

export const COLORS: Record<ColorScheme, Colors> = tokens;

/** Returns the decimal channels of `#RRGGBB`. */
export function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function addAlpha(hexColor: string, alpha: number): string {
  return `rgba(${getRgbChannels(hexColor).join(', ')}, ${alpha})`;
}
