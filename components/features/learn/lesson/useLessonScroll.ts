import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { useAppStateChange } from '@/src/hooks/useAppStateChange';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSavedScrollOffset, useSaveScrollPosition } from '@/src/queries/lessonProgress';

interface LessonScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  opensAtTop: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleSectionLayout: (startIndex: number, y: number) => void;
  scrollToSection: (startIndex: number) => void;
}

/**
 * Opens the lesson at the section that starts at `initialStartIndex` or, without one, at the saved
 * offset. Saves the offset when the learner leaves the screen or the app.
 */
export function useLessonScroll(
  lessonId: string,
  initialStartIndex: number | undefined,
): LessonScroll {
  const navigation = useRootNavigation();
  const savedOffset = useSavedScrollOffset(lessonId);
  const { mutate: saveScrollPosition } = useSaveScrollPosition();
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<number, number>());
  const unsavedOffsetRef = useRef<number | null>(null);

  function saveOffset(): void {
    if (unsavedOffsetRef.current === null) return;
    saveScrollPosition({ lessonId, scrollOffset: unsavedOffsetRef.current });
    unsavedOffsetRef.current = null;
  }

  useAppStateChange(saveOffset);
  const handleExit = useEffectEvent(saveOffset);
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () => handleExit());
    return () => {
      removeBlurListener();
      handleExit();
    };
  }, [navigation]);

  return {
    scrollViewRef,
    opensAtTop: initialStartIndex === undefined && savedOffset === 0,
    handleScroll: (event) => {
      unsavedOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    handleSectionLayout: (startIndex, y) => {
      const isFirstLayout = !sectionOffsetsRef.current.has(startIndex);
      // The first section includes the title above it.
      const sectionOffset = startIndex === 0 ? 0 : y;
      sectionOffsetsRef.current.set(startIndex, sectionOffset);
      if (isFirstLayout && startIndex === (initialStartIndex ?? 0)) {
        const initialOffset = initialStartIndex === undefined ? savedOffset : sectionOffset;
        if (initialOffset > 0)
          scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
      }
    },
    scrollToSection: (startIndex) => {
      scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current.get(startIndex) });
    },
  };
}
