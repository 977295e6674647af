import { diffArrays } from 'diff/lib/diff/array.js';

import { normalizeOutput } from '@/src/content/normalizeOutput';
import { truncateText } from '@/src/python/limits';

/** How far the actual output may exceed the expected one. This bounds the time of the diff. */
const MAX_EXTRA_LINE_COUNT = 3;
const MAX_EXTRA_LENGTH = 200;

/** A word, a number, or any other single code point. */
const TOKEN_PATTERN = /\w+|[^]/gu;

export interface DiffSpan {
  text: string;
  /** True when the other output lacks this text. */
  isDifferent: boolean;
}

export interface MarkedOutput {
  spans: DiffSpan[];
  /** Includes the lines that were truncated. */
  lineCount: number;
  isTruncated: boolean;
}

function countLines(text: string): number {
  return text === '' ? 0 : text.split('\n').length;
}

function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Marks in each output what the other lacks. Trailing white space is ignored, as in grading. */
export function diffOutput(
  expectedOutput: string,
  actualOutput: string,
): { expected: MarkedOutput; actual: MarkedOutput } {
  const expected = normalizeOutput(expectedOutput);
  const actual = normalizeOutput(actualOutput);
  const visibleActual = truncateText(actual, expected.length + MAX_EXTRA_LENGTH)
    .split('\n', countLines(expected) + MAX_EXTRA_LINE_COUNT)
    .join('\n');
  const changes = diffArrays(splitTokens(expected), splitTokens(visibleActual));
  return {
    expected: {
      spans: changes
        .filter(({ added }) => !added)
        .map(({ value, removed }) => ({ text: value.join(''), isDifferent: removed })),
      lineCount: countLines(expected),
      isTruncated: false,
    },
    actual: {
      spans: changes
        .filter(({ removed }) => !removed)
        .map(({ value, added }) => ({ text: value.join(''), isDifferent: added })),
      lineCount: countLines(actual),
      isTruncated: visibleActual !== actual,
    },
  };
}

/** Returns the 0-based column at which the first difference starts. */
export function findDifferenceColumn(spans: DiffSpan[]): number | undefined {
  let column = 0;
  for (const { text, isDifferent } of spans) {
    if (isDifferent) return /^\n+./.test(text) ? 0 : column;
    const newlineIndex = text.lastIndexOf('\n');
    column = newlineIndex === -1 ? column + text.length : text.length - newlineIndex - 1;
  }
  return undefined;
}
