import { listAddedLineNumbers } from '@/components/features/projects/addedLines';

describe('listAddedLineNumbers', () => {
  it('numbers replacement lines by their index in the solution', () => {
    expect(listAddedLineNumbers('a\npass\nd', 'a\nb\nc\nd')).toEqual([2, 3]);
  });

  it('does not mark the last starter line when lines follow it', () => {
    expect(listAddedLineNumbers('a', 'a\nb')).toEqual([2]);
  });
});
