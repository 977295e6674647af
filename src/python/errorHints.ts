import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import type { ErrorHint } from '@/src/content/types';

import type { PythonError } from './types';

export type HintQuery = Omit<PythonError, 'lineNumber'>;

export const PLACEHOLDER_PATTERN = /\$(\d)/g;
const CODE_SPAN_OR_TEXT_PATTERN = /`([^`]+)`|[^`]+/g;
const MARKDOWN_SYNTAX_PATTERN = /[\\`*_~[\]<>&#|!+-]/g;

/**
 * Returns the first hint of the type whose pattern matches `message`, else the type's fallback. A
 * type without hints, such as the learner's own class, takes those of its nearest base class.
 */
export function selectErrorHint<Hint extends ErrorHint>(
  hints: readonly Hint[],
  { type, baseTypes = [], message }: HintQuery,
): Hint | undefined {
  const nearestType = [type, ...baseTypes].find((name) =>
    hints.some((hint) => hint.exceptionType === name),
  );
  const candidates = hints.filter((hint) => hint.exceptionType === nearestType);
  return (
    candidates.find(
      ({ messagePattern }) => messagePattern && new RegExp(messagePattern).test(message),
    ) ?? candidates.find(({ messagePattern }) => !messagePattern)
  );
}

function fillPlaceholders(template: string, values: string[]): string {
  return template.replace(
    PLACEHOLDER_PATTERN,
    (_, groupNumber: string) => values[Number(groupNumber)] ?? '',
  );
}

/**
 * Returns the hint as inline Markdown, with `$1`, `$2`, … replaced by the groups captured from
 * `message`. The groups are the learner's text, so they are escaped and never act as Markdown.
 */
export function fillHintTemplate(
  { hintTemplate, messagePattern }: ErrorHint,
  message: string,
): string {
  const match = messagePattern ? new RegExp(messagePattern).exec(message) : null;
  const groups = Array.from(match ?? [], (group: string | undefined) =>
    (group ?? '').replace(/\n/g, ' '),
  );
  const escapedGroups = groups.map((group) => group.replace(MARKDOWN_SYNTAX_PATTERN, '\\$&'));
  return hintTemplate.replace(CODE_SPAN_OR_TEXT_PATTERN, (text, code: string | undefined) =>
    code === undefined
      ? fillPlaceholders(text, escapedGroups)
      : formatCodeSpan(fillPlaceholders(code, groups)),
  );
}
