import { INITIAL_ZOOM, panZoom, scaleZoom } from '@/components/ui/zoom/zoom';

const VIEWPORT = { width: 400, height: 200 };

it('keeps the content at the focal point fixed', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 50 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 50,
    y: -25,
  });
});

it('limits the scale to 8', () => {
  expect(scaleZoom(INITIAL_ZOOM, 20, { x: 0, y: 0 }, VIEWPORT).scale).toBe(8);
});

it('centres the content when it is zoomed out fully', () => {
  expect(scaleZoom({ scale: 2, x: 50, y: 20 }, 0.1, { x: 0, y: 0 }, VIEWPORT)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

it('stops a drag at the edge of the content', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: -900, y: 20 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: -10,
  });
});
