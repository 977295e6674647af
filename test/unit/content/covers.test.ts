import { checkCover } from '@/scripts/content/checks/checkCover';

const COVER = '<svg viewBox="0 0 160 120"><rect fill="#fff"/><circle fill="#FCD34D"/></svg>';

describe('checkCover', () => {
  it('accepts white shapes with an amber accent', () => {
    expect(checkCover(COVER)).toEqual([]);
  });

  it.each([
    ['Expected viewBox="0 0 160 120"', '160 120', '160 160'],
    ['Expected an accent in #FCD34D', '#FCD34D', '#fff'],
    ['Unsupported element <text>', 'rect', 'text'],
    ['Colour "red" is not one of', '#fff', 'red'],
    ['Attribute "style" is not allowed', 'fill="#fff"', 'style="fill: red"'],
    ['Invalid SVG', '</svg>', ''],
  ])('reports: %s', (message, original, replacement) => {
    expect(checkCover(COVER.replace(original, replacement))).toMatchObject([
      { message: expect.stringContaining(message) },
    ]);
  });
});
