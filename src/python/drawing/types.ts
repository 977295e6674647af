/** Canvas pixels. The turtle starts at [0, 0], and y grows downwards. */
export type Point = [x: number, y: number];

/** `#rrggbb`, or null for transparent. */
export type Color = string | null;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Polygon {
  points: Point[];
  fill: Color;
  stroke: Color;
  width: number;
}

/** A polygon of a turtle at the origin that faces east. An absent colour is the turtle's own. */
export type ShapePart = Pick<Polygon, 'points' | 'width'> & Partial<Polygon>;

/** One line of text, with its baseline at `y`. */
export interface Label {
  text: string;
  x: number;
  y: number;
  /** An estimate. */
  width: number;
  /** The fraction of the width that lies left of `x`. */
  alignment: 0 | 0.5 | 1;
  fill: Color;
  fontFamily: 'sans-serif' | 'serif' | 'monospace';
  fontSize: number;
  isBold: boolean;
  isItalic: boolean;
}

export type LimitName = 'lines' | 'shapes' | 'commands';

/** `rotation` is in degrees clockwise from east, and includes whole turns. */
type Motion = [turtleIndex: number, x: number, y: number, rotation: number, durationMs: number];

/**
 * What `harness/turtle/` reports. Turtles are indexed in the order of the `turtle` commands, and
 * marks in the order of the `line`, `dot`, `polygon` and `text` commands.
 */
export type DrawingCommand =
  | [name: 'turtle']
  | [name: 'pen', turtleIndex: number, stroke: Color, fill: Color, width: number]
  | [name: 'shape', turtleIndex: number, parts: ShapePart[]]
  | [name: 'move', ...Motion]
  | [name: 'line', ...Motion]
  | [name: 'dot', x: number, y: number, color: Color, diameter: number]
  /** The polygon lies under the mark at `firstCoveringMarkIndex` and all later ones. */
  | [name: 'polygon', polygon: Polygon, firstCoveringMarkIndex: number]
  | [name: 'text', label: Label]
  | [name: 'erase', markIndexes: number[]]
  | [name: 'background', color: Color]
  | [name: 'window', topLeft: Point, bottomRight: Point]
  | [name: 'title', text: string]
  | [name: 'wait', durationMs: number]
  /** The last command of a drawing that exceeded a limit. */
  | [name: 'truncated', limitName: LimitName, limit: number];

/** It has round caps, so a dot is a line whose ends are equal. */
export interface Line {
  kind: 'line';
  start: Point;
  end: Point;
  stroke: Color;
  width: number;
}

interface TextElement {
  kind: 'text';
  label: Label;
}

export type Graphic = Line | ({ kind: 'polygon' } & Polygon) | TextElement;

/** A graphic that is visible while the number of executed commands is in [shownAt, erasedAt). */
export type Mark = Graphic & { zIndex: number; shownAt: number; erasedAt: number };

export interface TurtleState {
  position: Point;
  rotation: number;
  stroke: Color;
  fill: Color;
  width: number;
  /** Empty while the turtle is hidden. */
  parts: ShapePart[];
}

export interface PathElement {
  kind: 'path';
  pathData: string;
  fill: Color;
  stroke: Color;
  width: number;
}

/** One SVG element. */
export type PictureElement = PathElement | TextElement;

/** A still drawing. It is plain JSON. */
export interface Picture {
  bounds: Bounds;
  background: string;
  elements: PictureElement[];
}
