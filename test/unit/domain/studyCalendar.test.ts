import { getStudyRange, listStudyDays } from '@/src/domain/studyCalendar';

const range = { startDate: '2027-01-05', endDate: '2027-01-08' };

describe('getStudyRange', () => {
  it('starts on the Monday 15 weeks before the current week', () => {
    expect(getStudyRange('2027-01-08')).toEqual({ startDate: '2026-09-21', endDate: '2027-01-08' });
  });
});

describe('listStudyDays', () => {
  it('raises the intensity with the number of answers', () => {
    const answerCounts = [
      { date: '2027-01-06', answerCount: 4 },
      { date: '2027-01-07', answerCount: 5 },
      { date: '2027-01-08', answerCount: 15 },
    ];

    const days = listStudyDays(range, answerCounts, []);

    expect(days.map(({ intensity }) => intensity)).toEqual([0, 1, 2, 3]);
  });

  it('counts a date with a completed lesson and no answer', () => {
    const records = [{ completedAt: new Date(2027, 0, 5, 12) }, { completedAt: null }];

    const days = listStudyDays(range, [], records);

    expect(days.map(({ intensity }) => intensity)).toEqual([1, 0, 0, 0]);
  });
});
