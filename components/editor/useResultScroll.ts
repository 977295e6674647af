import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_GAP } from '@/src/theme/metrics';

/** Limits how much of a tall result is scrolled into view, so that the code stays visible. */
const MAX_REVEALED_HEIGHT = 400;

export interface ResultScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Records the height of the scroll view above the tab bar or the home indicator. */
  setViewportHeight: (height: number) => void;
  /** The `onLayout` of the result section, which must be a direct child of the scroll view. */
  handleResultLayout: (event: LayoutChangeEvent) => void;
  /** The `onLayout` of a direct child of the result section whose end is always revealed. */
  handleOutputLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls to the result section, and again on each of its layouts until `disableAutoScroll`. */
  enableAutoScroll: () => void;
  disableAutoScroll: () => void;
}

export function useResultScroll(): ResultScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const resultLayoutRef = useRef({ y: 0, height: 0 });
  const outputBottomRef = useRef(0);
  const isAutoScrollEnabledRef = useRef(false);

  function enableAutoScroll(): void {
    isAutoScrollEnabledRef.current = true;
    const { y, height } = resultLayoutRef.current;
    const viewportHeight = viewportHeightRef.current;
    const revealedHeight = Math.max(
      Math.min(height + SCREEN_GAP, viewportHeight - SCREEN_GAP, MAX_REVEALED_HEIGHT),
      outputBottomRef.current + SCREEN_GAP,
    );
    const offset = y + revealedHeight - viewportHeight;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: !isMotionReduced });
  }

  return {
    scrollViewRef,
    enableAutoScroll,
    setViewportHeight: (height) => {
      viewportHeightRef.current = height;
    },
    handleResultLayout: (event) => {
      resultLayoutRef.current = event.nativeEvent.layout;
      // The native scroll view clamps the offset, and has its new content size a frame later.
      requestAnimationFrame(() => {
        if (isAutoScrollEnabledRef.current) enableAutoScroll();
      });
    },
    handleOutputLayout: ({ nativeEvent: { layout } }) => {
      outputBottomRef.current = layout.y + layout.height;
    },
    disableAutoScroll: () => {
      isAutoScrollEnabledRef.current = false;
    },
  };
}
