import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** Returns the scale at which body text and code are drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
