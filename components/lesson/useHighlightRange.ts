import { useRef, useState } from 'react';

interface HighlightRange {
  firstHighlightedBlockIndex: number;
  /** Extends the range to block 0 when `offset` is less than the previous one. */
  updateHighlightRange: (offset: number) => void;
}

/** Leaves the code above the initial viewport plain until the learner scrolls up. */
export function useHighlightRange(initialBlockIndex: number): HighlightRange {
  // A ReadingPosition anchors to the nearest block, so the viewport can start in the previous one.
  const [firstBlockIndex, setFirstBlockIndex] = useState(Math.max(0, initialBlockIndex - 1));
  const previousOffsetRef = useRef(0);
  return {
    firstHighlightedBlockIndex: firstBlockIndex,
    updateHighlightRange: (offset) => {
      if (offset < previousOffsetRef.current) setFirstBlockIndex(0);
      previousOffsetRef.current = offset;
    },
  };
}
