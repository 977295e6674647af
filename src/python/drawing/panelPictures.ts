/** Pictures for the small panels that show a target or compare a drawing with it. */
import {
  computeViewBounds,
  createEmptyBounds,
  DEFAULT_WINDOW,
  getCenter,
  includeGraphic,
} from './bounds';
import { DEFAULT_BACKGROUND, getFrameAfter, listVisibleMarks } from './frame';
import { createPicture } from './layers';
import { createTimeline, type Timeline } from './timeline';
import type { DrawingCommand, PathElement, Picture, Point } from './types';

const DEFAULT_PEN_COLOR = '#000000';

/** Returns the timeline of only what is left at the end of `commands`, without turtles. */
export function createFinalTimeline(commands: DrawingCommand[]): Timeline {
  const timeline = createTimeline(commands);
  const marks = listVisibleMarks(timeline.marks, commands.length);
  const content = createEmptyBounds();
  for (const mark of marks) includeGraphic(content, mark);
  return { ...timeline, marks, turtles: [], bounds: computeViewBounds(content, DEFAULT_WINDOW) };
}

/** Returns the end of `timeline`, centred in a square whose side is `size` pixels. */
export function createSquarePicture(timeline: Timeline, size: number): Picture {
  const [x, y] = getCenter(timeline.bounds);
  const radius = size / 2;
  const bounds = { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
  return createPicture({ ...timeline, bounds }, getFrameAfter(timeline));
}

/** True if the program only drew lines, and chose no colour. */
export function hasDefaultColors(timeline: Timeline): boolean {
  return (
    getFrameAfter(timeline).background === DEFAULT_BACKGROUND &&
    timeline.marks.every((mark) => mark.kind === 'line' && mark.stroke === DEFAULT_PEN_COLOR)
  );
}

interface PictureStyle {
  minLineWidth: number;
  /** Replaces the picture's own colours. */
  palette?: { stroke: string; background: string };
}

export function restylePicture(picture: Picture, { minLineWidth, palette }: PictureStyle): Picture {
  const restylePath = (path: PathElement): PathElement => ({
    ...path,
    stroke: palette?.stroke ?? path.stroke,
    width: Math.max(path.width, minLineWidth),
  });
  return {
    bounds: picture.bounds,
    background: palette?.background ?? picture.background,
    elements: picture.elements.map((element) =>
      element.kind === 'path' ? restylePath(element) : element,
    ),
  };
}

export function createPolylineElement(points: Point[], stroke: string, width: number): PathElement {
  const pathData = `M${points.map((point) => point.join(' ')).join('L')}`;
  return { kind: 'path', pathData, fill: null, stroke, width };
}
