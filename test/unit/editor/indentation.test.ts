import { repairIndentation } from '@/src/editor/indentation';

import { BUNDLED_PROGRAMS } from './bundledPrograms';

describe('repairIndentation', () => {
  it.each([
    ['non-breaking spaces', 'if x:\n\u00A0 \u00A0 y()', 'if x:\n    y()'],
    ['a non-breaking space on a blank line', 'x()\n\u00A0\ny()', 'x()\n \ny()'],
    ['a zero-width space', '\u200Bx()', 'x()'],
    ['a tab among 4 spaces', 'if x:\n    y()\n\tz()', 'if x:\n    y()\n    z()'],
    ['a tab among 2 spaces', 'if x:\n  y()\n\tz()', 'if x:\n  y()\n  z()'],
    ['a tab of width 8', 'if x:\n    if y:\n\tz()', 'if x:\n    if y:\n        z()'],
    [
      'spaces that every line starts with',
      '# a\n    if x:\n\n        y()',
      '# a\nif x:\n\n    y()',
    ],
    ['a tab that every line starts with', '\tif x:\n\t\ty()', 'if x:\n\ty()'],
    ['code, but not its string', 'if x:\n\u00A0y("""\n\u00A0a""")', 'if x:\n y("""\n\u00A0a""")'],
  ])('repairs %s', (_, code, expected) => {
    expect(repairIndentation(code)).toBe(expected);
  });

  it.each([
    ['only an indented comment', '  # a'],
    ['only tabs', 'if x:  # a\n\ty()'],
    ['tabs and spaces in separate blocks', 'if x:\n\ty()\nif x:\n  y()'],
    ['a tab inside brackets', 'if x:\n    y = {1:\n\t2}'],
    ['a tab after a line continuation', 'y = 1 + \\\n\t2'],
    ['a fence and a tab in a string', 'x = """\n```\n\ta\n```\n"""'],
  ])('leaves a valid program with %s unchanged', (_, code) => {
    expect(repairIndentation(code)).toBe(code);
  });

  it('leaves every bundled program unchanged', () => {
    expect(BUNDLED_PROGRAMS.filter((code) => repairIndentation(code) !== code)).toEqual([]);
  });
});
