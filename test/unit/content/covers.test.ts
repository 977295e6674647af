import { checkCover } from '@/scripts/content/checks/checkCover';

const COVER = '<svg viewBox="0 0 160 120"><rect fill="#fff"/><circle fill="#FCD34D"/></svg>';

describe('checkCover', () => {
  it('accepts white shapes with an amber accent', () => {
    expect(checkCover(COVER)).toEqual([]);
  });

  it('throws on malformed XML', () => {
    expect(() => checkCover('<svg>')).toThrow('unclosed tag: svg');
  });

  it.each([
    ['found viewBox="0 0 160 160"', '160 120', '160 160'],
    ['Expected an accent in #FCD34D', '#FCD34D', '#fff'],
    ['Unsupported element <text>', 'rect', 'text'],
    ['found "red"', '#fff', 'red'],
    ['Attribute style="fill: red" is not allowed', 'fill="#fff"', 'style="fill: red"'],
  ])('reports: %s', (message, original, replacement) => {
    expect(checkCover(COVER.replace(original, replacement))).toMatchObject([
      { message: expect.stringContaining(message) },
    ]);
  });
});
