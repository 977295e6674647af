export const zoom = {
  instructions: 'Pinch to zoom, drag to move',
  in: 'Zoom in',
  out: 'Zoom out',
} as const;
