import { toWallClock } from '@/src/time/wallClock';

afterEach(() => jest.restoreAllMocks());

describe('toWallClock', () => {
  it.each([
    [1, '1/9/2027, 12:05:00 AM', new Date(2027, 0, 9, 0, 5)],
    [2, '1/9/2027, 12:05:00 PM', new Date(2027, 0, 9, 12, 5)],
    [3, '1/7/2027, 11:05:00\u202fPM', new Date(2027, 0, 7, 23, 5)],
    [4, '1/9/2027, 13:05:00', new Date(2027, 0, 9, 13, 5)],
  ])('prefers Intl to Date at minute %i, for "%s"', (minute, text, expected) => {
    jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue(text);

    expect(toWallClock(new Date(2027, 0, 8, 18, minute))).toEqual(expected);
  });

  it('falls back to Date when Intl uses an unknown format', () => {
    jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue('2027-01-09 00.05');

    expect(toWallClock(new Date(2027, 0, 8, 9, 41))).toEqual(new Date(2027, 0, 8, 9, 41));
  });

  it('falls back to Date when Intl puts the day before the month', () => {
    jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue('8/1/2027, 9:42:00 AM');

    expect(toWallClock(new Date(2027, 0, 8, 9, 42))).toEqual(new Date(2027, 0, 8, 9, 42));
  });
});
