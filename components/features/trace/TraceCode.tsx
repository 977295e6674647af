import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { CodeListing, type LineMark } from '@/components/code/CodeListing';
import { CodePanel } from '@/components/code/CodePanel';
import { Column } from '@/components/layout/Column';

const MAX_HEIGHT_RATIO = 0.36;
const MIN_HEIGHT_LIMIT = 96;

/** The approximate height of the header, the controls and the safe areas. */
const RESERVED_HEIGHT = 300;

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
  const [contentHeight, setContentHeight] = useState(0);
  const lineHeight = contentHeight / code.trimEnd().split('\n').length;
  const maxHeight = Math.max(
    MIN_HEIGHT_LIMIT,
    (useWindowDimensions().height - RESERVED_HEIGHT) * MAX_HEIGHT_RATIO,
  );
  const lineNumber = markedLine?.lineNumber;

  useEffect(() => {
    if (lineNumber === undefined) return;
    const lineTop = (lineNumber - 1) * lineHeight;
    const visibleTop = lineTop - scrollOffsetRef.current;
    // Scrolling only near an edge keeps the scroll offset constant during a short loop.
    if (visibleTop >= lineHeight && visibleTop + 1.5 * lineHeight <= maxHeight) return;
    const y = Math.max(
      0,
      Math.min(lineTop - (maxHeight - lineHeight) / 2, contentHeight - maxHeight),
    );
    scrollOffsetRef.current = y;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [lineNumber, lineHeight, contentHeight, maxHeight]);

  return (
    <Column className="pb-2 pt-1">
      <CodePanel className="pt-3.5">
        <ScrollView
          ref={scrollViewRef}
          persistentScrollbar
          alwaysBounceVertical={false}
          scrollEventThrottle={100}
          style={{ maxHeight }}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onScroll={({ nativeEvent }) => {
            scrollOffsetRef.current = nativeEvent.contentOffset.y;
          }}
        >
          <CodeListing
            code={code}
            marks={markedLine && new Map([[markedLine.lineNumber, markedLine.mark]])}
          />
        </ScrollView>
      </CodePanel>
    </Column>
  );
}
