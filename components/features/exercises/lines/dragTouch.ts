import { clampDragOffset, type RowDrag } from './rowDrag';

/** The dragged row stops this far from an edge of the viewport, and the screen scrolls instead. */
const EDGE_SIZE = 56;

/** In points a millisecond, for a touch that is at an edge of the viewport or past it. */
const MAX_SCROLL_SPEED = 0.4;

/** The touch that drags the row at `index`. Its coordinates are relative to the window. */
export interface DragTouch {
  index: number;
  startY: number;
  y: number;
  /** The screen scrolls while `y` is outside [minY, maxY]. */
  minY: number;
  maxY: number;
  /** How far the screen has scrolled since the drag started. */
  scrollDistance: number;
}

export function createDragTouch(
  index: number,
  y: number,
  viewport: { pageY: number; height: number },
): DragTouch {
  'worklet';
  // The range includes `y`, so that a drag which starts near an edge does not scroll at once.
  const minY = Math.min(y, viewport.pageY + EDGE_SIZE);
  const maxY = Math.max(y, viewport.pageY + viewport.height - EDGE_SIZE);
  return { index, startY: y, y, minY, maxY, scrollDistance: 0 };
}

export function clampTouchY({ y, minY, maxY }: DragTouch): number {
  'worklet';
  return Math.min(Math.max(y, minY), maxY);
}

export function getRowDrag(rowHeights: number[], touch: DragTouch): RowDrag {
  'worklet';
  const { index, startY, scrollDistance } = touch;
  const offset = clampTouchY(touch) - startY + scrollDistance;
  return { index, offset: clampDragOffset(rowHeights, { index, offset }) };
}

/** Returns the distance to scroll in `durationMs`. It is 0 once the row is at that end of the list. */
export function getScrollStep(rowHeights: number[], touch: DragTouch, durationMs: number): number {
  'worklet';
  const speedRatio = Math.min(Math.max((touch.y - clampTouchY(touch)) / EDGE_SIZE, -1), 1);
  const scrollDistance = touch.scrollDistance + speedRatio * MAX_SCROLL_SPEED * durationMs;
  const nextOffset = getRowDrag(rowHeights, { ...touch, scrollDistance }).offset;
  return nextOffset - getRowDrag(rowHeights, touch).offset;
}
