import { useDeferredValue, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Enough to fill the viewport in the first paint. */
const INITIAL_SECTION_COUNT = 10;
const BATCH_SECTION_COUNT = 3;
/** The mounted content reaches this many window heights below the top of the viewport. */
const MOUNTED_WINDOW_COUNT = 3;

interface SectionLimit {
  maxSectionCount: number;
  handleContentHeight: (height: number) => void;
  handleScrollOffset: (offset: number) => void;
}

/** Mounts sections in batches, ahead of the viewport. Unlike FlatList, it never unmounts a task. */
export function useSectionLimit(sectionCount: number, isUnlimited: boolean): SectionLimit {
  const { height: windowHeight } = useWindowDimensions();
  const [requestedCount, setRequestedCount] = useState(INITIAL_SECTION_COUNT);
  const maxSectionCount = useDeferredValue(isUnlimited ? sectionCount : requestedCount);
  const contentRef = useRef({ height: Infinity, offset: 0 });

  function requestBatchNearEnd(): void {
    const { height, offset } = contentRef.current;
    if (height - offset >= MOUNTED_WINDOW_COUNT * windowHeight) return;
    setRequestedCount(Math.min(sectionCount, maxSectionCount + BATCH_SECTION_COUNT));
  }

  return {
    maxSectionCount,
    handleContentHeight: (height) => {
      contentRef.current.height = height;
      requestBatchNearEnd();
    },
    handleScrollOffset: (offset) => {
      contentRef.current.offset = offset;
      requestBatchNearEnd();
    },
  };
}
