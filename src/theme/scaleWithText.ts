import { PixelRatio } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/**
 * Scales the `size` of an icon or a badge with the system's text. Unlike `useFontScale` it adds no
 * subscription, so a change of the setting applies from the next mount.
 */
export function scaleWithText(size: number, maxFontScale = MAX_FONT_SCALE): number {
  return size * Math.min(PixelRatio.getFontScale(), maxFontScale);
}
