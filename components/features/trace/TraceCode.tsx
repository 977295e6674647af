import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { CodeListing, type LineMark } from '@/components/code/CodeListing';
import { CodePanel } from '@/components/code/CodePanel';
import { Column } from '@/components/layout/Column';
import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';

const MAX_HEIGHT_RATIO = 0.36;
const MIN_HEIGHT_LIMIT = 96;

/** The approximate height of the header, the controls and the safe areas. */
const RESERVED_HEIGHT = 300;

/** Parsing is slow, so highlighting extends by this many lines as the panel scrolls. */
const HIGHLIGHT_BATCH_SIZE = 12;

export interface MarkedLine {
  lineNumber: number;
  mark: LineMark;
}

/** The program, in a panel of limited height that keeps `markedLine` in view. */
export function TraceCode({
  code,
  markedLine,
}: {
  code: string;
  markedLine?: MarkedLine;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const heightsRef = useRef({ contentHeight: 0, lineHeight: 0 });
  const maxHeight = Math.max(
    MIN_HEIGHT_LIMIT,
    (useWindowDimensions().height - RESERVED_HEIGHT) * MAX_HEIGHT_RATIO,
  );
  const lineNumber = markedLine?.lineNumber;
  const [highlightedLineCount, setHighlightedLineCount] = useState(HIGHLIGHT_BATCH_SIZE);
  // The other lines mount when the viewport or the mark leaves the first batch.
  const isInFirstBatch = Math.max(highlightedLineCount, lineNumber ?? 0) <= HIGHLIGHT_BATCH_SIZE;
  const maxLineCount = isInFirstBatch ? HIGHLIGHT_BATCH_SIZE : Infinity;
  const mountedLineCount = Math.min(code.trimEnd().split('\n').length, maxLineCount);

  function highlightVisibleLines(): void {
    const { lineHeight } = heightsRef.current;
    if (lineHeight === 0) return;
    const lastLineNumber = (scrollOffsetRef.current + maxHeight) / lineHeight;
    const batchCount = Math.ceil((lastLineNumber + 1) / HIGHLIGHT_BATCH_SIZE);
    setHighlightedLineCount((count) => Math.max(count, batchCount * HIGHLIGHT_BATCH_SIZE));
  }

  function revealMarkedLine(): void {
    if (lineNumber === undefined) return;
    const { contentHeight, lineHeight } = heightsRef.current;
    const lineTop = (lineNumber - 1) * lineHeight;
    const visibleTop = lineTop - scrollOffsetRef.current;
    // Scrolling only near an edge keeps the scroll offset constant during a short loop.
    if (visibleTop >= lineHeight && visibleTop + 1.5 * lineHeight <= maxHeight) return;
    const y = Math.max(
      0,
      Math.min(lineTop - (maxHeight - lineHeight) / 2, contentHeight - maxHeight),
    );
    if (y === scrollOffsetRef.current) return;
    scrollOffsetRef.current = y;
    scrollOnNextFrame(scrollViewRef, { y, animated: false });
  }

  const handleMarkChange = useEffectEvent(revealMarkedLine);
  useEffect(() => handleMarkChange(), [lineNumber, maxHeight]);

  return (
    <Column className="pb-2 pt-1">
      <CodePanel className="pt-3.5">
        <ScrollView
          ref={scrollViewRef}
          persistentScrollbar
          alwaysBounceVertical={false}
          scrollEventThrottle={16}
          style={{ maxHeight }}
          onContentSizeChange={(_width, height) => {
            heightsRef.current = { contentHeight: height, lineHeight: height / mountedLineCount };
            revealMarkedLine();
            highlightVisibleLines();
          }}
          onScroll={({ nativeEvent }) => {
            scrollOffsetRef.current = nativeEvent.contentOffset.y;
            highlightVisibleLines();
          }}
        >
          <CodeListing
            code={code}
            maxLineCount={maxLineCount}
            highlightedLineCount={highlightedLineCount}
            marks={markedLine && new Map([[markedLine.lineNumber, markedLine.mark]])}
          />
        </ScrollView>
      </CodePanel>
    </Column>
  );
}
