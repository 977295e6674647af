import {
  groupOutputIntoBlocks,
  splitAtTruncation,
  splitErrorSummary,
} from '@/src/python/outputBlocks';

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

describe('splitAtTruncation', () => {
  const fullChunk = { stream: 'stdout', text: '🐍'.repeat(10_000) } as const;

  it('separates a traceback from the truncated output before it', () => {
    expect(
      splitAtTruncation([fullChunk, { stream: 'stderr', text: '\n…\nKeyError' }], true),
    ).toEqual({
      headChunks: [fullChunk],
      tailChunks: [{ stream: 'stderr', text: 'KeyError' }],
      isTailTruncated: false,
    });
  });

  it('reports a traceback that reaches its own limit', () => {
    const traceback = { stream: 'stderr', text: '\n…\n'.padEnd(10_000, 'x') } as const;

    expect(splitAtTruncation([fullChunk, traceback], true).isTailTruncated).toBe(true);
  });
});
