import { getLongestSide } from '../bounds';
import type { Point } from '../types';
import { computeBounds, isNearSegment, sampleSegment, type Segment, TOLERANCE } from './geometry';

const MAX_RADIUS = 2 * TOLERANCE;
const MAX_CELL_COUNT_PER_SIDE = 16;
const MIN_CELL_SIZE = 4 * MAX_RADIUS;

/** Exceeds the number of columns in use, margins included. */
const ROW_STRIDE = 2 * MAX_CELL_COUNT_PER_SIDE;

const INTERLEAVE_STEP = 61;

/** Returns some accepted shape that has an edge within `radius`, which is at most MAX_RADIUS. */
export type FindShapeNear<Shape> = (
  point: Point,
  radius: number,
  isAccepted?: (shape: Shape) => boolean,
) => Shape | undefined;

/** Consecutive edges of a spiral are close together, so a search in this order ends sooner. */
function interleaveItems<Item>(items: Item[]): Item[] {
  const groups = Array.from({ length: INTERLEAVE_STEP }, (): Item[] => []);
  items.forEach((item, index) => groups[index % INTERLEAVE_STEP]?.push(item));
  return groups.flat();
}

/** Puts the edges of `shapes` into a uniform grid, so that a look-up reads one cell. */
export function indexEdges<Shape extends { edges: Segment[] }>(
  shapes: Shape[],
): FindShapeNear<Shape> {
  const entries = shapes.flatMap((shape) => shape.edges.map((edge) => ({ shape, edge })));
  const bounds = computeBounds(entries.flatMap(({ edge }) => edge));
  const cellSize = Math.max(MIN_CELL_SIZE, getLongestSide(bounds) / MAX_CELL_COUNT_PER_SIDE);
  const getColumn = (x: number): number => Math.floor((x - bounds.left) / cellSize);
  const getRow = (y: number): number => Math.floor((y - bounds.top) / cellSize);

  // A point within MAX_RADIUS of an edge is within `margin` of one of its samples.
  const margin = MAX_RADIUS + cellSize / 2;
  const cells = new Map<number, typeof entries>();
  for (const entry of interleaveItems(entries)) {
    for (const [x, y] of sampleSegment(entry.edge, cellSize)) {
      for (let row = getRow(y - margin); row <= getRow(y + margin); row++) {
        for (let column = getColumn(x - margin); column <= getColumn(x + margin); column++) {
          const cell = cells.get(row * ROW_STRIDE + column);
          if (!cell) cells.set(row * ROW_STRIDE + column, [entry]);
          else if (cell[cell.length - 1] !== entry) cell.push(entry);
        }
      }
    }
  }

  return (point, radius, isAccepted) =>
    cells
      .get(getRow(point[1]) * ROW_STRIDE + getColumn(point[0]))
      ?.findLast(
        ({ shape, edge }) => (isAccepted?.(shape) ?? true) && isNearSegment(point, edge, radius),
      )?.shape;
}
