import type { Locator } from '@playwright/test';

const MOVE_COUNT = 8;
const INITIAL_RADIUS = 30;

/** Moves two fingers at the centre of `target` apart, to `scale` times their first distance. */
export async function pinchByTouch(target: Locator, scale: number): Promise<void> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('Cannot pinch: target has no bounding box');

  const session = await target.page().context().newCDPSession(target.page());
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const radius = INITIAL_RADIUS * scale ** (moveIndex / MOVE_COUNT);
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({
        id,
        x: box.x + box.width / 2 + offset,
        y: box.y + box.height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
