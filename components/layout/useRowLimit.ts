import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_HEADER_HEIGHT = 56;

interface RowLimit {
  maxRowCount: number;
  /** To be called on the first scroll. */
  showAllRows: () => void;
}

/** Limits a short list to the rows that fill the window from `firstVisibleIndex`. */
export function useRowLimit(minRowHeight: number, firstVisibleIndex = 0): RowLimit {
  const { height } = useWindowDimensions();
  const [isLimited, setIsLimited] = useState(true);
  const [initialIndex] = useState(firstVisibleIndex);
  const visibleRowCount = Math.ceil((height - MIN_HEADER_HEIGHT) / minRowHeight);
  return {
    maxRowCount: isLimited ? initialIndex + visibleRowCount : Infinity,
    showAllRows: () => setIsLimited(false),
  };
}
