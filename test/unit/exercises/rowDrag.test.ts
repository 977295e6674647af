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
