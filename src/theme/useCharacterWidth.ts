import { Platform, useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** The advance width of Roboto Mono, in em, rounded up. */
export const CHARACTER_WIDTH_RATIO = 0.601;

/** Android 14 enlarges text along a curve, which exceeds linear scaling by up to this many points. */
const MAX_NONLINEAR_EXCESS = 1;

/** Returns an upper bound for the width of a monospace character at `fontSize`, as it is drawn. */
export function useCharacterWidth(fontSize: number): number {
  const { scale: pixelRatio } = useWindowDimensions();
  const fontScale = useFontScale();
  const linearSize = fontSize * fontScale;
  if (Platform.OS !== 'android') return linearSize * CHARACTER_WIDTH_RATIO;

  const scaledSize = fontScale > 1 ? linearSize + MAX_NONLINEAR_EXCESS : linearSize;
  // Android rounds a font size up to a whole pixel.
  return (Math.ceil(scaledSize * pixelRatio) / pixelRatio) * CHARACTER_WIDTH_RATIO;
}
