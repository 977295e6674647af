import { checkThat, type Violation } from '@/scripts/content/problems';

const MAX_LINE_LENGTH = 60;
const MAX_PLAYGROUND_CODE_LENGTH = 5000;
const FORBIDDEN_PROSE_PATTERN = /\b(simply|foo)\b|\p{Emoji_Presentation}/giu;

export function checkCodeStyle(
  code: string,
  field: string,
  maxLineLength: number = MAX_LINE_LENGTH,
): Violation[] {
  return [
    ...code.split('\n').flatMap((line) => {
      const { length } = [...line];
      const message = `Line has ${length} characters, more than ${maxLineLength}: ${line}`;
      return checkThat(length <= maxLineLength, field, message);
    }),
    ...checkThat(!/\bfoo\b/.test(code), field, 'Code contains the placeholder name "foo"'),
  ];
}

export function checkPlaygroundLength({ length }: string, field: string): Violation[] {
  const message = `Code has ${length} characters; the playground takes ${MAX_PLAYGROUND_CODE_LENGTH}`;
  return checkThat(length <= MAX_PLAYGROUND_CODE_LENGTH, field, message);
}

export function checkProseStyle(prose: string, field: string): Violation[] {
  const matches = prose.match(FORBIDDEN_PROSE_PATTERN) ?? [];
  return matches.map((match) => ({ field, message: `Prose contains "${match}"` }));
}
