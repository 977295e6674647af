import { useEffect, useState } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const COUNT_DURATION_MS = 500;

/** True for COUNT_DURATION_MS after the caller mounts with `isAnimated`, unless Reduce Motion is on. */
export function useIsCounting(isAnimated: boolean): boolean {
  const isMotionReduced = useReducedMotion();
  const [isCounting, setIsCounting] = useState(isAnimated && !isMotionReduced);
  useEffect(() => {
    if (!isCounting) return;
    const timeoutId = setTimeout(() => setIsCounting(false), COUNT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCounting]);
  return isCounting;
}

/** Rises from 0 to `target` in COUNT_DURATION_MS on the UI thread, so no frame renders in React. */
export function useCountUp(target: number): SharedValue<number> {
  const count = useSharedValue(0);
  useEffect(() => {
    count.set(withTiming(target, { duration: COUNT_DURATION_MS, easing: Easing.linear }));
  }, [count, target]);
  return count;
}
