import { checkDiagram } from '@/scripts/content/checks/checkDiagram';
import { renderDiagram } from '@/scripts/content/diagrams/renderDiagram';
import { formatViolations, LOCATION } from '@/test/unit/content/fixtures';

function createSvg(body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 100">${body}</svg>`;
}

function reportDiagram(body: string): string {
  return formatViolations(
    checkDiagram({ lessonId: 'sample', svg: createSvg(body), height: 100, location: LOCATION }),
  );
}

describe('checkDiagram', () => {
  it('accepts a panel that fills the viewBox', () => {
    expect(reportDiagram('<rect class="panel" width="320" height="100"/>')).toBe('');
  });

  it('accepts non-ASCII characters that the fonts have', () => {
    expect(reportDiagram('<text x="9" y="20">£ × <tspan class="code">é …</tspan></text>')).toBe('');
  });

  it('throws on malformed XML', () => {
    expect(() => reportDiagram('<text>')).toThrow('unexpected close tag');
  });

  it.each([
    ['Unknown class "box"', '<rect class="box"/>'],
    ['Attribute "fill" is not allowed', '<rect fill="#ff0000"/>'],
    ['Unsupported element <style>', '<style></style>'],
    ['font-size must be a number of at least 12', '<text y="20" font-size="11">Small</text>'],
    ['The text font lacks "✓"', '<text y="20">✓</text>'],
    ['The code font lacks "→"', '<text class="code" y="20">→</text>'],
    ['overflows the edge "right"', '<text x="300" y="20">Overflowing</text>'],
    ['overflows the edge "top"', '<path class="arrow" d="M10 2H50"/>'],
  ])('reports "%s"', (expected, body) => {
    expect(reportDiagram(body)).toContain(expected);
  });
});

describe('renderDiagram', () => {
  it('draws text that mixes fonts and contains a ligature', () => {
    const svg = createSvg('<text y="20">first office <tspan class="code">file</tspan></text>');
    expect(renderDiagram(svg, 'light', 320).pixels.some((value) => value > 0)).toBe(true);
  });
});
