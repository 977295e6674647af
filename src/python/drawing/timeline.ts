import {
  computeViewBounds,
  createEmptyBounds,
  DEFAULT_WINDOW,
  getShapeRadius,
  includeCircle,
  includeGraphic,
} from './bounds';
import { createHistory, type History, recordValue } from './history';
import type {
  Bounds,
  Color,
  DrawingCommand,
  Graphic,
  LimitName,
  Mark,
  Point,
  TurtleState,
} from './types';

const NEW_TURTLE: TurtleState = {
  position: [0, 0],
  rotation: 0,
  stroke: null,
  fill: null,
  width: 1,
  parts: [],
};

/** Every state of a drawing, so that any one can be shown without executing commands again. */
export interface Timeline {
  commands: DrawingCommand[];
  /** From the bottom up. */
  marks: Mark[];
  turtles: History<TurtleState>[];
  background: History<Color>;
  /** The time at which the animation of each command ends. */
  endTimesMs: number[];
  durationMs: number;
  /** The area that shows every state. */
  bounds: Bounds;
  title?: string;
  truncation?: { limitName: LimitName; limit: number };
}

function computeContentBounds({ marks, turtles }: Pick<Timeline, 'marks' | 'turtles'>): Bounds {
  const bounds = createEmptyBounds();
  for (const mark of marks) includeGraphic(bounds, mark);
  for (const { values: states } of turtles) {
    let radius = 0;
    states.forEach(({ position, parts }, index) => {
      if (parts !== states[index - 1]?.parts) radius = getShapeRadius(parts);
      // Every turtle passes through the origin, which can be far from its drawing.
      const isPassingOrigin = position[0] === 0 && position[1] === 0 && index < states.length - 1;
      if (radius > 0 && !isPassingOrigin) includeCircle(bounds, position, radius);
    });
  }
  return bounds;
}

export function createTimeline(commands: DrawingCommand[]): Timeline {
  const timeline: Omit<Timeline, 'bounds'> = {
    commands,
    marks: [],
    turtles: [],
    background: createHistory(),
    endTimesMs: [],
    durationMs: 0,
  };
  const { marks, turtles } = timeline;
  let windowBounds = DEFAULT_WINDOW;
  let commandCount = 0;

  function addMark(graphic: Graphic, zIndex = marks.length): void {
    marks.push({ ...graphic, zIndex, shownAt: commandCount, erasedAt: Infinity });
  }

  /** Returns the state before `changes`. */
  function updateTurtle(turtleIndex: number, changes: Partial<TurtleState>): TurtleState {
    const history = turtles[turtleIndex];
    const state = history?.values.at(-1) ?? NEW_TURTLE;
    if (history) recordValue(history, commandCount, { ...state, ...changes });
    return state;
  }

  function executeCommand(command: DrawingCommand): void {
    switch (command[0]) {
      case 'turtle':
        turtles.push(createHistory());
        break;
      case 'pen': {
        const [, turtleIndex, stroke, fill, width] = command;
        updateTurtle(turtleIndex, { stroke, fill, width });
        break;
      }
      case 'shape':
        updateTurtle(command[1], { parts: command[2] });
        break;
      case 'move':
      case 'line': {
        const [name, turtleIndex, x, y, rotation, durationMs] = command;
        const end: Point = [x, y];
        const { position, stroke, width } = updateTurtle(turtleIndex, { position: end, rotation });
        if (name === 'line') addMark({ kind: 'line', start: position, end, stroke, width });
        timeline.durationMs += durationMs;
        break;
      }
      case 'dot': {
        const [, x, y, stroke, width] = command;
        addMark({ kind: 'line', start: [x, y], end: [x, y], stroke, width });
        break;
      }
      case 'polygon':
        addMark({ kind: 'polygon', ...command[1] }, command[2] - 0.5);
        break;
      case 'text':
        addMark({ kind: 'text', label: command[1] });
        break;
      case 'erase':
        for (const mark of command[1].flatMap((markIndex) => marks[markIndex] ?? [])) {
          mark.erasedAt = Math.min(mark.erasedAt, commandCount);
        }
        break;
      case 'background':
        recordValue(timeline.background, commandCount, command[1]);
        break;
      case 'window': {
        const [, [left, top], [right, bottom]] = command;
        windowBounds = { left, top, right, bottom };
        break;
      }
      case 'title':
        timeline.title = command[1];
        break;
      case 'wait':
        timeline.durationMs += command[1];
        break;
      case 'truncated':
        timeline.truncation = { limitName: command[1], limit: command[2] };
        break;
    }
  }

  for (const command of commands) {
    commandCount++;
    executeCommand(command);
    timeline.endTimesMs.push(timeline.durationMs);
  }
  marks.sort((first, second) => first.zIndex - second.zIndex || first.shownAt - second.shownAt);
  return { ...timeline, bounds: computeViewBounds(computeContentBounds(timeline), windowBounds) };
}
