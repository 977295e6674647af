import { countUpTo, getValueAt } from './history';
import type { Timeline } from './timeline';
import type { DrawingCommand, Line, Mark, TurtleState } from './types';

export const DEFAULT_BACKGROUND = '#ffffff';

/** One moment of a drawing. */
export interface Frame {
  /** The number of commands that have finished. It determines the visible marks. */
  commandCount: number;
  background: string;
  turtles: TurtleState[];
  /** What the command in progress has drawn of its line. */
  partialLine?: Line;
}

export function listVisibleMarks(marks: Mark[], commandCount: number): Mark[] {
  return marks.filter(
    ({ shownAt, erasedAt }) => shownAt <= commandCount && commandCount < erasedAt,
  );
}

/** Returns the frame after `commandCount` commands; by default, after all of them. */
export function getFrameAfter(timeline: Timeline, commandCount = timeline.commands.length): Frame {
  return {
    commandCount,
    background: getValueAt(timeline.background, commandCount) ?? DEFAULT_BACKGROUND,
    turtles: timeline.turtles.flatMap((history) => getValueAt(history, commandCount) ?? []),
  };
}

/** Returns `frame` with `progress`, from 0 to 1, of `command` executed. */
function advanceFrame(frame: Frame, command: DrawingCommand, progress: number): Frame {
  if (command[0] !== 'move' && command[0] !== 'line') return frame;
  const [name, turtleIndex, x, y, rotation] = command;
  const turtle = frame.turtles[turtleIndex];
  if (!turtle) return frame;
  const interpolateValue = (start: number, end: number): number => start + (end - start) * progress;
  const { position: start, stroke, width } = turtle;
  const movedTurtle: TurtleState = {
    ...turtle,
    position: [interpolateValue(start[0], x), interpolateValue(start[1], y)],
    rotation: interpolateValue(turtle.rotation, rotation),
  };
  const line: Line = { kind: 'line', start, end: movedTurtle.position, stroke, width };
  return {
    ...frame,
    turtles: frame.turtles.map((state) => (state === turtle ? movedTurtle : state)),
    partialLine: name === 'line' ? line : undefined,
  };
}

export function getFrameAtTime(timeline: Timeline, timeMs: number): Frame {
  const commandCount = countUpTo(timeline.endTimesMs, timeMs);
  const frame = getFrameAfter(timeline, commandCount);
  const command = timeline.commands[commandCount];
  const startTimeMs = timeline.endTimesMs[commandCount - 1] ?? 0;
  const endTimeMs = timeline.endTimesMs[commandCount];
  if (!command || endTimeMs === undefined) return frame;
  return advanceFrame(frame, command, (timeMs - startTimeMs) / (endTimeMs - startTimeMs));
}
