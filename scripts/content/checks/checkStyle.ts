import { checkCondition, reportValues, type Violation } from '@/scripts/content/problems';
import { countCodePoints, MAX_CODE_LENGTH } from '@/src/python/limits';

const MAX_LINE_LENGTH = 60;
const FORBIDDEN_PROSE_PATTERN = /\b(simply|foo)\b|\p{Emoji_Presentation}/giu;
const NONSTANDARD_BRACKET_PATTERN = /\b(round|curly)\s+brackets?\b/i;
const STANDARD_BRACKET_PATTERN = /\b(square|angle)\s+brackets?\b/i;
const BRACKET_EXCERPT_PATTERN = /(\S+\s+){0,3}\bbrackets?\b/i;

export function checkCodeStyle(
  code: string,
  field: string,
  maxLineLength: number = MAX_LINE_LENGTH,
): Violation[] {
  return [
    ...code.split('\n').flatMap((line) => {
      const length = countCodePoints(line);
      const message = `Line has ${length} characters, more than ${maxLineLength}: ${line}`;
      return checkCondition(length <= maxLineLength, field, message);
    }),
    ...checkCondition(!/\bfoo\b/.test(code), field, 'Code contains the placeholder name "foo"'),
  ];
}

export function checkPlaygroundLength(code: string, field: string): Violation[] {
  const length = countCodePoints(code);
  const message = `Code has ${length} characters; MAX_CODE_LENGTH is ${MAX_CODE_LENGTH}`;
  return checkCondition(length <= MAX_CODE_LENGTH, field, message);
}

/** A bare "brackets" is accepted only in a paragraph that names square or angle brackets. */
function checkBracketTerms(paragraph: string, field: string): Violation[] {
  const text = paragraph.replace(/`[^`]*`/g, '…').replaceAll('*', '');
  const pattern = STANDARD_BRACKET_PATTERN.test(text)
    ? NONSTANDARD_BRACKET_PATTERN
    : BRACKET_EXCERPT_PATTERN;
  const excerpt = pattern.exec(text)?.[0];
  const message = `Expected "parentheses", "square brackets" or "braces", found "${excerpt}"`;
  return checkCondition(excerpt === undefined, field, message);
}

export function checkProseStyle(prose: string, field: string): Violation[] {
  const matches = prose.match(FORBIDDEN_PROSE_PATTERN) ?? [];
  return [
    ...reportValues(matches, field, 'Prose contains'),
    ...prose.split('\n\n').flatMap((paragraph) => checkBracketTerms(paragraph, field)),
  ];
}
