import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** True on a short phone, and on a taller one whose system text size is large. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
