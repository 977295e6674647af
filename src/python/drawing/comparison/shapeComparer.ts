import type { Point } from '../types';
import type { Alignment } from './alignments';
import type { IndexedShape } from './indexedFigure';
import type { MatchCount } from './types';

/** `point` is in the target's coordinates. */
type PointPredicate = (point: Point, alignment: Alignment) => boolean;

/** Compares either the strokes or the fills of a drawing with those of its target. */
export interface ShapeComparer {
  /** Points of each visible shape of the target. */
  samplesByShape: Point[][];
  isDrawnAt: PointPredicate;
  hasExpectedColorAt: PointPredicate;
  /** Returns the first shape of the drawing that is visible where the target has none. */
  findExtraShape: (alignment: Alignment) => IndexedShape | undefined;
}

function createShapePredicate(
  comparer: ShapeComparer,
  alignment: Alignment,
  comparesColors: boolean,
): (samples: Point[]) => boolean {
  const isMatchedAt = comparesColors ? comparer.hasExpectedColorAt : comparer.isDrawnAt;
  return (samples) => samples.every((point) => isMatchedAt(point, alignment));
}

export function countMatches(
  comparer: ShapeComparer,
  alignment: Alignment,
  { comparesColors = false } = {},
): MatchCount {
  const { samplesByShape } = comparer;
  const isMatched = createShapePredicate(comparer, alignment, comparesColors);
  return {
    matchedCount: samplesByShape.filter(isMatched).length,
    expectedCount: samplesByShape.length,
  };
}

/** Unlike `countMatches`, it stops at the first difference. */
export function isExactMatch(
  comparer: ShapeComparer,
  alignment: Alignment,
  { comparesColors = false } = {},
): boolean {
  const isMatched = createShapePredicate(comparer, alignment, comparesColors);
  return !comparer.findExtraShape(alignment) && comparer.samplesByShape.every(isMatched);
}
