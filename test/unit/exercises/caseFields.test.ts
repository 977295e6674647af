import {
  formatAsRepr,
  getPrintedText,
  isOutputFullyCompared,
  listInputFields,
} from '@/components/features/exercises/results/caseFields';
import { TIME_LIMIT_ERROR } from '@/src/python/errors';

describe('formatAsRepr', () => {
  it.each([
    [`["a", "b"]`, `['a', 'b']`],
    [`"it's"`, `"it's"`],
    [`'say "hi"'`, `'say "hi"'`],
    ['[\n  1,\n  2,\n]', '[1, 2]'],
  ])('formats %j as %j', (literal, expected) => {
    expect(formatAsRepr(literal)).toBe(expected);
  });
});

describe('getPrintedText', () => {
  it('joins the output of the top level and of testCode', () => {
    const result = { programOutput: 'a\n', actualOutput: 'b\n' };

    expect(getPrintedText({ testCode: 'f()' }, result)).toBe('a\nb\n');
  });

  it('does not repeat the output after a timeout', () => {
    const result = { programOutput: 'a\n', actualOutput: 'a\n', error: TIME_LIMIT_ERROR };

    expect(getPrintedText({ testCode: 'f()' }, result)).toBe('a\n');
  });
});

describe('isOutputFullyCompared', () => {
  it('is false when the comparison truncates the output', () => {
    const caseResult = { actualOutput: '1\n2\n3\n4\n5\n' };

    expect(isOutputFullyCompared({ exerciseCase: { expectedOutput: '5' }, caseResult })).toBe(
      false,
    );
  });
});

describe('listInputFields', () => {
  it('shows starting values as assignments', () => {
    expect(listInputFields({ startingValues: { price: '20', name: '"Ada"' } })).toEqual([
      { kind: 'startingValues', text: 'price = 20\nname = "Ada"' },
    ]);
  });
});
