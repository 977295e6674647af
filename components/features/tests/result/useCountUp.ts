import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_DURATION_MS = 500;

/**
 * Returns an integer that rises from 0 to `target` in COUNT_DURATION_MS, at any frame rate.
 * Without `isAnimated`, or with Reduce Motion on, it is `target` from the first render.
 */
export function useCountUp(target: number, isAnimated: boolean): number {
  const shouldAnimate = !useReducedMotion() && isAnimated;
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (!shouldAnimate) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function updateCount(): void {
      const fraction = Math.min((performance.now() - startTime) / COUNT_DURATION_MS, 1);
      setCount(Math.round(target * fraction));
      if (fraction < 1) frameId = requestAnimationFrame(updateCount);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, shouldAnimate]);

  return shouldAnimate ? count : target;
}
