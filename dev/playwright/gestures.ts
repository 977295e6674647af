import type { Locator } from '@playwright/test';

const MOVE_COUNT = 8;
const DROP_DELAY_MS = 150;
const INITIAL_PINCH_RADIUS = 30;

type Point = Record<'x' | 'y', number>;

/** Waits until `target` is stable and receives events, and returns its centre in CSS pixels. */
export async function getTouchPoint(target: Locator): Promise<Point> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`Cannot touch: target ${target.toString()} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** `getOffsets` maps a progress from 0 to 1 to each touch's offset from the centre of `target`. */
async function moveTouches(
  target: Locator,
  getOffsets: (progress: number) => Point[],
  releaseDelayMs = 0,
): Promise<void> {
  const center = await getTouchPoint(target);
  // Playwright's touchscreen can only tap.
  const session = await target.page().context().newCDPSession(target.page());
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const offsets = getOffsets(moveIndex / MOVE_COUNT);
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: offsets.map(({ x, y }, id) => ({ id, x: center.x + x, y: center.y + y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: (Date.now() + releaseDelayMs) / 1000,
  });
}

export function dragByTouch(target: Locator, { x = 0, y = 0 }: Partial<Point>): Promise<void> {
  return moveTouches(target, (progress) => [{ x: x * progress, y: y * progress }]);
}

/** Delays the release. Otherwise Chromium starts a fling, and the next tap only stops it. */
export function dragAndDropByTouch(target: Locator, offsetY: number): Promise<void> {
  return moveTouches(target, (progress) => [{ x: 0, y: offsetY * progress }], DROP_DELAY_MS);
}

/** Moves two touches apart, to `scale` times their initial distance. */
export function pinchByTouch(target: Locator, scale: number): Promise<void> {
  return moveTouches(target, (progress) =>
    [-1, 1].map((sign) => ({ x: sign * INITIAL_PINCH_RADIUS * scale ** progress, y: 0 })),
  );
}
