import { listMonthWeeks } from '@/src/time/calendar';

describe('listMonthWeeks', () => {
  it.each([
    ['2027-02', 4, '2027-02-01'],
    ['2028-02', 5, '2028-01-31'],
    ['2027-05', 6, '2027-04-26'],
  ])('covers %s with %i weeks from Monday %s', (month, weekCount, firstDate) => {
    const weeks = listMonthWeeks(month);

    expect([weeks.length, weeks[0]?.[0]]).toEqual([weekCount, firstDate]);
  });
});
