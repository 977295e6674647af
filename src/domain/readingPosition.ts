/** An anchor in a lesson's content. It stays valid when the blocks above it change height. */
export interface ReadingPosition {
  /** A heading, paragraph, list, listing, diagram or check. Block 0 starts at the top of the page. */
  blockIndex: number;
  /** The distance in points from the top of the block to the top of the viewport; can be negative. */
  scrollOffset: number;
}

const TOP_POSITION: ReadingPosition = { blockIndex: 0, scrollOffset: 0 };

/** Anchors `pageOffset` to the block whose top is nearest. `blockTops` is keyed by block index. */
export function getReadingPosition(
  blockTops: ReadonlyMap<number, number>,
  pageOffset: number,
): ReadingPosition {
  // pageOffset is negative during an iOS overscroll.
  if (pageOffset <= 0) return TOP_POSITION;
  let position = { blockIndex: 0, scrollOffset: pageOffset };
  for (const [blockIndex, top] of blockTops) {
    const scrollOffset = pageOffset - top;
    if (Math.abs(scrollOffset) < Math.abs(position.scrollOffset)) {
      position = { blockIndex, scrollOffset };
    }
  }
  return position;
}

/** The space above a block that a link points to, which keeps its outline clear of the header. */
export const LINKED_BLOCK_MARGIN = 8;

interface LessonOpening {
  blockCount: number;
  /** The block that a link points to. */
  blockIndex?: number;
  isLookup?: boolean;
  progress?: ReadingPosition & { completed: boolean };
}

function selectPosition({ blockIndex, isLookup, progress }: LessonOpening): ReadingPosition {
  if (blockIndex !== undefined) return { blockIndex, scrollOffset: -LINKED_BLOCK_MARGIN };
  if (isLookup || !progress || progress.completed) return TOP_POSITION;
  return { blockIndex: progress.blockIndex, scrollOffset: progress.scrollOffset };
}

export function getInitialPosition(opening: LessonOpening): ReadingPosition {
  const position = selectPosition(opening);
  // A newer bundle can have fewer blocks.
  return position.blockIndex < opening.blockCount ? position : TOP_POSITION;
}
