import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IsCodeHighlightedContext } from '@/components/code/CodeText';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ScrollIntoViewContext } from '@/components/layout/useScrollIntoView';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { groupBlocksIntoSections } from '@/src/content/lessonSections';
import type { Guide, Lesson } from '@/src/content/types';
import type { ReadingPosition } from '@/src/domain/readingPosition';

import { LessonSectionView } from './LessonSectionView';
import { useHighlightRange } from './useHighlightRange';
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
    initialPosition,
    maxTargetBlockIndex,
  );
  const { firstHighlightedBlockIndex, updateHighlightRange } = useHighlightRange(
    initialPosition.blockIndex,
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
          updateHighlightRange(event.nativeEvent.contentOffset.y);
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
            <IsCodeHighlightedContext
              key={section.startIndex}
              value={section.startIndex + section.blocks.length > firstHighlightedBlockIndex}
            >
              <LessonSectionView
                section={section}
                lessonTitle={lesson.title}
                markedBlockIndex={markedBlockIndex}
                registerBlock={registerBlock}
              />
            </IsCodeHighlightedContext>
          ))}
          {isFullyMounted && children}
        </View>
        {/* Otherwise the scroll view clamps a jump to one of the last mounted sections. */}
        {!isFullyMounted && <View style={{ height: windowHeight }} />}
      </ScreenScrollView>
    </ScrollIntoViewContext>
  );
}
