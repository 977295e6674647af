import { isStroke } from '../shapes';
import type { Point } from '../types';
import { measureDistance, sampleSegment, type Segment, TOLERANCE } from './geometry';
import { type IndexedFigure, type IndexedShape, isStrokeVisibleAt } from './indexedFigure';
import type { ShapeComparer } from './shapeComparer';

/** A stroke this close to earlier ones retraces them. Targets are rounded to 0.1. */
const RETRACE_TOLERANCE = 0.2;

/** Bounds the work for an edge that is far longer than any target. */
const MAX_EDGE_SAMPLE_COUNT = 1_000;

interface StrokeEdge {
  stroke: IndexedShape;
  edge: Segment;
}

function sampleEdge(edge: Segment): Point[] {
  return sampleSegment(edge, Math.max(TOLERANCE, measureDistance(...edge) / MAX_EDGE_SAMPLE_COUNT));
}

function isRetraced(figure: IndexedFigure, stroke: IndexedShape, point: Point): boolean {
  const isEarlierStroke = (shape: IndexedShape): boolean =>
    isStroke(shape) && shape.zIndex < stroke.zIndex;
  return figure.findShapeNear(point, RETRACE_TOLERANCE, isEarlierStroke) !== undefined;
}

function findTopStroke(figure: IndexedFigure, point: Point): IndexedShape | undefined {
  let topStroke: IndexedShape | undefined;
  const isAboveTop = (shape: IndexedShape): boolean =>
    isStroke(shape) && shape.zIndex > (topStroke?.zIndex ?? -1);
  for (;;) {
    const stroke = figure.findShapeNear(point, TOLERANCE, isAboveTop);
    if (!stroke) return topStroke;
    topStroke = stroke;
  }
}

/** True near the outline of a fill, and near a stroke that no fill of another colour covers. */
function isStrokeAllowedAt(expected: IndexedFigure, point: Point): boolean {
  const fill = expected.findFillAt(point);
  const isAllowed = (shape: IndexedShape): boolean =>
    !fill || !isStroke(shape) || shape.zIndex > fill.zIndex || shape.color === fill.color;
  return expected.findShapeNear(point, TOLERANCE, isAllowed) !== undefined;
}

/** Leaves out repeated edges, and the outline of a fill in its own colour, which is invisible. */
function listStrokeEdges({ strokes, fills }: IndexedFigure): StrokeEdge[] {
  const getKey = ({ color }: IndexedShape, edge: Segment): string => `${color} ${edge.join()}`;
  const entries = new Map<string, StrokeEdge>();
  for (const stroke of strokes) {
    for (const edge of stroke.edges) {
      const key = getKey(stroke, edge);
      if (!entries.has(key)) entries.set(key, { stroke, edge });
    }
  }
  for (const fill of fills.filter(({ kind }) => kind === 'fill')) {
    for (const edge of fill.edges) entries.delete(getKey(fill, edge));
  }
  return [...entries.values()];
}

/** Compares lines and curves as sets of points, so their order, direction and pieces do not count. */
export function createStrokeComparer(
  actual: IndexedFigure,
  expected: IndexedFigure,
): ShapeComparer {
  const actualEdges = listStrokeEdges(actual);
  return {
    samplesByShape: expected.strokes.flatMap((stroke) => {
      const samples = stroke.edges
        .flatMap(sampleEdge)
        .filter((point) => isStrokeVisibleAt(expected, stroke, point));
      return samples.every((point) => isRetraced(expected, stroke, point)) ? [] : [samples];
    }),
    isDrawnAt: (point, { mapToActual }) =>
      actual.findShapeNear(mapToActual(point), TOLERANCE, isStroke) !== undefined,
    hasExpectedColorAt: (point, { mapToActual }) => {
      const color = findTopStroke(actual, mapToActual(point))?.color;
      // Where strokes meet, either one may be on top.
      const hasColor = (shape: IndexedShape): boolean => shape.color === color;
      return expected.findShapeNear(point, 2 * TOLERANCE, hasColor) !== undefined;
    },
    findExtraShape: ({ mapToExpected }) =>
      actualEdges.find(({ stroke, edge }) =>
        sampleEdge(edge).some(
          (point) =>
            !isStrokeAllowedAt(expected, mapToExpected(point)) &&
            isStrokeVisibleAt(actual, stroke, point),
        ),
      )?.stroke,
  };
}
