import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens;
export type ColorToken = keyof typeof tokens.light;
export type Colors = Record<ColorToken, string>;

export const COLORS: Record<ColorScheme, Colors> = tokens;

/** The alpha of `surface` over a blur. `textBody` keeps a contrast of 4.5 over any content. */
export const BLUR_FILL_ALPHA = 0.72;

/** Returns the decimal channels of `#RRGGBB`. */
export function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function addAlpha(hexColor: string, alpha: number): string {
  return `rgba(${getRgbChannels(hexColor).join(', ')}, ${alpha})`;
}

/** Returns, as `#RRGGBB`, the colour of `topColor` drawn over `baseColor` at `alpha`. */
export function mixColors(baseColor: string, topColor: string, alpha: number): string {
  const topChannels = getRgbChannels(topColor);
  const channels = getRgbChannels(baseColor).map((channel, index) =>
    Math.round(channel * (1 - alpha) + (topChannels[index] ?? 0) * alpha),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
