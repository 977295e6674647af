/** From the start of one touch to the start of the next: a tap of 100 ms and a gap of 300 ms. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** In points. The centres of adjacent controls are at least 44 apart. */
const MAX_DOUBLE_TAP_DISTANCE = 24;

export interface Tap {
  /** When the touch began, in ms. The system sets it, so a busy JavaScript thread cannot delay it. */
  timestamp: number;
  pageX: number;
  pageY: number;
  /** True for a tap on a key or a stepper. */
  isRepeatable: boolean;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (first.isRepeatable && second.isRepeatable) return false;
  const intervalMs = Math.abs(second.timestamp - first.timestamp);
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return intervalMs < DOUBLE_TAP_TIMEOUT_MS && distance <= MAX_DOUBLE_TAP_DISTANCE;
}

/** Returns a predicate that accepts each tap unless it forms a double tap with the last accepted. */
export function createTapFilter(): (tap: Tap) => boolean {
  let lastAcceptedTap: Tap | undefined;
  return (tap) => {
    if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
    lastAcceptedTap = tap;
    return true;
  };
}
