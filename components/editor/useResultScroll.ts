import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_GAP } from '@/src/theme/metrics';

/** Limits how much of a tall result is scrolled into view, so that the code stays visible. */
const MAX_REVEALED_HEIGHT = 400;

export type VerticalRange = Pick<LayoutRectangle, 'y' | 'height'>;

export interface ResultScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Records the height of the scroll view above the tab bar or the home indicator. */
  setViewportHeight: (height: number) => void;
  /** The `onLayout` of the result section, which must be a direct child of the scroll view. */
  handleResultLayout: (event: LayoutChangeEvent) => void;
  /** Sets the part of the result section that is always revealed, from its start if it is too tall. */
  setRevealedRange: (range: VerticalRange) => void;
  /** Scrolls to the result section, and again on each of its layouts until `disableAutoScroll`. */
  enableAutoScroll: () => void;
  disableAutoScroll: () => void;
}

export function useResultScroll(): ResultScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const resultLayoutRef = useRef({ y: 0, height: 0 });
  const revealedRangeRef = useRef({ y: 0, height: 0 });
  const isAutoScrollEnabledRef = useRef(false);

  function enableAutoScroll(): void {
    isAutoScrollEnabledRef.current = true;
    const { y, height } = resultLayoutRef.current;
    const viewportHeight = viewportHeightRef.current;
    const range = revealedRangeRef.current;
    const revealedHeight = Math.max(
      Math.min(height + SCREEN_GAP, viewportHeight - SCREEN_GAP, MAX_REVEALED_HEIGHT),
      range.y + Math.min(range.height + SCREEN_GAP, viewportHeight - SCREEN_GAP),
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
    setRevealedRange: (range) => {
      revealedRangeRef.current = range;
    },
    disableAutoScroll: () => {
      isAutoScrollEnabledRef.current = false;
    },
  };
}
