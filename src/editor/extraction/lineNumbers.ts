import { hasValidIndentation, repairIndentation } from '../indentation';
import { isStatement } from './codeLines';

/** A number with an optional separator, but not the start of a name such as `1st_place`. */
const LINE_NUMBER_PATTERN =
  /^[^\S\n]*\d+(?!\d|(?:st|nd|rd|th)(?:\b|_))(?:[.:)]|[^\S\n]*[|│])?\t?/gm;
const SEPARATE_LINE_NUMBER_PATTERN = /^\d+(?:\n|$)/gm;

function isAscending(labels: string[]): boolean {
  const numbers = labels.map((label) => parseInt(label, 10));
  return numbers.every((number, index) => number > (numbers[index - 1] ?? -1));
}

/** Removes line numbers that each have a line of their own, where they break the indentation. */
function removeSeparateLineNumbers(text: string): string {
  const labels = text.match(SEPARATE_LINE_NUMBER_PATTERN) ?? [];
  const isNumbered = /^\s*1\n/.test(text) && isAscending(labels) && !hasValidIndentation(text);
  return isNumbered ? text.replace(SEPARATE_LINE_NUMBER_PATTERN, '') : text;
}

/** Removes the line numbers of `text`, if every line has one. */
export function removeLineNumbers(text: string): string {
  const lineCount = text.split('\n').filter((line) => line.trim()).length;
  const labels = text.match(LINE_NUMBER_PATTERN) ?? [];
  if (labels.length < lineCount) return removeSeparateLineNumbers(text);

  const code = repairIndentation(text.replace(LINE_NUMBER_PATTERN, ''));
  const isInvalidName = lineCount === 1 && /^\s*\d+[A-Za-z_]/.test(text);
  if (isInvalidName || !isAscending(labels) || !code.split('\n').some(isStatement)) return text;
  if (hasValidIndentation(code)) return code;

  // Left-aligned numbers are padded on their right, so the code keeps its columns.
  const alignedCode = repairIndentation(
    text.replace(LINE_NUMBER_PATTERN, (label) => ' '.repeat(label.length)),
  );
  return hasValidIndentation(alignedCode) ? alignedCode : code;
}
