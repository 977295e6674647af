import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';
import { useIsShortWindow } from '@/src/theme/useIsShortWindow';

/** Keeps four one-line options in view above the feedback, or the last two in a short window. */
const FEEDBACK_TOP_MARGINS = { regular: 296, short: 148 };

interface QuestionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Makes the next call of handleFeedbackLayout scroll. Other layout changes do not. */
  requestFeedbackScroll: () => void;
  /** The `onLayout` of the feedback, which must be a direct child of the scroll view. */
  handleFeedbackLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the feedback under a question, which is usually below the viewport. */
export function useQuestionScroll(): QuestionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollRequestedRef = useRef(false);
  const animated = !useReducedMotion();
  const topMargin = FEEDBACK_TOP_MARGINS[useIsShortWindow() ? 'short' : 'regular'];
  return {
    scrollViewRef,
    requestFeedbackScroll: () => {
      isScrollRequestedRef.current = true;
    },
    handleFeedbackLayout: ({ nativeEvent: { layout } }) => {
      if (!isScrollRequestedRef.current) return;
      isScrollRequestedRef.current = false;
      scrollOnNextFrame(scrollViewRef, { y: layout.y - topMargin, animated });
    },
  };
}
