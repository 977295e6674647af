import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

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
  return {
    maxRowCount: isLimited ? initialIndex + Math.ceil(height / minRowHeight) : Infinity,
    showAllRows: () => setIsLimited(false),
  };
}
