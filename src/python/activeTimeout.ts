const TICK_INTERVAL_MS = 250;

/** Above the 1 s to which a browser throttles the timers of a hidden page. */
const MAX_TICK_DURATION_MS = 1_500;

/**
 * Like `setTimeout`, but time during which the system suspends the process does not count.
 * Returns the function that cancels it.
 */
export function setActiveTimeout(onTimeout: () => void, durationMs: number): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(remainingMs: number): void {
    const startTime = Date.now();
    const delayMs = Math.min(remainingMs, TICK_INTERVAL_MS);
    timer = setTimeout(() => {
      const elapsedMs = Math.max(Date.now() - startTime, delayMs);
      const activeMs = elapsedMs > MAX_TICK_DURATION_MS ? delayMs : elapsedMs;
      if (activeMs >= remainingMs) onTimeout();
      else scheduleTick(remainingMs - activeMs);
    }, delayMs);
  }

  scheduleTick(durationMs);
  return () => clearTimeout(timer);
}
