import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the last option in view above the feedback. */
const FEEDBACK_TOP_MARGIN = 80;

interface QuestionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollToEnd: () => void;
  /** Makes the next call of handleFeedbackLayout scroll. Other layout changes do not. */
  requestFeedbackScroll: () => void;
  /** The `onLayout` of the feedback, which must be a direct child of the scroll view. */
  handleFeedbackLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the button or the feedback under a question, which is usually below the viewport. */
export function useQuestionScroll(): QuestionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollRequested = useRef(false);
  const isMotionReduced = useReducedMotion();
  return {
    scrollViewRef,
    scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    requestFeedbackScroll: () => {
      isScrollRequested.current = true;
    },
    handleFeedbackLayout: ({ nativeEvent: { layout } }) => {
      if (!isScrollRequested.current) return;
      isScrollRequested.current = false;
      scrollViewRef.current?.scrollTo({
        y: layout.y - FEEDBACK_TOP_MARGIN,
        animated: !isMotionReduced,
      });
    },
  };
}
