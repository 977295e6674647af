import { getLongestSide } from '../bounds';
import { isStroke } from '../shapes';
import type { Point } from '../types';
import type { Alignment } from './alignments';
import { TOLERANCE } from './geometry';
import type { IndexedFigure, IndexedShape } from './indexedFigure';
import type { ShapeComparer } from './shapeComparer';

/** Points this close to the outline of a target's fill are not compared. It allows for the raster. */
const OUTLINE_MARGIN = TOLERANCE + Math.SQRT1_2;

const MIN_SAMPLE_SPACING = 2;
const MAX_SAMPLE_COUNT_PER_SIDE = 300;

/** Returns the points of a grid at which each fill is visible. */
function sampleFills(figure: IndexedFigure): Map<IndexedShape, Point[]> {
  const samplesByFill = new Map<IndexedShape, Point[]>();
  if (figure.fills.length === 0) return samplesByFill;
  const { bounds, background } = figure;
  const spacing = Math.max(MIN_SAMPLE_SPACING, getLongestSide(bounds) / MAX_SAMPLE_COUNT_PER_SIDE);
  for (let y = bounds.top + spacing / 2; y < bounds.bottom; y += spacing) {
    for (let x = bounds.left + spacing / 2; x < bounds.right; x += spacing) {
      const point: Point = [x, y];
      const fill = figure.findFillAt(point);
      if (!fill || fill.color === background) continue;
      const samples = samplesByFill.get(fill);
      if (samples) samples.push(point);
      else samplesByFill.set(fill, [point]);
    }
  }
  return samplesByFill;
}

/** Compares the visible area of fills and dots, however it is divided into shapes. */
export function createFillComparer(actual: IndexedFigure, expected: IndexedFigure): ShapeComparer {
  const actualSamples = [...sampleFills(actual)];
  const isNearOutline = (point: Point): boolean =>
    expected.findShapeNear(point, OUTLINE_MARGIN, (shape) => !isStroke(shape)) !== undefined;
  const getActualColor = (point: Point, { mapToActual }: Alignment): string =>
    actual.findFillAt(mapToActual(point))?.color ?? actual.background;
  const getExpectedColor = (point: Point): string =>
    expected.findFillAt(point)?.color ?? expected.background;
  const isBlankInTarget = (point: Point): boolean =>
    getExpectedColor(point) === expected.background && !isNearOutline(point);

  return {
    samplesByShape: [...sampleFills(expected).values()]
      .map((samples) => samples.filter((point) => !isNearOutline(point)))
      .filter((samples) => samples.length > 0),
    isDrawnAt: (point, alignment) => getActualColor(point, alignment) !== actual.background,
    hasExpectedColorAt: (point, alignment) =>
      getActualColor(point, alignment) === getExpectedColor(point),
    findExtraShape: ({ mapToExpected }) =>
      actualSamples.find(([, samples]) =>
        samples.some((point) => isBlankInTarget(mapToExpected(point))),
      )?.[0],
  };
}
