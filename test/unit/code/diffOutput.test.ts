import { diffOutput, findDifferenceColumn } from '@/components/code/diffOutput';

function formatSpans({ spans }) {
  return spans.map(({ text, isDifferent }) => (isDifferent ? `<${text}>` : text)).join('');
}

describe('diffOutput', () => {
  it.each([
    ['a whole number', 'total 12', 'total 13', 'total <12>', 'total <13>'],
    ['an extra item', "['a']", "['a', 2]", "['a']", "['a'<, 2>]"],
    ['an extra space', 'a b', 'a  b', 'a b', 'a < >b'],
    ['a missing line', 'a\nb\n', 'a\n', 'a<\nb>', 'a'],
    ['a missing blank line', 'a\n\nb', 'a\nb', 'a\n<\n>b', 'a\nb'],
    ['a whole emoji', '😀', '😁', '<😀>', '<😁>'],
    ['no trailing white space', 'a', 'a \n', 'a', 'a'],
  ])('marks %s', (_name, expectedOutput, actualOutput, markedExpected, markedActual) => {
    const { expected, actual } = diffOutput(expectedOutput, actualOutput);

    expect([formatSpans(expected), formatSpans(actual)]).toEqual([markedExpected, markedActual]);
  });

  it('truncates the actual output three lines after the expected one', () => {
    const { actual } = diffOutput('1', '1\n'.repeat(500));

    expect(formatSpans(actual)).toBe('1<\n1\n1\n1>');
    expect(actual).toMatchObject({ lineCount: 500, isTruncated: true });
  });

  it('truncates a long line 200 characters after the expected output', () => {
    expect(diffOutput('a', 'b'.repeat(10_000)).actual.spans[0].text).toHaveLength(201);
  });
});

describe('findDifferenceColumn', () => {
  it('counts from the start of the line that differs', () => {
    expect(findDifferenceColumn(diffOutput('first\nab 1', 'first\nab 2').actual.spans)).toBe(3);
  });
});
