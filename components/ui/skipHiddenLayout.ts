import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns an `onLayout` that ignores the width of 0 that a covered screen can report. */
export function skipHiddenLayout(
  onLayout: (layout: LayoutRectangle) => void,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) onLayout(layout);
  };
}
