import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Scrolls to content that the current commit adds. Android runs view commands before it mounts the
 * views of the same frame, so an immediate `scrollTo` would be clamped to the previous content size.
 */
export function scrollOnNextFrame(
  scrollViewRef: RefObject<ScrollView | null>,
  options: { y: number; animated: boolean },
): void {
  requestAnimationFrame(() => scrollViewRef.current?.scrollTo(options));
}
