import { useCallback, useRef, type RefObject } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScrollIntoView } from '@/components/question/useScrollIntoView';
import { getReadingPosition, type ReadingPosition } from '@/src/domain/readingPosition';

/** A scroll view rounds its offset to a whole pixel. */
const OFFSET_TOLERANCE = 1;
/** The space between the footer and a view that has been scrolled into view. */
const BOTTOM_MARGIN = 28;

export interface LessonScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view that holds all the content of the scroll view. */
  contentRef: RefObject<View | null>;
  registerBlock: (blockIndex: number, view: View | null) => void;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  handleContentLayout: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleTouchStart: () => void;
  scrollToBlock: (blockIndex: number) => void;
  /** Scrolls by the least distance that shows `view`, or the top of one that is too tall. */
  scrollIntoView: ScrollIntoView;
}

/** Converts between the scroll view's offset and a ReadingPosition. */
export function useLessonScroll(
  initialPosition: ReadingPosition,
  onPositionChange: (position: ReadingPosition) => void,
): LessonScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const blockViewsRef = useRef(new Map<number, View | null>());
  const blockTopsRef = useRef(new Map<number, number>());
  const viewportRef = useRef({ offset: 0, top: 0, height: 0 });
  const isAnimated = !useReducedMotion();
  // Code options wrap in a second layout pass, so the target applies until a touch or a scroll.
  const targetRef = useRef<ReadingPosition | null>(initialPosition);

  function getTargetOffset(): number | undefined {
    if (!targetRef.current) return undefined;
    const top = blockTopsRef.current.get(targetRef.current.blockIndex);
    return top === undefined ? undefined : Math.max(0, top + targetRef.current.scrollOffset);
  }

  function scrollToTarget(animated: boolean): void {
    const y = getTargetOffset();
    if (y !== undefined) scrollViewRef.current?.scrollTo({ y, animated });
  }

  function setBlockTop(blockIndex: number, top: number): void {
    blockTopsRef.current.set(blockIndex, top);
    if (blockIndex === targetRef.current?.blockIndex) scrollToTarget(false);
  }

  return {
    scrollViewRef,
    contentRef,
    registerBlock: useCallback((blockIndex, view) => {
      blockViewsRef.current.set(blockIndex, view);
    }, []),
    handleViewportLayout: ({ nativeEvent: { layout } }) => {
      viewportRef.current.top = layout.y;
      viewportRef.current.height = layout.height;
    },
    handleContentLayout: () => {
      const content = contentRef.current;
      if (!content) return;
      for (const [blockIndex, view] of blockViewsRef.current) {
        // Block 0 includes the title above it.
        if (blockIndex === 0) setBlockTop(0, 0);
        else view?.measureLayout(content, (_left, top) => setBlockTop(blockIndex, top));
      }
    },
    handleScroll: ({ nativeEvent: { contentOffset } }) => {
      viewportRef.current.offset = contentOffset.y;
      const distance = Math.abs(contentOffset.y - (getTargetOffset() ?? contentOffset.y));
      if (distance > OFFSET_TOLERANCE) targetRef.current = null;
      onPositionChange(getReadingPosition(blockTopsRef.current, contentOffset.y));
    },
    handleTouchStart: () => {
      targetRef.current = null;
    },
    scrollToBlock: (blockIndex) => {
      targetRef.current = { blockIndex, scrollOffset: 0 };
      scrollToTarget(isAnimated);
    },
    scrollIntoView: useCallback(
      (view, keyboardHeight) => {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          // The keyboard covers the footer and part of the viewport, and resizes neither.
          const heightAboveKeyboard = keyboardHeight
            ? Dimensions.get('window').height - keyboardHeight - viewport.top
            : Infinity;
          const visibleHeight = Math.min(viewport.height, heightAboveKeyboard);
          const minOffset = top + height + BOTTOM_MARGIN - visibleHeight;
          const y = Math.min(top, Math.max(minOffset, viewport.offset));
          if (y === viewport.offset) return;
          // A second call in the same commit continues from this offset.
          viewport.offset = y;
          scrollViewRef.current?.scrollTo({ y, animated: isAnimated });
        });
      },
      [isAnimated],
    ),
  };
}
