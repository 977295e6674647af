import { useEffect, useRef, useState, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';
import { SCREEN_GAP } from '@/src/theme/metrics';

type MeasuredPart = 'viewport' | 'cover' | 'chips';

interface CheatSheetScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view under the chips. */
  sectionRef: RefObject<View | null>;
  /** The row with `revealedRowId`. */
  revealedRowRef: RefObject<View | null>;
  /** The height of the viewport under the chips while they are pinned. */
  visibleHeight: number;
  handleLayout: (part: MeasuredPart, event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Shows the top of the section without moving the chips. */
  scrollToSectionStart: () => void;
}

/** Scrolls a page of a cover, sticky chips and a section, and brings `revealedRowId` into view. */
export function useCheatSheetScroll(revealedRowId: string | undefined): CheatSheetScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionRef = useRef<View>(null);
  const revealedRowRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [heights, setHeights] = useState({ viewport: 0, cover: 0, chips: 0 });
  const isAnimated = !useReducedMotion();
  const bottomMargin = useSafeAreaInsets().bottom + SCREEN_GAP;
  const coverHeight = heights.cover;
  const visibleHeight = Math.max(0, heights.viewport - heights.chips);

  useEffect(() => {
    if (revealedRowId === undefined || visibleHeight === 0 || !sectionRef.current) return;
    revealedRowRef.current?.measureLayout(sectionRef.current, (_left, top, _width, height) => {
      const maxOffset = coverHeight + top;
      const minOffset = maxOffset + height + bottomMargin - visibleHeight;
      const y = Math.min(maxOffset, Math.max(minOffset, offsetRef.current));
      scrollOnNextFrame(scrollViewRef, { y, animated: isAnimated });
    });
  }, [revealedRowId, coverHeight, visibleHeight, bottomMargin, isAnimated]);

  return {
    scrollViewRef,
    sectionRef,
    revealedRowRef,
    visibleHeight,
    handleLayout: (part, { nativeEvent: { layout } }) => {
      setHeights((previous) => ({ ...previous, [part]: layout.height }));
    },
    handleScroll: ({ nativeEvent: { contentOffset } }) => {
      offsetRef.current = contentOffset.y;
    },
    scrollToSectionStart: () => {
      const y = Math.min(offsetRef.current, coverHeight);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    },
  };
}
