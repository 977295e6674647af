import { contentBundle } from '@/src/content/bundle';
import { findCodeFix } from '@/src/domain/codeFixes';
import { cleanPastedCode } from '@/src/domain/pasteCleanup';

const CURLY_QUOTE_ERROR = { type: 'SyntaxError', message: "invalid character '“' (U+201C)" };

const VALID_PROGRAMS = [
  ...contentBundle.playgroundExamples.map(({ code }) => code),
  ...contentBundle.exercises.map(({ solutionCode }) => solutionCode),
  ...contentBundle.projects.map(({ solutionCode }) => solutionCode),
];

describe('cleanPastedCode', () => {
  it.each([
    ['non-breaking spaces', 'if x:\n\u00A0 \u00A0 y()', 'if x:\n    y()'],
    ['a non-breaking space on a blank line', 'x()\n\u00A0\ny()', 'x()\n \ny()'],
    ['a zero-width space', '\u200Bx()', 'x()'],
    ['a tab among 4 spaces', 'if x:\n    y()\n\tz()', 'if x:\n    y()\n    z()'],
    ['a tab among 2 spaces', 'if x:\n  y()\n\tz()', 'if x:\n  y()\n  z()'],
    ['a tab of width 8', 'if x:\n    if y:\n\tz()', 'if x:\n    if y:\n        z()'],
    ['a Markdown fence', '```python\nx()\n```', 'x()\n'],
    ['a fence with a space before its language', '``` python\nx()\n```', 'x()\n'],
    [
      'spaces that every line starts with',
      '# a\n    if x:\n\n        y()',
      '# a\nif x:\n\n    y()',
    ],
    ['a tab that every line starts with', '\tif x:\n\t\ty()', 'if x:\n\ty()'],
    ['indented code in a fence', '```\n  x()\n```', 'x()\n'],
    ['code, but not its string', 'if x:\n\u00A0y("""\n\u00A0a""")', 'if x:\n y("""\n\u00A0a""")'],
  ])('repairs %s', (_, code, expected) => {
    expect(cleanPastedCode(code)).toBe(expected);
  });

  it.each([
    ['only an indented comment', '  # a'],
    ['only tabs', 'if x:  # a\n\ty()'],
    ['tabs and spaces in separate blocks', 'if x:\n\ty()\nif x:\n  y()'],
    ['a tab inside brackets', 'if x:\n    y = {1:\n\t2}'],
    ['a tab after a line continuation', 'y = 1 + \\\n\t2'],
    ['a fence and a tab in a string', 'x = """\n```\n\ta\n```\n"""'],
  ])('leaves a valid program with %s unchanged', (_, code) => {
    expect(cleanPastedCode(code)).toBe(code);
  });

  it('leaves every bundled program unchanged', () => {
    expect(VALID_PROGRAMS.filter((code) => cleanPastedCode(code) !== code)).toEqual([]);
  });
});

describe('findCodeFix', () => {
  it.each([
    ['print(“a”, ‘b’)', `print("a", 'b')`],
    ['print(“a", "b”)', 'print("a", "b")'],
    ['print(‘It’s’)', `print('It’s')`],
    ['print(‘the dogs’ bowls’)', `print('the dogs’ bowls')`],
    ["print(‘It's’)", `print('It\\'s')`],
    ['‘a’if x else ‘b’ in y', `'a'if x else 'b' in y`],
    ['print（“a，b”，1）', 'print("a，b",1)'],
    ['print(“#1”, “”)', 'print("#1", "")'],
    ['x = “““a\nb”””', 'x = """a\nb"""'],
    ['print(f“{d[‘k’]} ‘a’”)', `print(f"{d['k']} ‘a’")`],
    ['print("“a”", “b”)  # “c”', 'print("“a”", "b")  # “c”'],
    ['print(“a – b”,\u00A03 – 1\u200B)', 'print("a – b", 3 - 1)'],
  ])('fixes %s', (code, fixedCode) => {
    expect(findCodeFix(code, CURLY_QUOTE_ERROR)).toEqual({ cause: 'quotes', fixedCode });
  });

  it.each([
    ['quotes', 'x = "a”', 'SyntaxError', 'unterminated string literal (detected at line 1)'],
    ['invisibleCharacters', 'x =\u00A01', 'SyntaxError', 'invalid non-printable character U+00A0'],
    ['symbols', '6 × 7', 'SyntaxError', "invalid character '×' (U+00D7)"],
    ['symbols', 'if x：', 'SyntaxError', "invalid character '：' (U+FF1A)"],
    [undefined, ' x = 1', 'IndentationError', 'unexpected indent'],
    ['indentation', 'if x:\n        y\n\tz', 'TabError', 'inconsistent use of tabs and spaces'],
    [undefined, 'x = £5', 'SyntaxError', "invalid character '£' (U+00A3)"],
    [undefined, 'x = "a', 'SyntaxError', 'unterminated string literal (detected at line 1)'],
    [undefined, 'eval("“a”")', 'SyntaxError', CURLY_QUOTE_ERROR.message],
  ])('finds the cause %s in %j', (cause, code, type, message) => {
    expect(findCodeFix(code, { type, message })?.cause).toBe(cause);
  });

  it('finds nothing to fix in any bundled program', () => {
    expect(VALID_PROGRAMS.filter((code) => findCodeFix(code, CURLY_QUOTE_ERROR))).toEqual([]);
  });
});
