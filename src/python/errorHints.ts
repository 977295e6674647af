import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import type { ErrorHint } from '@/src/content/types';

import { listLogicalLines, stripLiterals } from './pythonLiterals';
import { findKeywordTypo, removeImplausibleGuess } from './spelling';
import type { PythonError } from './types';

export interface HintQuery extends Omit<PythonError, 'lineNumber'> {
  lineNumber?: number | null;
  /** The program that raised the error. */
  code?: string;
}

export const PLACEHOLDER_PATTERN = /\$(\d)/g;
const CODE_SPAN_OR_TEXT_PATTERN = /`([^`]+)`|[^`]+/g;
const FIRST_SENTENCE_PATTERN = /^(?:`[^`]+`|[^`])+?\.(?= )/;
const MARKDOWN_SYNTAX_PATTERN = /[\\`*_~[\]<>&#|!+-]/g;

function readsCode({ linePattern, statementPattern, matchesKeywordTypo }: ErrorHint): boolean {
  return Boolean(linePattern ?? statementPattern ?? matchesKeywordTypo);
}

/** Returns the groups of the first of `texts` that matches. Without `pattern`, anything matches. */
function matchPattern(pattern: string | undefined, texts: string[]): string[] | undefined {
  if (!pattern) return [];
  const match = texts.map((text) => new RegExp(pattern).exec(text)).find(Boolean);
  return match?.slice(1).map((group: string | undefined) => group ?? '');
}

/** Returns the values of `$1`, `$2`, … if `query` meets every condition of `hint`. */
export function matchErrorHint(
  hint: ErrorHint,
  { message, lineNumber, code = '' }: HintQuery,
): string[] | undefined {
  const line = stripLiterals(code.split('\n')[(lineNumber ?? 0) - 1] ?? '').trim();
  const statements = hint.statementPattern ? listLogicalLines(code).map((text) => text.trim()) : [];
  const matches = [
    matchPattern(hint.messagePattern, [removeImplausibleGuess(message)]),
    matchPattern(hint.linePattern, [line]),
    matchPattern(hint.statementPattern, statements),
    hint.matchesKeywordTypo ? findKeywordTypo(line, message) : [],
  ];
  return matches.every((groups) => groups !== undefined) ? matches.flat() : undefined;
}

/**
 * Returns the first matching hint of the type: one that reads the code, else one that reads the
 * message, else the fallback. A type without hints, such as the learner's own class, takes those of
 * its nearest base class.
 */
export function selectErrorHint<Hint extends ErrorHint>(
  hints: readonly Hint[],
  query: HintQuery,
): Hint | undefined {
  const nearestType = [query.type, ...(query.baseTypes ?? [])].find((name) =>
    hints.some((hint) => hint.exceptionType === name),
  );
  const candidates = hints.filter(
    (hint) => hint.exceptionType === nearestType && matchErrorHint(hint, query),
  );
  return (
    candidates.find(readsCode) ??
    candidates.find(({ messagePattern }) => messagePattern) ??
    candidates[0]
  );
}

/** Returns `hint` with only the first sentence of its hintTemplate, which states the cause. */
export function shortenHint(hint: ErrorHint): ErrorHint {
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(hint.hintTemplate)?.[0];
  return { ...hint, hintTemplate: firstSentence ?? hint.hintTemplate };
}

function fillPlaceholders(template: string, values: string[]): string {
  return template.replace(
    PLACEHOLDER_PATTERN,
    (_, groupNumber: string) => values[Number(groupNumber) - 1] ?? '',
  );
}

/**
 * Returns the hint as inline Markdown, with `$1`, `$2`, … replaced by the groups captured from
 * `query`. The groups are the learner's text, so they are escaped and never act as Markdown.
 */
export function fillHintTemplate(hint: ErrorHint, query: HintQuery): string {
  const groups = (matchErrorHint(hint, query) ?? []).map((group) => group.replace(/\n/g, ' '));
  const escapedGroups = groups.map((group) => group.replace(MARKDOWN_SYNTAX_PATTERN, '\\$&'));
  return hint.hintTemplate.replace(CODE_SPAN_OR_TEXT_PATTERN, (text, code: string | undefined) =>
    code === undefined
      ? fillPlaceholders(text, escapedGroups)
      : formatCodeSpan(fillPlaceholders(code, groups)),
  );
}
