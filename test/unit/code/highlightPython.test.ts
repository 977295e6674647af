import { highlightFirstLines } from '@/src/content/highlightPython';

describe('highlightFirstLines', () => {
  it('returns the lines after lineCount as plain text', () => {
    expect(highlightFirstLines('# a\n\n# b', 1)).toEqual([
      [{ text: '# a', token: 'codeComment' }],
      [],
      [{ text: '# b' }],
    ]);
  });

  it('highlights nothing when lineCount is 0', () => {
    expect(highlightFirstLines('# a', 0)).toEqual([[{ text: '# a' }]]);
  });

  it('highlights a string that continues past lineCount', () => {
    expect(highlightFirstLines('"""a\nif b\n"""', 2)[1]).toEqual([
      { text: 'if b', token: 'codeString' },
    ]);
  });
});
