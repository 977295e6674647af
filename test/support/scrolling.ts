import { act } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

/** Returns the `y` of the latest `scrollTo` call of any scroll view. */
export function getLastScrollOffset() {
  return jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall?.[0].y;
}

/** Sets the result of the next `measureLayout` call of any view. */
export function mockNextMeasurement({ top, height }: { top: number; height: number }) {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, top, 0, height));
}

/** Runs the pending calls of `scrollOnNextFrame`. */
export function advanceFrame() {
  act(() => jest.advanceTimersByTime(16));
}
