export const zoom = {
  instructions: 'Pinch to zoom, drag\u00a0to\u00a0move',
  in: 'Zoom in',
  out: 'Zoom out',
} as const;
