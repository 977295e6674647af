import { createFigure, isStroke, type Shape } from '../shapes';
import type { Bounds, DrawingCommand, Point } from '../types';
import { type FindShapeNear, indexEdges } from './edgeIndex';
import { rasterizeFills } from './fillRaster';
import { computeBounds, listSegments, type Segment, TOLERANCE } from './geometry';

const MIN_DOT_EDGE_COUNT = 8;

/** Times the square root of the radius. The edges then stay within 0.31 pixels of the circle. */
const DOT_EDGE_COUNT_FACTOR = 4;

/** A larger dot gets no more edges. */
const MAX_EXACT_DOT_RADIUS = 300;

export interface IndexedShape extends Shape {
  zIndex: number;
  /** The segments of a stroke, or the outline of a fill. */
  edges: Segment[];
}

/** A figure with look-ups by position. */
export interface IndexedFigure {
  background: string;
  strokes: IndexedShape[];
  /** Dots included. */
  fills: IndexedShape[];
  /** Those of the shapes that stand out from the background. */
  vertices: Point[];
  /** Holds `vertices`. */
  bounds: Bounds;
  findShapeNear: FindShapeNear<IndexedShape>;
  findFillAt: (point: Point) => IndexedShape | undefined;
}

function listOutlinePoints({ kind, points, width }: Shape): Point[] {
  if (kind === 'fill') return [...points, points[0]];
  if (kind !== 'dot') return points;
  const [[x, y]] = points;
  const radius = width / 2;
  const edgeCount = Math.max(
    MIN_DOT_EDGE_COUNT,
    Math.ceil(DOT_EDGE_COUNT_FACTOR * Math.sqrt(Math.min(radius, MAX_EXACT_DOT_RADIUS))),
  );
  return Array.from({ length: edgeCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % edgeCount)) / edgeCount;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

export function indexFigure(commands: DrawingCommand[], includesFills: boolean): IndexedFigure {
  const { background, shapes: allShapes } = createFigure(commands);
  const shapes = allShapes
    .filter((shape) => includesFills || isStroke(shape))
    .map((shape, zIndex) => ({ ...shape, zIndex, edges: listSegments(listOutlinePoints(shape)) }));
  const fills = shapes.filter((shape) => !isStroke(shape));
  // An outline in the background colour can be visible against a fill that was left out.
  const vertices = shapes
    .filter(({ color }) => color !== background || !includesFills)
    .flatMap(listOutlinePoints);
  return {
    background,
    strokes: shapes.filter(isStroke),
    fills,
    vertices,
    bounds: computeBounds(vertices),
    findShapeNear: indexEdges(shapes),
    findFillAt: rasterizeFills(fills),
  };
}

/** False where a fill covers `stroke`, or where `stroke` has the colour of what it lies on. */
export function isStrokeVisibleAt(
  figure: IndexedFigure,
  stroke: IndexedShape,
  point: Point,
): boolean {
  if (figure.fills.length === 0) return true;
  const fill = figure.findFillAt(point);
  if (fill && fill.zIndex > stroke.zIndex) return false;
  if (stroke.color === (fill?.color ?? figure.background)) return false;
  const isFillOfSameColor = (shape: Shape): boolean =>
    !isStroke(shape) && shape.color === stroke.color;
  return !figure.findShapeNear(point, TOLERANCE, isFillOfSameColor);
}
