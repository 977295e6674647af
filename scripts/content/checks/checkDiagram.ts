import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { findOverflowingEdges, hasGlyph } from '@/scripts/content/diagrams/measureDiagram';
import { CODE_CLASSES, DIAGRAM_CLASSES } from '@/scripts/content/diagrams/stylesheet';
import {
  checkCondition,
  checkRange,
  reportValues,
  type Violation,
} from '@/scripts/content/problems';
import type { SourceDiagram } from '@/scripts/content/source/types';

const MAX_HEIGHT = 420;
const MIN_FONT_SIZE = 12;
const ELEMENT_PATTERN =
  /^(svg|g|defs|use|clipPath|title|desc|rect|circle|ellipse|line|path|polygon|polyline|text|tspan)$/;
const THEME_ATTRIBUTE_PATTERN =
  /^(style|fill|stroke|color|font|font-family|font-weight|font-style)$/;

function listClasses({ attributes }: SaxesTagPlain): string[] {
  return attributes.class?.split(/\s+/).filter(Boolean) ?? [];
}

function checkElement(tag: SaxesTagPlain, field: string): Violation[] {
  const unknownClasses = listClasses(tag).filter((name) => !DIAGRAM_CLASSES.has(name));
  const fontSize = tag.attributes['font-size'];
  return [
    ...checkCondition(ELEMENT_PATTERN.test(tag.name), field, `Unsupported element <${tag.name}>`),
    ...reportValues(unknownClasses, field, 'Unknown class'),
    ...Object.entries(tag.attributes)
      .filter(([name, value]) => THEME_ATTRIBUTE_PATTERN.test(name) && value !== 'none')
      .map(([name]) => ({ field, message: `Attribute "${name}" is not allowed; use a class` })),
    ...checkCondition(
      fontSize === undefined || Number(fontSize) >= MIN_FONT_SIZE,
      field,
      `font-size must be a number of at least ${MIN_FONT_SIZE}, found "${fontSize}"`,
    ),
  ];
}

function checkGlyphs(text: string, ancestors: SaxesTagPlain[], field: string): Violation[] {
  const isCode = ancestors.flatMap(listClasses).some((name) => CODE_CLASSES.includes(name));
  const fontName = isCode ? 'code' : 'text';
  const nonAsciiCharacters = [...new Set(text.match(/[^\s!-~]/gu))];
  const missingGlyphs = nonAsciiCharacters.filter((character) => !hasGlyph(fontName, character));
  return reportValues(missingGlyphs, field, `The ${fontName} font lacks`);
}

/** Throws when `svg` is not well-formed XML. */
function checkMarkup(svg: string): Violation[] {
  const violations: Violation[] = [];
  const ancestors: SaxesTagPlain[] = [];
  const parser = new SaxesParser({ xmlns: false });
  parser.on('opentag', (tag) => {
    ancestors.push(tag);
    violations.push(...checkElement(tag, `line ${parser.line}`));
  });
  parser.on('closetag', () => ancestors.pop());
  parser.on('text', (text) => {
    const field = `line ${parser.line}`;
    violations.push(...checkGlyphs(text, ancestors, field), ...checkProseStyle(text, field));
  });
  parser.write(svg).close();
  return violations;
}

export function checkDiagram({ svg, height }: SourceDiagram): Violation[] {
  return [
    ...checkRange(height, [1, MAX_HEIGHT], 'viewBox', 'units of height'),
    ...checkMarkup(svg),
    ...reportValues(findOverflowingEdges(svg, height), 'viewBox', 'Content overflows the edge'),
  ];
}
