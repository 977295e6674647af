import { getPointX, hasDateLabel } from '@/components/features/tests/history/chartGeometry';

function listLabelledIndexes(pointCount: number, chartWidth: number) {
  return [...Array(pointCount).keys()].filter((index) =>
    hasDateLabel(index, pointCount, chartWidth),
  );
}

describe('chart geometry', () => {
  it('centres a single point in the plot', () => {
    expect(getPointX(0, 1, 234)).toBe(134);
  });

  it.each([
    { pointCount: 1, expected: [0] },
    { pointCount: 2, expected: [0, 1] },
    { pointCount: 30, expected: [9, 19, 29] },
  ])('labels $expected of $pointCount points on a small phone', ({ pointCount, expected }) => {
    expect(listLabelledIndexes(pointCount, 242)).toEqual(expected);
  });
});
