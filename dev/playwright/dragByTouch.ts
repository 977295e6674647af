import type { Locator } from '@playwright/test';

const MOVE_COUNT = 5;

/** Drags one touch point from the centre of `target` by `deltaX` and `deltaY`, in CSS pixels. */
export async function dragByTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0 }: { deltaX?: number; deltaY?: number },
): Promise<void> {
  // A trial tap only waits until `target` is stable and receives events.
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`Cannot drag: target ${target.toString()} has no bounding box`);

  // Playwright's touchscreen can only tap.
  const session = await target.page().context().newCDPSession(target.page());
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const progress = moveIndex / MOVE_COUNT;
    const x = box.x + box.width / 2 + deltaX * progress;
    const y = box.y + box.height / 2 + deltaY * progress;
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
