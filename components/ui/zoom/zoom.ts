export const MAX_ZOOM_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

interface Offset {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the viewport's centre from the content's, before scaling. */
export interface Zoom extends Offset {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length - length / scale) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Moves the content by `drag`, without uncovering the viewport. */
export function panZoom({ scale, x, y }: Zoom, drag: Offset, viewport: Size): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x - drag.x / scale, viewport.width, scale),
    y: clampOffset(y - drag.y / scale, viewport.height, scale),
  };
}

/** Multiplies the scale by `factor`, keeping in place the content at the viewport's point `focus`. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Offset, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const drag = {
    x: (viewport.width / 2 - focus.x) * growth,
    y: (viewport.height / 2 - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, drag, viewport);
}
