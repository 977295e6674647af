/**
 * The compact text in which the bundle holds a target. Each row has a kind, a colour, a width and
 * points: `line #000000 1 0,0 150,0 28.7,88.2`. Connected lines of one colour share a row.
 */
import { isSamePoint } from './elements';
import { createFigure, type Shape } from './shapes';
import type { DrawingCommand, Point } from './types';

const MIN_PEN_WIDTH = 2;

function joinLines(shapes: Shape[]): Shape[] {
  const rows: Shape[] = [];
  for (const shape of shapes) {
    const row = rows.at(-1);
    const isSamePen = row?.kind === 'line' && shape.kind === 'line' && row.color === shape.color;
    if (isSamePen && isSamePoint(shape.points[0], row.points.at(-1))) {
      row.points.push(...shape.points.slice(1));
    } else {
      rows.push({ ...shape, points: [...shape.points] });
    }
  }
  return rows;
}

function formatPoint(point: Point): string {
  return point.map((coordinate) => Math.round(coordinate * 10) / 10).join(',');
}

function parsePoint(text: string): Point {
  const [x, y] = text.split(',');
  return [Number(x), Number(y)];
}

export function encodeDrawing(commands: DrawingCommand[]): string {
  return joinLines(createFigure(commands).shapes)
    .map(({ kind, color, width, points }) =>
      [kind, color, width, ...points.map(formatPoint)].join(' '),
    )
    .join('\n');
}

function decodeRow(row: string, markCount: number): DrawingCommand[] {
  const [kind, color = null, widthText, ...pointTexts] = row.split(' ');
  const width = Number(widthText);
  const points = pointTexts.map(parsePoint);
  if (kind === 'dot') return points.map(([x, y]) => ['dot', x, y, color, width]);
  if (kind === 'fill') {
    return [['polygon', { points, fill: color, stroke: null, width: 0 }, markCount]];
  }
  // As with `circle`, the rotation changes at each chord of a curve.
  const turn = kind === 'curve' ? 1 : 0;
  return [
    ['pen', 0, color, null, Math.max(width, MIN_PEN_WIDTH)],
    ...points.map(([x, y], index): DrawingCommand => [
      index === 0 ? 'move' : 'line',
      0,
      x,
      y,
      index * turn,
      0,
    ]),
  ];
}

/** Returns commands that draw the figure that `encodeDrawing` was given. */
export function decodeDrawing(encodedDrawing: string): DrawingCommand[] {
  const commands: DrawingCommand[] = [['turtle']];
  let markCount = 0;
  for (const row of encodedDrawing.split('\n')) {
    const rowCommands = decodeRow(row, markCount);
    markCount += rowCommands.filter(([name]) => name !== 'pen' && name !== 'move').length;
    commands.push(...rowCommands);
  }
  return commands;
}
