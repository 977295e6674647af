import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the last option in view above the feedback. */
const FEEDBACK_TOP_MARGIN = 80;

const DOUBLE_TAP_TIMEOUT_MS = 400;

interface QuestionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Delayed, so that the second tap of a double tap cannot hit a button that scrolled under it. */
  scheduleScrollToEnd: () => void;
  /** Makes the next call of handleFeedbackLayout scroll. Other layout changes do not. */
  requestFeedbackScroll: () => void;
  /** The `onLayout` of the feedback, which must be a direct child of the scroll view. */
  handleFeedbackLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the button or the feedback under a question, which is usually below the viewport. */
export function useQuestionScroll(): QuestionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollRequestedRef = useRef(false);
  const animated = !useReducedMotion();
  return {
    scrollViewRef,
    scheduleScrollToEnd: () => {
      setTimeout(() => scrollViewRef.current?.scrollToEnd({ animated }), DOUBLE_TAP_TIMEOUT_MS);
    },
    requestFeedbackScroll: () => {
      isScrollRequestedRef.current = true;
    },
    handleFeedbackLayout: ({ nativeEvent: { layout } }) => {
      if (!isScrollRequestedRef.current) return;
      isScrollRequestedRef.current = false;
      scrollViewRef.current?.scrollTo({
        y: layout.y - FEEDBACK_TOP_MARGIN,
        animated,
      });
    },
  };
}
