import { createTapFilter, type Tap } from '@/components/ui/doubleTap';

const DEFAULT_TAP = { timestamp: 0, pageX: 100, pageY: 100, isRepeatable: false };

function filterTaps(...taps: Partial<Tap>[]) {
  const acceptTap = createTapFilter();
  return taps.map((tap) => acceptTap({ ...DEFAULT_TAP, ...tap }));
}

describe('createTapFilter', () => {
  it.each([120, 300, 399])('drops a tap at the same point after %d ms', (timestamp) => {
    expect(filterTaps({}, { timestamp })).toEqual([true, false]);
  });

  it('accepts a tap at the same point after the timeout', () => {
    expect(filterTaps({}, { timestamp: 400 })).toEqual([true, true]);
  });

  it('drops a second tap that is 20 pt from the first', () => {
    expect(filterTaps({}, { timestamp: 120, pageX: 112, pageY: 116 })).toEqual([true, false]);
  });

  it.each([{ pageX: 144 }, { pageY: 56 }])(
    'accepts a tap on an adjacent control at %j',
    (point) => {
      expect(filterTaps({}, { timestamp: 120, ...point })).toEqual([true, true]);
    },
  );

  it('does not restart the timeout for a dropped tap', () => {
    expect(filterTaps({}, { timestamp: 300 }, { timestamp: 600 })).toEqual([true, false, true]);
  });

  it('restarts the timeout for an accepted tap', () => {
    expect(filterTaps({}, { timestamp: 500 }, { timestamp: 700 })).toEqual([true, true, false]);
  });

  it('accepts consecutive taps on repeatable controls', () => {
    const results = filterTaps({ isRepeatable: true }, { timestamp: 120, isRepeatable: true });

    expect(results).toEqual([true, true]);
  });

  it('drops a second tap on a repeatable control that replaced another control', () => {
    expect(filterTaps({}, { timestamp: 120, isRepeatable: true })).toEqual([true, false]);
  });

  it('drops a second tap on a control that replaced a repeatable control', () => {
    expect(filterTaps({ isRepeatable: true }, { timestamp: 120 })).toEqual([true, false]);
  });
});
