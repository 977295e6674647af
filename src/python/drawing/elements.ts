import type { Batch } from './batches';
import { listVisibleMarks } from './frame';
import type {
  Graphic,
  Line,
  PathElement,
  PictureElement,
  Point,
  Polygon,
  TurtleState,
} from './types';

export function isSamePoint(first: Point, second: Point | undefined): boolean {
  return first[0] === second?.[0] && first[1] === second[1];
}

/** Draws the lines among `graphics` in the colour and width of `style`. */
export function createLineElement(
  graphics: Graphic[],
  style: Line,
  minLineWidth: number,
): PathElement {
  let pathData = '';
  let position: Point | undefined;
  for (const graphic of graphics) {
    if (graphic.kind !== 'line') continue;
    const { start, end } = graphic;
    if (!isSamePoint(start, position)) pathData += `M${start[0]} ${start[1]}`;
    // Not every renderer draws the caps of a line without length.
    pathData += isSamePoint(start, end) ? 'h0.01' : `L${end[0]} ${end[1]}`;
    position = end;
  }
  const width = Math.max(style.width, minLineWidth);
  return { kind: 'path', pathData, fill: null, stroke: style.stroke, width };
}

function createPolygonElement({ points, fill, stroke, width }: Polygon): PathElement {
  // Android's path parser throws for a command without coordinates.
  const pathData = points.length > 0 ? `M${points.map((point) => point.join(' ')).join('L')}Z` : '';
  return { kind: 'path', pathData, fill, stroke, width };
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function listTurtleElements(turtle: TurtleState): PathElement[] {
  const { position, rotation, fill, stroke, parts } = turtle;
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  return parts.map((part) => {
    const points = part.points.map(([x, y]): Point => [
      roundCoordinate(position[0] + x * cosine - y * sine),
      roundCoordinate(position[1] + x * sine + y * cosine),
    ]);
    return createPolygonElement({ fill, stroke, ...part, points });
  });
}

/** Returns what `batch` shows after `commandCount` commands, if anything. */
export function createBatchElement(
  batch: Batch,
  commandCount: number,
  minLineWidth: number,
): PictureElement | undefined {
  const marks = listVisibleMarks(batch, commandCount);
  if (marks.length === 0) return undefined;
  const [first] = batch;
  if (first.kind === 'line') return createLineElement(marks, first, minLineWidth);
  if (first.kind === 'polygon') return createPolygonElement(first);
  return { kind: 'text', label: first.label };
}
