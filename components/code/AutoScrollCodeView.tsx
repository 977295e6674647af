import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CodeScrollView } from './CodeScrollView';

/** The left and right padding of a CodeScrollView's content, together. */
const HORIZONTAL_PADDING = 28;

/** In points, from the left edge of the code. */
export interface HorizontalRange {
  x: number;
  width: number;
}

interface AutoScrollCodeViewProps {
  targetRange: HorizontalRange | undefined;
  isStacked?: boolean;
  children: ReactNode;
}

/** A CodeScrollView that scrolls by the least distance that makes `targetRange` visible. */
export function AutoScrollCodeView({
  targetRange,
  isStacked,
  children,
}: AutoScrollCodeViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const animated = !useReducedMotion();
  const { x, width = 0 } = targetRange ?? {};

  useEffect(() => {
    if (x === undefined || viewportWidth === 0) return;
    const minOffset = x + width + HORIZONTAL_PADDING - viewportWidth;
    const offset = Math.min(x, Math.max(minOffset, offsetRef.current));
    if (offset !== offsetRef.current) scrollViewRef.current?.scrollTo({ x: offset, animated });
  }, [x, width, viewportWidth, animated]);

  return (
    <CodeScrollView
      ref={scrollViewRef}
      isStacked={isStacked}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.x;
      }}
    >
      {children}
    </CodeScrollView>
  );
}
