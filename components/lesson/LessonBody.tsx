import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightingContext } from '@/components/code/CodeText';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { ScrollIntoViewContext } from '@/components/question/useScrollIntoView';
import { groupBlocksIntoSections } from '@/src/content/lessonSections';
import type { Guide, Lesson } from '@/src/content/types';
import type { ReadingPosition } from '@/src/domain/readingPosition';

import { LessonSectionView } from './LessonSectionView';
import type { LessonScroll } from './useLessonScroll';

/** The number of sections in the first render, which must fill the viewport. */
const INITIAL_SECTION_COUNT = 6;
/** Several screens, so that the first scroll does not reach their end before the others mount. */
const UNSCROLLED_SECTION_COUNT = 16;

interface LessonBodyProps {
  /** Must not change while the component is mounted. */
  lesson: Lesson | Guide;
  initialPosition: ReadingPosition;
  markedBlockIndex: number | undefined;
  scroll: LessonScroll;
  cover: ReactNode;
  /** Follows the last block. */
  children: ReactNode;
}

/** The scrolling content of a lesson or a guide. */
export function LessonBody({
  lesson,
  initialPosition,
  markedBlockIndex,
  scroll: {
    scrollViewRef,
    contentRef,
    hasScrolled,
    registerBlock,
    handleViewportLayout,
    handleContentLayout,
    handleScroll,
    handleTouchStart,
    scrollIntoView,
  },
  cover,
  children,
}: LessonBodyProps): ReactNode {
  const [sections] = useState(() => groupBlocksIntoSections(lesson.blocks));
  // A lesson that opens at its top renders the sections below the screen after the first paint.
  const hasPainted = useDeferredValue(true, hasScrolled);
  const isFullyRendered = useDeferredValue(hasScrolled);
  const maxSectionCount = isFullyRendered ? Infinity : UNSCROLLED_SECTION_COUNT;
  const renderedSections = sections.slice(0, hasPainted ? maxSectionCount : INITIAL_SECTION_COUNT);
  usePythonWarmUp();

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={handleScroll}
        onTouchStart={handleTouchStart}
      >
        <View ref={contentRef} className="gap-3" onLayout={handleContentLayout}>
          {cover}
          {renderedSections.map((section, index) => (
            <HighlightingContext
              key={section.startIndex}
              value={isFullyRendered || index < INITIAL_SECTION_COUNT}
            >
              <LessonSectionView
                section={section}
                lessonTitle={lesson.title}
                markedBlockIndex={markedBlockIndex}
                registerBlock={registerBlock}
              />
            </HighlightingContext>
          ))}
          {hasPainted && children}
        </View>
      </ScreenScrollView>
    </ScrollIntoViewContext>
  );
}
