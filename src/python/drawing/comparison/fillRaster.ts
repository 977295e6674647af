import { getLongestSide } from '../bounds';
import type { Point } from '../types';
import { computeBounds, interpolatePoint, type Segment } from './geometry';

/** A cell is one pixel, unless the fills span more than this. */
const MAX_CELL_COUNT_PER_SIDE = 600;

/** Returns, for each integer y, the x of every edge that crosses it. */
function findCrossings(edges: Segment[]): Map<number, number[]> {
  const crossingsByRow = new Map<number, number[]>();
  for (const edge of edges) {
    const [[, startY], [, endY]] = edge;
    for (let row = Math.ceil(Math.min(startY, endY)); row < Math.max(startY, endY); row++) {
      const [x] = interpolatePoint(edge, (row - startY) / (endY - startY));
      const crossings = crossingsByRow.get(row);
      if (crossings) crossings.push(x);
      else crossingsByRow.set(row, [x]);
    }
  }
  return crossingsByRow;
}

/** Rasterises `fills` by the even-odd rule, and returns a look-up of the top one at a point. */
export function rasterizeFills<Fill extends { edges: Segment[] }>(
  fills: Fill[],
): (point: Point) => Fill | undefined {
  if (fills.length === 0) return () => undefined;
  const bounds = computeBounds(fills.flatMap(({ edges }) => edges.map(([start]) => start)));
  const cellSize = Math.max(1, getLongestSide(bounds) / MAX_CELL_COUNT_PER_SIDE);
  const cellCount = Math.ceil(getLongestSide(bounds) / cellSize) + 1;
  const rows = Array.from({ length: cellCount }, () => new Int32Array(cellCount).fill(-1));
  const convertToCells = ([x, y]: Point): Point => [
    (x - bounds.left) / cellSize,
    (y - bounds.top) / cellSize,
  ];

  fills.forEach(({ edges }, fillIndex) => {
    const cellEdges = edges.map(([start, end]): Segment => [
      convertToCells(start),
      convertToCells(end),
    ]);
    for (const [row, crossings] of findCrossings(cellEdges)) {
      const columns = Int32Array.from(crossings, Math.ceil).sort();
      for (let index = 0; index < columns.length; index += 2) {
        rows[row]?.fill(fillIndex, columns[index], columns[index + 1]);
      }
    }
  });

  return (point) => {
    const [column, row] = convertToCells(point);
    const fillIndex = rows[Math.round(row)]?.[Math.round(column)] ?? -1;
    return fillIndex < 0 ? undefined : fills[fillIndex];
  };
}
