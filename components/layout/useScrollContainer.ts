import { useRef, type RefObject } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';

import type { ScrollIntoView } from './useScrollIntoView';

/** The space between the footer and a view that has been scrolled into view. */
const BOTTOM_MARGIN = 28;

export interface ScrollContainer {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view that holds all the content of the scroll view. */
  contentRef: RefObject<View | null>;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Scrolls by the least distance that shows `view`, or the top of one that is too tall. */
  scrollIntoView: ScrollIntoView;
}

/** For the scroll view that provides ScrollIntoViewContext. It must be a child of `Screen`. */
export function useScrollContainer(): ScrollContainer {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, top: 0, height: 0 });
  const isAnimated = !useReducedMotion();
  return {
    scrollViewRef,
    contentRef,
    handleViewportLayout: ({ nativeEvent: { layout } }) => {
      viewportRef.current.top = layout.y;
      viewportRef.current.height = layout.height;
    },
    handleScroll: ({ nativeEvent: { contentOffset } }) => {
      viewportRef.current.offset = contentOffset.y;
    },
    scrollIntoView: (view, keyboardHeight) => {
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
        scrollOnNextFrame(scrollViewRef, { y, animated: isAnimated });
      });
    },
  };
}
