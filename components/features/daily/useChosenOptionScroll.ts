import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ChosenOptionScroll {
  /** The first child of the scroll view, which contains the options. */
  containerRef: RefObject<View | null>;
  chosenOptionRef: RefObject<View | null>;
}

/** Reveals what follows the options when chosenIndex changes, and keeps that option in view. */
export function useChosenOptionScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  chosenIndex: number | null,
): ChosenOptionScroll {
  const containerRef = useRef<View>(null);
  const chosenOptionRef = useRef<View>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (chosenIndex === null || !containerRef.current) return;
    // The scroll view clamps `y`, so it stops at the end of the content if that comes first.
    chosenOptionRef.current?.measureLayout(containerRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated }),
    );
  }, [scrollViewRef, chosenIndex, animated]);
  return { containerRef, chosenOptionRef };
}
