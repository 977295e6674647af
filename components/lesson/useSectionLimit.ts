import { useDeferredValue, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { LessonSection } from '@/src/content/lessonSections';
import type { ReadingPosition } from '@/src/domain/readingPosition';

/** Enough to fill the viewport in the first paint. */
const INITIAL_SECTION_COUNT = 10;
const BATCH_SECTION_COUNT = 3;
/** The mounted content reaches this many window heights below the top of the viewport. */
const MOUNTED_WINDOW_COUNT = 2.75;

interface SectionLimit {
  maxSectionCount: number;
  handleContentHeight: (height: number) => void;
  /** `isJump` is true for a programmatic scroll, which mounts only one window. */
  handleScrollOffset: (offset: number, isJump: boolean) => void;
}

/** Mounts sections in batches, ahead of the viewport. Unlike FlatList, it never unmounts a task. */
export function useSectionLimit(
  sections: LessonSection[],
  initialPosition: ReadingPosition,
  targetBlockIndex: number,
): SectionLimit {
  const { height: windowHeight } = useWindowDimensions();
  // Schema version 2 stored only an offset from the top of the page, which can be in any section.
  const isPageOffset =
    initialPosition.blockIndex === 0 && initialPosition.scrollOffset > windowHeight / 2;
  const [requestedCount, setRequestedCount] = useState(
    isPageOffset ? sections.length : INITIAL_SECTION_COUNT,
  );
  const precedingCount = sections.filter(({ startIndex }) => startIndex < targetBlockIndex).length;
  const maxSectionCount = useDeferredValue(
    Math.max(requestedCount, precedingCount + BATCH_SECTION_COUNT),
  );
  const contentRef = useRef({ height: Infinity, minHeight: MOUNTED_WINDOW_COUNT * windowHeight });

  function requestBatchNearEnd(): void {
    const { height, minHeight } = contentRef.current;
    if (height >= minHeight) return;
    setRequestedCount(Math.min(sections.length, maxSectionCount + BATCH_SECTION_COUNT));
  }

  return {
    maxSectionCount,
    handleContentHeight: (height) => {
      contentRef.current.height = height;
      requestBatchNearEnd();
    },
    handleScrollOffset: (offset, isJump) => {
      contentRef.current.minHeight = offset + (isJump ? 1 : MOUNTED_WINDOW_COUNT) * windowHeight;
      requestBatchNearEnd();
    },
  };
}
