import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True on a narrow phone, and on a wider one whose system text size is large. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
