import { wrapCode } from '@/components/code/wrapCode';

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
