import { truncateText } from '../limits';
import { batchMarks } from './batches';
import { getLongestSide } from './bounds';
import { createBatchElement, isSamePoint, listTurtleElements } from './elements';
import { getFrameAfter, listVisibleMarks } from './frame';
import { createTimeline } from './timeline';
import type { DrawingCommand, Line, Mark, Picture, Point } from './types';

const MAX_LINE_COUNT = 600;
const MAX_LINE_ELEMENT_COUNT = 24;
const MAX_SHAPE_COUNT = 64;
const MAX_TURTLE_COUNT = 8;
const MAX_TURTLE_PATH_LENGTH = 500;
const MAX_LABEL_LENGTH = 40;

/** Shared by all polygons. */
const MAX_POLYGON_POINT_COUNT = 800;

/** Fractions of the drawing's size. */
const MIN_LINE_LENGTH_RATIO = 1 / 40;
const MIN_LINE_WIDTH_RATIO = 1 / 80;

/** An irrational sampling step avoids aliasing with a cycle of colours or directions. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function sampleMarks(marks: Mark[], approximateCount: number): Mark[] {
  return marks.filter((_, index) => (index * GOLDEN_RATIO) % 1 < approximateCount / marks.length);
}

function roundPoint([x, y]: Point): Point {
  return [Math.round(x), Math.round(y)];
}

function samplePoints(points: Point[], maxCount: number): Point[] {
  const step = Math.ceil(points.length / maxCount);
  return points.filter((_, index) => index % step === 0).map(roundPoint);
}

function canExtendLine({ start, end, width }: Line, next: Line, minLength: number): boolean {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  return length < minLength && width === next.width && isSamePoint(end, next.start);
}

function joinShortLines(marks: Mark[], minLength: number): Mark[] {
  const lines: (Mark & Line)[] = [];
  for (const mark of marks) {
    if (mark.kind !== 'line') continue;
    const lastLine = lines.at(-1);
    if (lastLine && canExtendLine(lastLine, mark, minLength)) lastLine.end = mark.end;
    else lines.push({ ...mark });
  }
  return lines;
}

function simplifyMark(mark: Mark, maxPointCount: number): Mark {
  switch (mark.kind) {
    case 'line':
      return { ...mark, start: roundPoint(mark.start), end: roundPoint(mark.end) };
    case 'polygon':
      return { ...mark, points: samplePoints(mark.points, maxPointCount) };
    case 'text':
      return {
        ...mark,
        label: { ...mark.label, text: truncateText(mark.label.text, MAX_LABEL_LENGTH) },
      };
  }
}

/**
 * Reduces the finished drawing to a picture for a tile of about 60 pt. Its JSON typically takes a few
 * kilobytes, and under 50 however large the drawing is.
 */
export function createThumbnail(commands: DrawingCommand[]): Picture {
  const timeline = createTimeline(commands);
  const { commandCount, background, turtles } = getFrameAfter(timeline);
  const size = getLongestSide(timeline.bounds);
  const visibleMarks = listVisibleMarks(timeline.marks, commandCount);

  const lines = sampleMarks(
    joinShortLines(visibleMarks, size * MIN_LINE_LENGTH_RATIO),
    MAX_LINE_COUNT,
  );
  const shapes = sampleMarks(
    visibleMarks.filter(({ kind }) => kind !== 'line'),
    MAX_SHAPE_COUNT,
  );
  const marks = [...lines, ...shapes]
    .map((mark) => simplifyMark(mark, MAX_POLYGON_POINT_COUNT / shapes.length))
    .sort((first, second) => first.zIndex - second.zIndex);

  const minLineWidth = Math.round(size * MIN_LINE_WIDTH_RATIO);
  const markElements = batchMarks(marks, MAX_LINE_ELEMENT_COUNT).flatMap(
    (batch) => createBatchElement(batch, commandCount, minLineWidth) ?? [],
  );
  const turtleElements = turtles
    .flatMap(listTurtleElements)
    .filter(({ pathData }) => pathData.length <= MAX_TURTLE_PATH_LENGTH)
    .slice(0, MAX_TURTLE_COUNT);
  return { bounds: timeline.bounds, background, elements: [...markElements, ...turtleElements] };
}
