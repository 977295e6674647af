import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { SectionScroll } from './useSectionScroll';

/** The switch unpins when less than this height of the listing is left in the viewport. */
const MIN_VISIBLE_HEIGHT = 110;

interface PinnedSwitch {
  isPinned: boolean;
  handleScrollOffset: (offset: number) => void;
  /** For the view that holds the switch and the listing, directly inside the solution section. */
  handleLayout: (event: LayoutChangeEvent) => void;
  /** Makes the next layout scroll to the same fraction of the listing, whatever its new height. */
  preserveScrollFraction: () => void;
}

/**
 * Tracks whether the Starter/Solution switch has scrolled away while its listing is still visible.
 * `stickyHeaderIndices` accepts only direct children of the scroll view, which the switch is not.
 */
export function usePinnedSwitch(
  getSectionTop: SectionScroll['getSectionTop'],
  scrollToOffset: SectionScroll['scrollToOffset'],
): PinnedSwitch {
  const [isPinned, setIsPinned] = useState(false);
  const offsetRef = useRef(0);
  /** The scroll offsets at which the switch is pinned, relative to the section. */
  const rangeRef = useRef<{ start: number; length: number }>(null);
  const preservedFractionRef = useRef<number>(null);

  /** Returns `null` when the scroll offset is outside the range. */
  function getScrollFraction(): number | null {
    if (!rangeRef.current) return null;
    const { start, length } = rangeRef.current;
    const distance = offsetRef.current - getSectionTop('solution') - start;
    return distance > 0 && distance < length ? distance / length : null;
  }

  function handleScrollOffset(offset: number): void {
    offsetRef.current = offset;
    setIsPinned(getScrollFraction() !== null);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const length = layout.height - MIN_VISIBLE_HEIGHT;
    rangeRef.current = { start: layout.y, length };
    const fraction = preservedFractionRef.current;
    preservedFractionRef.current = null;
    if (fraction === null) handleScrollOffset(offsetRef.current);
    else scrollToOffset(getSectionTop('solution') + layout.y + fraction * length);
  }

  function preserveScrollFraction(): void {
    preservedFractionRef.current = getScrollFraction();
  }

  return { isPinned, handleScrollOffset, handleLayout, preserveScrollFraction };
}
