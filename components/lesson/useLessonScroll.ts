import { useCallback, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useScrollContainer, type ScrollContainer } from '@/components/layout/useScrollContainer';
import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';
import { getReadingPosition, type ReadingPosition } from '@/src/domain/readingPosition';

/** A scroll view rounds its offset to a whole pixel. */
const OFFSET_TOLERANCE = 1;

export interface LessonScroll extends ScrollContainer {
  /** The furthest block that has been a target. Its offset needs the layout of all before it. */
  maxTargetBlockIndex: number;
  /** False once the learner has touched the content or scrolled away from the target. */
  hasTarget: () => boolean;
  registerBlock: (blockIndex: number, view: View | null) => void;
  handleContentLayout: () => void;
  handleTouchStart: () => void;
  scrollToBlock: (blockIndex: number) => void;
}

/** Converts between the scroll view's offset and a ReadingPosition. */
export function useLessonScroll(
  initialPosition: ReadingPosition,
  onPositionChange: (position: ReadingPosition) => void,
): LessonScroll {
  const container = useScrollContainer();
  const { scrollViewRef, contentRef } = container;
  const blockViewsRef = useRef(new Map<number, View | null>());
  const blockTopsRef = useRef(new Map<number, number>());
  const isAnimated = !useReducedMotion();
  // Code options wrap in a second layout pass, so the target applies until a touch or a scroll.
  const targetRef = useRef<ReadingPosition | null>(initialPosition);
  const [maxTargetBlockIndex, setMaxTargetBlockIndex] = useState(initialPosition.blockIndex);

  function getTargetOffset(): number | undefined {
    if (!targetRef.current) return undefined;
    const top = blockTopsRef.current.get(targetRef.current.blockIndex);
    return top === undefined ? undefined : Math.max(0, top + targetRef.current.scrollOffset);
  }

  function scrollToTarget(animated: boolean): void {
    const y = getTargetOffset();
    if (y !== undefined) scrollOnNextFrame(scrollViewRef, { y, animated });
  }

  function setBlockTop(blockIndex: number, top: number): void {
    blockTopsRef.current.set(blockIndex, top);
    if (blockIndex === targetRef.current?.blockIndex) scrollToTarget(false);
  }

  return {
    ...container,
    maxTargetBlockIndex,
    hasTarget: () => targetRef.current !== null,
    registerBlock: useCallback((blockIndex, view) => {
      blockViewsRef.current.set(blockIndex, view);
    }, []),
    handleContentLayout: () => {
      const content = contentRef.current;
      if (!content) return;
      for (const [blockIndex, view] of blockViewsRef.current) {
        // Block 0 includes the title above it.
        if (blockIndex === 0) setBlockTop(0, 0);
        else view?.measureLayout(content, (_left, top) => setBlockTop(blockIndex, top));
      }
    },
    handleScroll: (event) => {
      container.handleScroll(event);
      const { contentOffset } = event.nativeEvent;
      const distance = Math.abs(contentOffset.y - (getTargetOffset() ?? contentOffset.y));
      if (distance > OFFSET_TOLERANCE) targetRef.current = null;
      onPositionChange(getReadingPosition(blockTopsRef.current, contentOffset.y));
    },
    handleTouchStart: () => {
      // The second tap of a double tap that opens the lesson can precede the target's layout.
      if (getTargetOffset() !== undefined) targetRef.current = null;
    },
    scrollToBlock: (blockIndex) => {
      // A block that is not mounted yet is scrolled to after its layout.
      setMaxTargetBlockIndex((maxIndex) => Math.max(maxIndex, blockIndex));
      targetRef.current = { blockIndex, scrollOffset: 0 };
      scrollToTarget(isAnimated);
    },
  };
}
