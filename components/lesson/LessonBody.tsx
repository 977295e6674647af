import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ScrollIntoViewContext } from '@/components/layout/useScrollIntoView';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { groupBlocksIntoSections } from '@/src/content/lessonSections';
import type { Guide, Lesson } from '@/src/content/types';
import type { ReadingPosition } from '@/src/domain/readingPosition';

import { LessonSectionView } from './LessonSectionView';
import type { LessonScroll } from './useLessonScroll';
import { useSectionLimit } from './useSectionLimit';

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
    maxTargetBlockIndex,
    hasTarget,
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
  const { maxSectionCount, handleContentHeight, handleScrollOffset } = useSectionLimit(
    sections,
    maxTargetBlockIndex,
  );
  const { height: windowHeight } = useWindowDimensions();
  const isFullyMounted = maxSectionCount >= sections.length;
  usePythonWarmUp();

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={(event) => {
          handleScroll(event);
          handleScrollOffset(event.nativeEvent.contentOffset.y, hasTarget());
        }}
        onTouchStart={handleTouchStart}
      >
        <View
          ref={contentRef}
          className="gap-3"
          onLayout={(event) => {
            handleContentLayout();
            handleContentHeight(event.nativeEvent.layout.height);
          }}
        >
          {cover}
          {sections.slice(0, maxSectionCount).map((section) => (
            <LessonSectionView
              key={section.startIndex}
              section={section}
              lessonTitle={lesson.title}
              markedBlockIndex={markedBlockIndex}
              registerBlock={registerBlock}
            />
          ))}
          {isFullyMounted && children}
        </View>
        {/* Otherwise the scroll view clamps a jump to one of the last mounted sections. */}
        {!isFullyMounted && <View style={{ height: windowHeight }} />}
      </ScreenScrollView>
    </ScrollIntoViewContext>
  );
}
