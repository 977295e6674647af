import { getCurrentStreak, isStreakMilestone } from '@/src/domain/streak';

describe('getCurrentStreak', () => {
  it.each([
    ['on the last answered date', '2027-01-10', 5],
    ['one day later', '2027-01-11', 5],
    ['two days later', '2027-01-12', 0],
    ['on the first answered date', '2027-01-06', 5],
    ['one day before the first answer', '2027-01-05', 0],
  ])('%s (%s) is %i', (_, today, expected) => {
    const streak = { startDate: '2027-01-06', endDate: '2027-01-10', dayCount: 5 };

    expect(getCurrentStreak([streak], today)).toBe(expected);
  });
});

describe('isStreakMilestone', () => {
  it('accepts the early milestones, each hundred days and each year', () => {
    const dayCounts = Array.from({ length: 401 }, (_, index) => index);

    expect(dayCounts.filter(isStreakMilestone)).toEqual([
      3, 7, 14, 30, 50, 100, 200, 300, 365, 400,
    ]);
  });
});
