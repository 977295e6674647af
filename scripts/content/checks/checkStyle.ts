import { checkCondition, type Violation } from '@/scripts/content/problems';
import { countCodePoints, MAX_CODE_LENGTH } from '@/src/python/limits';

const MAX_LINE_LENGTH = 60;
const FORBIDDEN_PROSE_PATTERN = /\b(simply|foo)\b|\p{Emoji_Presentation}/giu;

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
  const message = `Code has ${length} characters; the playground takes ${MAX_CODE_LENGTH}`;
  return checkCondition(length <= MAX_CODE_LENGTH, field, message);
}

export function checkProseStyle(prose: string, field: string): Violation[] {
  const matches = prose.match(FORBIDDEN_PROSE_PATTERN) ?? [];
  return matches.map((match) => ({ field, message: `Prose contains "${match}"` }));
}
