import { useWindowDimensions } from 'react-native';

/** The window width, in points of unscaled text, below which a row cannot fit a long word. */
const MIN_TEXT_WIDTH = 270;

/** True when system text is so large for the window that text needs the full width of a row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH;
}
