import { act, renderHook } from '@testing-library/react-native';

import { useCountUp } from '@/components/features/tests/result/useCountUp';

describe('useCountUp', () => {
  it.each([
    { elapsedMs: 250, expectedCount: 8 },
    { elapsedMs: 2000, expectedCount: 16 },
  ])('is $expectedCount after a first frame of $elapsedMs ms', ({ elapsedMs, expectedCount }) => {
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(0);
    const { result } = renderHook(() => useCountUp(16, true));

    nowSpy.mockReturnValue(elapsedMs);
    act(() => jest.runOnlyPendingTimers());

    expect(result.current).toBe(expectedCount);
  });

  it('starts at the target without isAnimated', () => {
    const { result } = renderHook(() => useCountUp(16, false));

    expect(result.current).toBe(16);
  });
});
