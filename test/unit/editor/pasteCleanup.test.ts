import { cleanPaste } from '@/src/editor/pasteCleanup';

import { BUNDLED_PROGRAMS } from './bundledPrograms';

function pasteText(pastedText: string, textBefore = '', textAfter = '') {
  return textBefore + cleanPaste({ textBefore, pastedText, textAfter }) + textAfter;
}

it('removes NUL characters', () => {
  expect(pasteText('x = "a\0b"\0')).toBe('x = "ab"');
});

describe('prompts', () => {
  it.each([
    ['a shell session', '>>> x = 2\n>>> print(x)\n2', 'x = 2\nprint(x)\n# 2'],
    ['a block', '>>> if x:\n...     y()\n...\nDone', 'if x:\n    y()\n\n# Done'],
    ['a block without continuation prompts', '>>> if x:\n\ty()\n\n1', 'if x:\n\ty()\n\n# 1'],
    ['output that looks like code', '>>> range(2)\nrange(0, 2)', 'range(2)\n# range(0, 2)'],
    ['a string of two lines', '>>> x = """a\n... b"""', 'x = """a\nb"""'],
    [
      'an IPython session',
      'In [1]: if x:\n   ...:     y()\nOut[1]: 2',
      'if x:\n    y()\n# Out[1]: 2',
    ],
    ['a Colab cell', '[1] print(2)\n2', 'print(2)\n# 2'],
    ['a notebook cell', 'In [ ]:\nx = [\n1]\nprint(x)\n[1]', '\nx = [\n1]\nprint(x)\n# [1]'],
  ])('converts %s', (_, text, expected) => {
    expect(pasteText(text)).toBe(expected);
  });
});

describe('line numbers', () => {
  it.each([
    '1 if x:\n2     y()',
    '1. if x:\n2.     y()',
    '1\tif x:\n2\t    y()',
    ' 9 | if x:\n10 |     y()',
    '1if x:\n2    y()',
    '1\nif x:\n2\n    y()',
  ])('removes those of %j', (text) => {
    expect(pasteText(text)).toBe('if x:\n    y()');
  });

  it('removes the padding of left-aligned numbers', () => {
    expect(pasteText('9  x()\n10 y()')).toBe('x()\ny()');
  });
});

describe('code blocks', () => {
  it.each([
    ['a fence', '``` python\n  x()\n```'],
    ["fences on the code's line", '```python x()```'],
    ['only a closing fence', 'x()\n```\nThat is all.'],
    ['inline code', '`x()`'],
    ['inline code in a sentence', 'Just call `x()` here'],
    ['a quoted message', '> ```\n> x()\n> ```'],
    ['a header', 'python\nCopy code\nx()'],
    ["a header on the code's line", 'pythonCopy codex()'],
    ['a Markdown answer', "Here's how:\n```bash\npip install x\n```\n```py\nx()\n```\nIt's done."],
    ['an answer with its output', 'Try:\n```\nx()\n```\nOutput:\n```\ny = 1\n```'],
    ['a rendered answer', 'Try this:\n\npython\nCopy\nEdit\nx()\nOutput:\n\ntext\nCopy\nEdit\n1'],
  ])('keeps only the code of %s', (_, text) => {
    expect(pasteText(text)).toBe('x()');
  });

  it('joins the blocks of an answer', () => {
    expect(pasteText('```py\nx = 1\n```\nThen:\n```py\ny(x)\n```')).toBe('x = 1\n\ny(x)');
  });

  it('omits a block that quotes part of another', () => {
    expect(pasteText('```py\nif x:\n  y()\n```\nNote:\n```py\nif x:\n```')).toBe('if x:\n  y()');
  });
});

describe('a paste into an indented line', () => {
  it.each([
    ['an unindented block', 'if a:\n    b()\nc()'],
    ['a deeper block', '        if a:\n            b()\n        c()'],
    ['a block that was selected from its first letter', 'if a:\n            b()\n        c()'],
    ['a fenced block', '```\nif a:\n    b()\nc()\n```'],
  ])('keeps the relative indentation of %s', (_, text) => {
    expect(pasteText(text, 'def f():\n    ')).toBe('def f():\n    if a:\n        b()\n    c()');
  });

  it('does not indent the lines of a string', () => {
    expect(pasteText('a("""\nb""")', 'if x:\n  ')).toBe('if x:\n  a("""\nb""")');
  });

  it('keeps the indentation of the code after the cursor', () => {
    expect(pasteText('a()\n', 'if x:\n  ', 'b()')).toBe('if x:\n  a()\n  b()');
  });
});

describe('text that is left unchanged', () => {
  it.each([
    ['a doctest', 'def f():\n  """\n  >>> f()\n  1\n  """'],
    ['a doctest in a program with a mistake', 'def f()\n  """\n  >>> f()\n  1\n  """'],
    ['a fence in a string', 'x = """\n```python\ny()\n```\n"""'],
    ['an ellipsis', 'def f():\n  ...\n...'],
    ['valid Python that resembles line numbers', '1 | f(x)\n2 | f(y)'],
    ['names that start with a digit', '1st = 1\n2nd = 2'],
    ['text without code', 'Hello world'],
  ])('includes %s', (_, text) => {
    expect(pasteText(text)).toBe(text);
  });

  it('includes a paste into a string', () => {
    expect(pasteText('>>> f()\n1', 'x = ("""\n  ', '"""')).toBe('x = ("""\n  >>> f()\n1"""');
  });

  it('includes every bundled program', () => {
    expect(BUNDLED_PROGRAMS.filter((code) => pasteText(code) !== code)).toEqual([]);
  });
});
