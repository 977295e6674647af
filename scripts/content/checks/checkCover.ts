import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { checkCondition, reportValues, type Violation } from '@/scripts/content/problems';

const VIEW_BOX = 'viewBox="0 0 160 120"';
const ACCENT_COLOR = '#FCD34D';
const PALETTE = ['#fff', ACCENT_COLOR, '#0F172A', 'none'];
const ELEMENT_PATTERN = /^(svg|g|rect|circle|ellipse|line|path|polygon|polyline)$/;

function checkElement({ name, attributes }: SaxesTagPlain, field: string): Violation[] {
  const { fill = 'none', stroke = 'none', style } = attributes;
  const invalidColors = [fill, stroke].filter((color) => !PALETTE.includes(color));
  return [
    ...checkCondition(ELEMENT_PATTERN.test(name), field, `Unsupported element <${name}>`),
    ...checkCondition(!style, field, `Attribute style="${style}" is not allowed`),
    ...reportValues(invalidColors, field, `Expected one of ${PALETTE.join(', ')}, found`),
  ];
}

/** Throws when `svg` is not well-formed XML. */
export function checkCover(svg: string): Violation[] {
  const viewBox = /viewBox="[^"]*"/.exec(svg)?.[0];
  const violations = [
    ...checkCondition(viewBox === VIEW_BOX, '', `Expected ${VIEW_BOX}, found ${viewBox}`),
    ...checkCondition(svg.includes(ACCENT_COLOR), '', `Expected an accent in ${ACCENT_COLOR}`),
  ];
  const parser = new SaxesParser({ xmlns: false });
  parser.on('opentag', (tag) => violations.push(...checkElement(tag, `line ${parser.line}`)));
  parser.write(svg).close();
  return violations;
}
