import type { Bounds, Graphic, Point, ShapePart } from './types';

/** Keeps a small drawing from being magnified until its turtle fills the panel. */
const MIN_VIEW_SIZE = 220;
const MARGIN_RATIO = 0.06;

/** The device's font can be this much wider than a label's estimate. */
const MAX_LABEL_WIDTH_RATIO = 1.15;

/** The window of a program that sets none. It limits the effect of an outlier on the scale. */
export const DEFAULT_WINDOW: Bounds = { left: -2500, top: -2500, right: 2500, bottom: 2500 };

export function createEmptyBounds(): Bounds {
  return { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

export function getLongestSide({ left, top, right, bottom }: Bounds): number {
  return Math.max(right - left, bottom - top);
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return [(left + right) / 2, (top + bottom) / 2];
}

/** Grows `bounds` in place to hold a circle. */
export function includeCircle(bounds: Bounds, [x, y]: Point, radius: number): void {
  bounds.left = Math.min(bounds.left, x - radius);
  bounds.top = Math.min(bounds.top, y - radius);
  bounds.right = Math.max(bounds.right, x + radius);
  bounds.bottom = Math.max(bounds.bottom, y + radius);
}

/** Grows `bounds` in place to hold `graphic`. */
export function includeGraphic(bounds: Bounds, graphic: Graphic): void {
  if (graphic.kind === 'text') {
    const { x, y, alignment, fontSize } = graphic.label;
    const width = graphic.label.width * MAX_LABEL_WIDTH_RATIO;
    const left = x - alignment * width;
    includeCircle(bounds, [left, y - fontSize], 0);
    includeCircle(bounds, [left + width, y + fontSize / 4], 0);
    return;
  }
  const points = graphic.kind === 'line' ? [graphic.start, graphic.end] : graphic.points;
  for (const point of points) includeCircle(bounds, point, graphic.width / 2);
}

export function getShapeRadius(parts: ShapePart[]): number {
  return parts
    .flatMap(({ points }) => points)
    .reduce((radius, point) => Math.max(radius, Math.hypot(...point)), 0);
}

function intersectBounds(first: Bounds, second: Bounds): Bounds | undefined {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.right, second.right);
  const bottom = Math.min(first.bottom, second.bottom);
  return left <= right && top <= bottom ? { left, top, right, bottom } : undefined;
}

/** Returns the part of `content` that is inside `windowBounds`, with a margin. */
export function computeViewBounds(content: Bounds, windowBounds: Bounds): Bounds {
  const bounds = intersectBounds(content, windowBounds) ?? { left: 0, top: 0, right: 0, bottom: 0 };
  const { left, top, right, bottom } = bounds;
  const margin = getLongestSide(bounds) * MARGIN_RATIO;
  const xMargin = Math.max(margin, (MIN_VIEW_SIZE - (right - left)) / 2);
  const yMargin = Math.max(margin, (MIN_VIEW_SIZE - (bottom - top)) / 2);
  return {
    left: Math.floor(left - xMargin),
    top: Math.floor(top - yMargin),
    right: Math.ceil(right + xMargin),
    bottom: Math.ceil(bottom + yMargin),
  };
}
