import { groupOutputIntoBlocks, splitErrorSummary } from '@/src/python/outputBlocks';

function listBlockTexts(text: string) {
  return groupOutputIntoBlocks([{ stream: 'stdout', text }]).map(([chunk]) => chunk?.text);
}

describe('groupOutputIntoBlocks', () => {
  it('starts a new block after 40 lines', () => {
    expect(listBlockTexts(`${'a\n'.repeat(40)}b\n`)).toEqual([`${'a\n'.repeat(39)}a`, 'b']);
  });

  it('breaks a line after 160 code points', () => {
    expect(listBlockTexts('🐍'.repeat(161))).toEqual([`${'🐍'.repeat(160)}\n🐍`]);
  });

  it('gives right-to-left lines a block of their own', () => {
    expect(listBlockTexts('مرحبا\n[1, 2, 3]\nDone!')).toEqual(['مرحبا', '[1, 2, 3]\nDone!']);
  });

  it('keeps at most 40 consecutive blank lines', () => {
    expect(listBlockTexts(`${'\n'.repeat(9999)}a`)).toEqual(['\n'.repeat(39), 'a']);
  });

  it('keeps the order of the two streams', () => {
    const chunks = [
      { stream: 'stdout', text: 'a\n' },
      { stream: 'stderr', text: 'b\n' },
      { stream: 'stdout', text: 'c' },
    ] as const;

    expect(groupOutputIntoBlocks([...chunks])).toEqual([chunks]);
  });
});

describe('splitErrorSummary', () => {
  it.each([
    ['a class that is qualified by its module', 'csv.Error: a.b'],
    ['a message with a line that starts like the class name', 'Error: a\nErrors follow'],
  ])('takes the whole summary of %s', (_, summary) => {
    const error = { type: 'Error', message: '', lineNumber: 1 };
    const text = `Traceback (most recent call last):\n${summary}\n`;

    expect(splitErrorSummary([{ stream: 'stderr', text }], error).errorSummary).toBe(summary);
  });

  it.each([
    ['many lines', 'x\n'.repeat(6)],
    ['a very long line', 'x'.repeat(400)],
  ])('leaves a summary with %s in the output', (_, message) => {
    const error = { type: 'ValueError', message, lineNumber: 1 };
    const text = `ValueError: ${message}`;

    expect(splitErrorSummary([{ stream: 'stderr', text }], error).errorSummary).toBeUndefined();
  });

  it('takes the last exception of a chained traceback', () => {
    const error = { type: 'KeyError', message: '2', lineNumber: 1 };

    expect(
      splitErrorSummary([{ stream: 'stderr', text: 'KeyError: 1\nKeyError: 2\n' }], error),
    ).toEqual({
      chunks: [{ stream: 'stderr', text: 'KeyError: 1\n' }],
      errorSummary: 'KeyError: 2',
    });
  });
});
