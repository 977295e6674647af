import { isSamePoint } from './elements';
import { getFrameAfter, listVisibleMarks } from './frame';
import { createTimeline } from './timeline';
import type { DrawingCommand, Mark, Point } from './types';

/** The sine of the largest angle at which a line still continues the previous one. */
const MAX_COLLINEAR_SINE = 0.01;

/** What a person counts as one thing: a line can have several pieces, and a curve has chords. */
export interface Shape {
  kind: 'line' | 'curve' | 'fill' | 'dot';
  color: string;
  /** For a dot, its centre. */
  points: [Point, ...Point[]];
  /** The diameter of a dot, or the pen width of a stroke, which is only displayed. */
  width: number;
}

/** A finished drawing without its turtles, stamps and labels. */
export interface Figure {
  background: string;
  /** From the bottom up. */
  shapes: Shape[];
}

export function isStroke({ kind }: Pick<Shape, 'kind'>): boolean {
  return kind === 'line' || kind === 'curve';
}

/** Only `circle` turns a turtle during a line, and it reports a turn before its first chord. */
function isChord(command?: DrawingCommand, previous?: DrawingCommand): boolean {
  if (command?.[0] !== 'line') return false;
  if (previous?.[0] !== 'line' && previous?.[0] !== 'move') return false;
  const [, turtleIndex, , , rotation] = command;
  const [, previousTurtleIndex, , , previousRotation] = previous;
  return turtleIndex === previousTurtleIndex && rotation !== previousRotation;
}

function convertMark(mark: Mark, commands: DrawingCommand[]): Shape | undefined {
  if (mark.kind === 'text') return undefined;
  if (mark.kind === 'polygon') {
    const [first, ...rest] = mark.points;
    const isStamp = mark.width > 0 || mark.stroke !== null;
    if (isStamp || !mark.fill || !first) return undefined;
    return { kind: 'fill', color: mark.fill, points: [first, ...rest], width: 0 };
  }
  const { start, end, stroke: color, width, shownAt } = mark;
  const command = commands[shownAt - 1];
  if (!color) return undefined;
  if (command?.[0] === 'dot') return { kind: 'dot', color, points: [start], width };
  if (isSamePoint(start, end)) return undefined;
  const kind = isChord(command, commands[shownAt - 2]) ? 'curve' : 'line';
  return { kind, color, points: [start, end], width };
}

function measureLastAngle({ points }: Shape): number {
  const [start = points[0], end = start] = points.slice(-2);
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

function canExtendShape(shape: Shape, next: Shape): boolean {
  if (shape.kind !== next.kind || shape.color !== next.color) return false;
  if (!isStroke(shape) || !isSamePoint(next.points[0], shape.points.at(-1))) return false;
  const sine = Math.sin(measureLastAngle(next) - measureLastAngle(shape));
  return shape.kind === 'curve' || Math.abs(sine) < MAX_COLLINEAR_SINE;
}

export function createFigure(commands: DrawingCommand[]): Figure {
  const timeline = createTimeline(commands);
  const { background } = getFrameAfter(timeline);
  const shapes: Shape[] = [];
  for (const mark of listVisibleMarks(timeline.marks, commands.length)) {
    const shape = convertMark(mark, commands);
    if (!shape) continue;
    const lastShape = shapes.at(-1);
    const isFirstChord = shape.kind === 'curve' && commands[mark.shownAt - 2]?.[0] === 'move';
    if (lastShape && !isFirstChord && canExtendShape(lastShape, shape)) {
      lastShape.points.push(...shape.points.slice(1));
    } else {
      shapes.push(shape);
    }
  }
  // A stroke in the background colour can only be seen against a fill.
  if (!shapes.every(isStroke)) return { background, shapes };
  return { background, shapes: shapes.filter(({ color }) => color !== background) };
}
