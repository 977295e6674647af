import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toWallClock } from '@/src/time/wallClock';

import { useServices } from './ServicesContext';

const CLOCK_POLL_INTERVAL_MS = 1000;

/** Polls, because a timeout to the next change would miss a new clock setting or time zone. */
function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

/** Returns `selectValue` of the wall clock, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => selectValue(toWallClock(clock.getNow())));
}
