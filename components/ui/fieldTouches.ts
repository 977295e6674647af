import { create } from 'zustand';

import { DOUBLE_TAP_TIMEOUT_MS } from './doubleTap';

const useFieldTouchStore = create(() => ({ isBlocked: false }));
let timeoutId: ReturnType<typeof setTimeout> | undefined;

/**
 * A text field or a WebView takes the focus natively, outside the filter of `Pressable`. An action
 * that can put one under the second tap of a double tap blocks it for DOUBLE_TAP_TIMEOUT_MS.
 */
export function blockFieldTouches(): void {
  clearTimeout(timeoutId);
  useFieldTouchStore.setState({ isBlocked: true });
  timeoutId = setTimeout(
    () => useFieldTouchStore.setState({ isBlocked: false }),
    DOUBLE_TAP_TIMEOUT_MS,
  );
}

/** Returns the `pointerEvents` style for the view around a field. */
export function useFieldPointerEvents(): 'none' | undefined {
  return useFieldTouchStore(({ isBlocked }) => (isBlocked ? 'none' : undefined));
}
