import { findCodeFix } from '@/src/editor/codeFixes';

import { BUNDLED_PROGRAMS } from './bundledPrograms';

const CURLY_QUOTE_ERROR = { type: 'SyntaxError', message: "invalid character '“' (U+201C)" };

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

  it.each([
    ['prompts', 'In [1]: x = 1', 'x = 1'],
    ['prompts', '>>> x = “a”\ny = x', 'x = "a"\ny = x'],
    ['lineNumbers', '1 print(2)', 'print(2)'],
    ['surroundingText', 'python\nCopy\nEdit\nx()', 'x()'],
    ['prose', "Here's the code:\nx()\nIt calls x.", "# Here's the code:\nx()\n# It calls x."],
  ])('removes the %s of %j', (cause, code, fixedCode) => {
    const error = { type: 'SyntaxError', message: 'invalid syntax' };

    expect(findCodeFix(code, error)).toEqual({ cause, fixedCode });
  });

  it('does not classify a block with a misspelt keyword as prose', () => {
    const error = { type: 'SyntaxError', message: 'invalid syntax' };

    expect(findCodeFix('Whille x > 1:\n  y()', error)).toBeUndefined();
  });

  it('finds nothing to fix in any bundled program', () => {
    expect(BUNDLED_PROGRAMS.filter((code) => findCodeFix(code, CURLY_QUOTE_ERROR))).toEqual([]);
  });
});
