import { wrapCode, wrapHighlightedCode } from '@/components/code/wrapCode';

describe('wrapCode', () => {
  it('keeps lines that fit', () => {
    expect(wrapCode('if a:\n    b = 1', 9)).toBe('if a:\n    b = 1');
  });

  it('marks the continuation of a line that breaks at a space', () => {
    expect(wrapCode('# moved  print(7)', 12)).toBe('# moved\n↳ print(7)');
  });

  it('breaks after a bracket when the only spaces are indentation', () => {
    expect(wrapCode('    print(total)', 12)).toBe('    print(\n↳ total)');
  });

  it('splits a word that is longer than a row', () => {
    expect(wrapCode('ZeroDivisionError', 9)).toBe('ZeroDivis\n↳ ionErr\n↳ or');
  });

  it('terminates when no column fits', () => {
    expect(wrapCode('ab', 0)).toBe('a\n↳ b');
  });
});

describe('wrapHighlightedCode', () => {
  it('keeps the colour of a string across a break', () => {
    expect(wrapHighlightedCode('"to be or"', 8)).toEqual([
      { text: '"to be\n↳ or"', token: 'codeString' },
    ]);
  });

  it('keeps line breaks and indentation', () => {
    const spans = wrapHighlightedCode('if a:\n    print(total)', 12);

    expect(spans.map(({ text }) => text).join('')).toBe('if a:\n    print(\n↳ total)');
  });
});
