import { getInitialPosition, getReadingPosition } from '@/src/domain/readingPosition';

describe('getReadingPosition', () => {
  const blockTops = new Map([0, 200, 800].entries());

  it('anchors the upper half of a block to that block', () => {
    expect(getReadingPosition(blockTops, 230)).toEqual({ blockIndex: 1, scrollOffset: 30 });
  });

  it('anchors the lower half of a block to the next block', () => {
    expect(getReadingPosition(blockTops, 750)).toEqual({ blockIndex: 2, scrollOffset: -50 });
  });

  it('returns the top for an overscroll', () => {
    expect(getReadingPosition(blockTops, -30)).toEqual({ blockIndex: 0, scrollOffset: 0 });
  });
});

describe('getInitialPosition', () => {
  const progress = { completed: false, blockIndex: 7, scrollOffset: 30 };

  it('returns the saved position of an incomplete lesson', () => {
    expect(getInitialPosition({ blockCount: 8, progress })).toEqual({
      blockIndex: 7,
      scrollOffset: 30,
    });
  });

  it('prefers the block of a link to the saved position', () => {
    expect(getInitialPosition({ blockCount: 8, blockIndex: 2, isLookup: true, progress })).toEqual({
      blockIndex: 2,
      scrollOffset: -8,
    });
  });

  it.each([
    ['a lesson that was never opened', { blockCount: 8 }],
    ['a look-up without a block', { blockCount: 8, isLookup: true, progress }],
    ['a completed lesson', { blockCount: 8, progress: { ...progress, completed: true } }],
    ['a saved blockIndex that is out of range', { blockCount: 7, progress }],
  ])('returns the top for %s', (_name, opening) => {
    expect(getInitialPosition(opening)).toEqual({ blockIndex: 0, scrollOffset: 0 });
  });
});
