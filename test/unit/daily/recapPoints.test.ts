import { findClosestPoint, listRecapPoints } from '@/components/features/daily/recapPoints';

describe('listRecapPoints', () => {
  it('returns the list items of the recap only', () => {
    const points = listRecapPoints([
      { type: 'text', text: '- A step.' },
      { type: 'text', text: '- `a - b` subtracts.\n- `a + b` adds.', calloutType: 'recap' },
    ]);

    expect(points).toEqual(['`a - b` subtracts.', '`a + b` adds.']);
  });
});

describe('findClosestPoint', () => {
  const points = ['`split` cuts a string.', '`join` makes a string from a list.'];

  it('returns the point that shares the most terms with the question', () => {
    const question = { stem: 'Which string is printed?', code: '"-".join(x)', explanation: '' };

    expect(findClosestPoint(points, question)).toBe('`join` makes a string from a list.');
  });

  it('returns the first point when none shares a term', () => {
    const question = { stem: 'What is printed?', explanation: 'Nothing.' };

    expect(findClosestPoint(points, question)).toBe('`split` cuts a string.');
  });
});
