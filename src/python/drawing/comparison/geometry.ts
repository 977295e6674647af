import { createEmptyBounds, includeCircle } from '../bounds';
import type { Bounds, Point } from '../types';

/**
 * The distance in pixels within which two strokes coincide. It covers coordinates that were rounded
 * to integers, and the chords of `circle`, which are up to 0.7 from the true circle.
 */
export const TOLERANCE = 1.5;

export type Segment = [start: Point, end: Point];

export function measureDistance(first: Point, second: Point): number {
  return Math.sqrt((second[0] - first[0]) ** 2 + (second[1] - first[1]) ** 2);
}

export function interpolatePoint([start, end]: Segment, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function isNearSegment(point: Point, segment: Segment, radius: number): boolean {
  const start = segment[0];
  const dx = segment[1][0] - start[0];
  const dy = segment[1][1] - start[1];
  const x = point[0] - start[0];
  const y = point[1] - start[1];
  const dotProduct = x * dx + y * dy;
  const fraction = dotProduct > 0 ? Math.min(1, dotProduct / (dx * dx + dy * dy)) : 0;
  return (x - dx * fraction) ** 2 + (y - dy * fraction) ** 2 <= radius ** 2;
}

/** Returns points at most `spacing` apart along `segment`, both ends included. */
export function sampleSegment(segment: Segment, spacing: number): Point[] {
  const stepCount = Math.max(1, Math.ceil(measureDistance(...segment) / spacing));
  const points: Point[] = [];
  for (let step = 0; step <= stepCount; step++) {
    points.push(interpolatePoint(segment, step / stepCount));
  }
  return points;
}

export function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index] ?? end, end]);
}

export function computeBounds(points: Point[]): Bounds {
  const bounds = createEmptyBounds();
  for (const point of points) includeCircle(bounds, point, 0);
  return bounds;
}
