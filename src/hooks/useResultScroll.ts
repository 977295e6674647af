import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_GAP } from '@/src/theme/metrics';

export interface ResultScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The `onLayout` of the result section, which must be a direct child of the scroll view. */
  handleResultLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls to the result section, and again on each of its layouts until `stopFollowing`. */
  followResult: () => void;
  stopFollowing: () => void;
}

export function useResultScroll(): ResultScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const resultOffsetRef = useRef(0);
  const isFollowingRef = useRef(false);

  function followResult(): void {
    isFollowingRef.current = true;
    scrollViewRef.current?.scrollTo({ y: resultOffsetRef.current, animated: !isMotionReduced });
  }

  return {
    scrollViewRef,
    followResult,
    handleResultLayout: (event) => {
      resultOffsetRef.current = event.nativeEvent.layout.y - SCREEN_GAP;
      // The native scroll view clamps the offset, and has its new content size a frame later.
      requestAnimationFrame(() => {
        if (isFollowingRef.current) followResult();
      });
    },
    stopFollowing: () => {
      isFollowingRef.current = false;
    },
  };
}
