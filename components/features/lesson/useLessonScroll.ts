import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSavedScrollOffset, useSaveScrollPosition } from '@/src/queries/lessonProgress';
import { useAppStateChange } from '@/src/services/useAppStateChange';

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
  const pendingStartIndexRef = useRef(initialStartIndex);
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

  function scrollToSection(startIndex: number, animated = true): void {
    const y = sectionOffsetsRef.current.get(startIndex);
    // A scroll to a section without a layout waits for handleSectionLayout.
    pendingStartIndexRef.current = y === undefined ? startIndex : undefined;
    if (y !== undefined) scrollViewRef.current?.scrollTo({ y, animated });
  }

  return {
    scrollViewRef,
    opensAtTop: initialStartIndex === undefined && savedOffset === 0,
    handleScroll: (event) => {
      unsavedOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    handleSectionLayout: (startIndex, y) => {
      const isFirstLayout = sectionOffsetsRef.current.size === 0;
      if (isFirstLayout && initialStartIndex === undefined && savedOffset > 0) {
        scrollViewRef.current?.scrollTo({ y: savedOffset, animated: false });
      }
      // The first section includes the title above it.
      sectionOffsetsRef.current.set(startIndex, startIndex === 0 ? 0 : y);
      if (startIndex === pendingStartIndexRef.current) scrollToSection(startIndex, false);
    },
    scrollToSection,
  };
}
