import { act } from '@testing-library/react-native';

import { flushUpdates, type TestServices } from './renderApp';

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Sets the clock, and runs the app's next poll of it. */
export async function changeClock({ clock }: TestServices, now: Date) {
  clock.setNow(now);
  await advanceTime(1000);
}
