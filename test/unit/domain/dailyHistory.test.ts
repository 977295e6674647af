import {
  listHistoryDays,
  listHistoryMonths,
  listHistoryPeriods,
  stepMonth,
} from '@/src/domain/dailyHistory';

const TODAY = '2027-01-08';
const catalog = { dailyPool: [{ id: 'question' }], findQuestion: () => ({ id: 'question' }) };

function listPeriods(answeredDates: string[]) {
  const streaks = answeredDates.map((date) => ({ startDate: date, endDate: date }));
  return listHistoryPeriods(streaks, TODAY);
}

function listResults(month: string, answeredDates: string[]) {
  const entries = answeredDates.map((date) => ({ date, correct: true }));
  const context = { catalog, periods: listPeriods(answeredDates), today: TODAY };
  return listHistoryDays({ month, entries }, context).map((day) => `${day.date} ${day.result}`);
}

describe('listHistoryMonths', () => {
  it('includes the months of a short gap', () => {
    expect(listHistoryMonths(listPeriods(['2026-10-31']))).toEqual([
      '2026-10',
      '2026-11',
      '2026-12',
      '2027-01',
    ]);
  });

  it.each([
    ['2026-01-07', ['2026-01', '2027-01']],
    ['2035-05-05', ['2027-01', '2035-05']],
  ])('adds one month for an answer on %s', (wrongDate, expected) => {
    expect(listHistoryMonths(listPeriods([wrongDate, '2027-01-06']))).toEqual(expected);
  });
});

describe('listHistoryDays', () => {
  it.each([
    ['2020-05', '2020-05-05'],
    ['2035-05', '2035-05-05'],
  ])('lists only the answer in the wrong month %s', (month, wrongDate) => {
    expect(listResults(month, [wrongDate, '2027-01-06'])).toEqual([`${wrongDate} correct`]);
  });

  it('omits an entry whose question is not in the catalog', () => {
    const entries = [{ date: TODAY, correct: true }];
    const context = { catalog: { findQuestion: () => undefined }, periods: [], today: TODAY };

    expect(listHistoryDays({ month: '2027-01', entries }, context)).toEqual([]);
  });

  it('starts the missed days at the first answer after a wrong year', () => {
    expect(listResults('2027-01', ['2020-05-05', '2027-01-06'])).toEqual([
      '2027-01-07 missed',
      '2027-01-06 correct',
    ]);
  });
});

describe('stepMonth', () => {
  it.each([
    ['2026-12', -1, '2020-05'],
    ['2027-01', 1, '2035-05'],
    ['2020-05', -12, '2020-05'],
    ['2035-05', 12, '2035-05'],
  ])('steps from %s by %i to %s', (month, monthCount, expected) => {
    const months = ['2020-05', '2026-12', '2027-01', '2035-05'];

    expect(stepMonth(months, month, monthCount)).toBe(expected);
  });
});
