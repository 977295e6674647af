import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { checkCondition, getErrorMessage, type Violation } from '@/scripts/content/problems';

const VIEW_BOX = 'viewBox="0 0 160 120"';
const ACCENT_COLOR = '#FCD34D';
const PALETTE = ['#fff', ACCENT_COLOR, '#0F172A', 'none'];
const ELEMENT_PATTERN = /^(svg|g|rect|circle|ellipse|line|path|polygon|polyline)$/;

function checkElement({ name, attributes }: SaxesTagPlain, field: string): Violation[] {
  const colors = [attributes.fill, attributes.stroke].filter((color) => color !== undefined);
  return [
    ...checkCondition(ELEMENT_PATTERN.test(name), field, `Unsupported element <${name}>`),
    ...checkCondition(!attributes.style, field, 'Attribute "style" is not allowed'),
    ...colors.flatMap((color) =>
      checkCondition(
        PALETTE.includes(color),
        field,
        `Colour "${color}" is not one of ${PALETTE.join(', ')}`,
      ),
    ),
  ];
}

export function checkCover(svg: string): Violation[] {
  const violations = [
    ...checkCondition(svg.includes(VIEW_BOX), '', `Expected ${VIEW_BOX}`),
    ...checkCondition(svg.includes(ACCENT_COLOR), '', `Expected an accent in ${ACCENT_COLOR}`),
  ];
  const parser = new SaxesParser({ xmlns: false });
  parser.on('opentag', (tag) => violations.push(...checkElement(tag, `line ${parser.line}`)));
  try {
    parser.write(svg).close();
    return violations;
  } catch (error) {
    return [{ field: '', message: `Invalid SVG: ${getErrorMessage(error)}` }];
  }
}
