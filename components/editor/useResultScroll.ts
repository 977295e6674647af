import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_GAP } from '@/src/theme/metrics';
import { useFontScale } from '@/src/theme/useFontScale';

/** How much of a tall result is scrolled into view at font scale 1, so that the code stays visible. */
const MAX_REVEALED_HEIGHT = 400;

export interface VerticalRange extends Pick<LayoutRectangle, 'y' | 'height'> {
  /** Scrolls no further than the end of the range, which leaves more of the code visible. */
  isScrollLimit?: boolean;
}

export interface ResultScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view that holds all the content of the scroll view. */
  contentRef: RefObject<View | null>;
  /** The editor, or the selected line of Arrange lines. */
  codeRef: RefObject<View | null>;
  /** Scrolls by the least distance that shows the view of `codeRef`, and up to `heightBelow` under it. */
  revealCode: (heightBelow?: number) => void;
  getScrollOffset: () => number;
  setScrollOffset: (offset: number) => void;
  /** Records the height of the scroll view above the tab bar or the home indicator. */
  setViewportHeight: (height: number) => void;
  /** The `onLayout` of the result section, which must be a direct child of the scroll view. */
  handleResultLayout: (event: LayoutChangeEvent) => void;
  /** Sets the part of the result section that is always revealed, from its start if it is too tall. */
  setRevealedRange: (range: VerticalRange) => void;
  /** Scrolls to the result section, and again on each of its layouts until `disableAutoScroll`. */
  enableAutoScroll: () => void;
  disableAutoScroll: () => void;
  isAutoScrollEnabled: () => boolean;
}

export function useResultScroll(): ResultScroll {
  const isMotionReduced = useReducedMotion();
  const fontScale = useFontScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const codeRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  const resultLayoutRef = useRef({ y: 0, height: 0 });
  const revealedRangeRef = useRef<VerticalRange>({ y: 0, height: 0 });
  const isAutoScrollEnabledRef = useRef(false);

  function enableAutoScroll(): void {
    isAutoScrollEnabledRef.current = true;
    const { y, height } = resultLayoutRef.current;
    const viewportHeight = viewportHeightRef.current;
    const range = revealedRangeRef.current;
    const maxHeight = viewportHeight - SCREEN_GAP;
    const rangeEnd = range.y + Math.min(range.height + SCREEN_GAP, maxHeight);
    const sectionEnd = Math.min(height + SCREEN_GAP, maxHeight, MAX_REVEALED_HEIGHT * fontScale);
    const revealedHeight = range.isScrollLimit ? rangeEnd : Math.max(rangeEnd, sectionEnd);
    const offset = y + revealedHeight - viewportHeight;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: !isMotionReduced });
  }

  function scrollToCode(heightBelow: number): void {
    if (!contentRef.current) return;
    codeRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + heightBelow - viewportHeightRef.current;
      const y = Math.min(top - SCREEN_GAP, Math.max(minOffset, scrollOffsetRef.current));
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
    });
  }

  return {
    scrollViewRef,
    contentRef,
    codeRef,
    revealCode: (heightBelow = SCREEN_GAP) => {
      isAutoScrollEnabledRef.current = false;
      // Selecting a line also opens a toolbar, and the viewport has its new height a frame later.
      requestAnimationFrame(() => scrollToCode(heightBelow));
    },
    getScrollOffset: () => scrollOffsetRef.current,
    setScrollOffset: (offset) => {
      scrollOffsetRef.current = offset;
    },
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
    isAutoScrollEnabled: () => isAutoScrollEnabledRef.current,
    disableAutoScroll: () => {
      isAutoScrollEnabledRef.current = false;
    },
  };
}
