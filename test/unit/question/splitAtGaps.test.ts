import { groupLines, splitAtGaps } from '@/components/question/task/splitAtGaps';

it('groups consecutive lines without a gap, and isolates each line with one', () => {
  const lines = splitAtGaps('a = 1\nb = 2\nc = ____\nd = ____ + ____\nprint(c)\n\nprint(d)');

  expect(groupLines(lines).map((group) => group.length)).toEqual([2, 1, 1, 3]);
});
