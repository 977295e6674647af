/** The candidate ways to lay a drawing over its target. */
import { getCenter, getLongestSide } from '../bounds';
import type { Bounds, Point } from '../types';
import { interpolatePoint, measureDistance, type Segment, TOLERANCE } from './geometry';
import type { IndexedFigure } from './indexedFigure';
import type { TransformKind } from './types';

/** Limits the rotations that are tried for a round target, which has many chords of one length. */
const MAX_CHORD_COUNT = 48;

export interface Alignment {
  mapToExpected: (point: Point) => Point;
  mapToActual: (point: Point) => Point;
}

/** Applied to the target in the order of the fields, to give the drawing. */
interface Transform {
  /** -1 flips top and bottom. */
  ySign?: 1 | -1;
  radians?: number;
  scale?: number;
}

function createAlignment(
  [actualX, actualY]: Point,
  [expectedX, expectedY]: Point,
  { ySign = 1, radians = 0, scale = 1 }: Transform = {},
): Alignment {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return {
    mapToActual: (point) => {
      const x = (point[0] - expectedX) * scale;
      const y = (point[1] - expectedY) * scale * ySign;
      return [actualX + x * cosine - y * sine, actualY + x * sine + y * cosine];
    },
    mapToExpected: (point) => {
      const x = (point[0] - actualX) / scale;
      const y = (point[1] - actualY) / scale;
      return [expectedX + x * cosine + y * sine, expectedY + (y * cosine - x * sine) * ySign];
    },
  };
}

const ANCHOR_GETTERS: ((bounds: Bounds) => Point)[] = [
  () => [0, 0],
  getCenter,
  ({ left, top }) => [left, top],
  ({ right, top }) => [right, top],
  ({ left, bottom }) => [left, bottom],
  ({ right, bottom }) => [right, bottom],
];

/**
 * The identity comes first. The centres align a shifted copy of the target, and some corner usually
 * aligns one that also has a missing or an extra part.
 */
export function listTranslations(actual: IndexedFigure, expected: IndexedFigure): Alignment[] {
  return ANCHOR_GETTERS.map((getAnchor) =>
    createAlignment(getAnchor(actual.bounds), getAnchor(expected.bounds)),
  );
}

function findFarthestPoint(points: Point[], origin: Point): Point {
  return points.reduce(
    (farthest, point) =>
      measureDistance(origin, point) > measureDistance(origin, farthest) ? point : farthest,
    origin,
  );
}

/** Returns the pairs of `points` that are `length` apart, the most exact first. */
function findChords(points: Point[], length: number): Segment[] {
  const uniquePoints = [...new Map(points.map((point) => [point.join(), point])).values()];
  const measureError = (start: Point, end: Point): number =>
    Math.abs(measureDistance(start, end) - length);
  return uniquePoints
    .flatMap((start) =>
      uniquePoints
        .filter((end) => measureError(start, end) <= TOLERANCE)
        .map((end): Segment => [start, end]),
    )
    .sort((first, second) => measureError(...first) - measureError(...second))
    .slice(0, MAX_CHORD_COUNT);
}

function measureAngle([start, end]: Segment): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

/** The transforms that could turn `expected` into `actual`, the most useful to report first. */
export function listTransforms(
  actual: IndexedFigure,
  expected: IndexedFigure,
): [TransformKind, Alignment[]][] {
  const alignCenters = (transform: Transform): Alignment =>
    createAlignment(getCenter(actual.bounds), getCenter(expected.bounds), transform);
  const scale = getLongestSide(actual.bounds) / getLongestSide(expected.bounds);

  // A rotation maps a long chord of the drawing to one of the target's chords of that length.
  const start = findFarthestPoint(actual.vertices, getCenter(actual.bounds));
  const actualChord: Segment = [start, findFarthestPoint(actual.vertices, start)];
  const expectedChords = findChords(expected.vertices, measureDistance(...actualChord));
  const alignChords = (ySign: 1 | -1): Alignment[] =>
    expectedChords.map((chord) =>
      createAlignment(interpolatePoint(actualChord, 0.5), interpolatePoint(chord, 0.5), {
        ySign,
        radians: measureAngle(actualChord) - measureAngle(chord) * ySign,
      }),
    );

  return [
    // Swapping `left` and `right` flips a picture, which for a symmetrical one is also a rotation.
    ['mirrored', [0, Math.PI].map((radians) => alignCenters({ ySign: -1, radians }))],
    ['rotated', alignChords(1)],
    ['mirrored', alignChords(-1)],
    [scale > 1 ? 'enlarged' : 'shrunk', [alignCenters({ scale })]],
  ];
}
