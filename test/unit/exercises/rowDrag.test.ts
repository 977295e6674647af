import {
  createDragTouch,
  getRowDrag,
  getScrollStep,
} from '@/components/features/exercises/lines/dragTouch';
import {
  clampDragOffset,
  findDropIndex,
  getRowShift,
} from '@/components/features/exercises/lines/rowDrag';

const ROW_HEIGHTS = [50, 100, 50, 50];

describe('dragging a row', () => {
  it.each([
    [0, 50, 0],
    [0, 51, 1],
    [0, 126, 2],
    [0, 999, 3],
    [3, -26, 2],
    [3, -999, 0],
  ])('drops row %i at offset %i on index %i', (index, offset, dropIndex) => {
    expect(findDropIndex(ROW_HEIGHTS, { index, offset })).toBe(dropIndex);
  });

  it('shifts only the passed rows, by the height of the dragged row', () => {
    const shifts = [0, 2, 3].map((index) =>
      getRowShift(ROW_HEIGHTS, { index: 1, offset: 40 }, index),
    );

    expect(shifts).toEqual([0, -100, 0]);
  });

  it('keeps the row inside the list', () => {
    expect(clampDragOffset(ROW_HEIGHTS, { index: 2, offset: -999 })).toBe(-150);
  });
});

describe('a drag in a viewport from y = 100 to y = 500', () => {
  function createTouch(index: number, startY: number, y: number) {
    return { ...createDragTouch(index, startY, { pageY: 100, height: 400 }), y };
  }

  it.each([
    ['does not scroll away from the edges', createTouch(2, 200, 180), 0],
    ['scrolls up past the top edge', createTouch(2, 200, 50), -4],
    ['scrolls down more slowly near the bottom edge', createTouch(0, 400, 472), 2],
    ['does not scroll when it starts near an edge', createTouch(0, 490, 485), 0],
    ['does not scroll once the row is first', createTouch(1, 300, 50), 0],
  ])('%s', (_title, touch, expectedStep) => {
    expect(getScrollStep(ROW_HEIGHTS, touch, 10)).toBe(expectedStep);
  });

  it('adds the scrolled distance to the offset of the row', () => {
    const touch = { ...createTouch(0, 300, 320), scrollDistance: 100 };

    expect(getRowDrag(ROW_HEIGHTS, touch)).toEqual({ index: 0, offset: 120 });
  });
});
