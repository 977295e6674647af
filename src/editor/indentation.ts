import { ZERO_WIDTH_PATTERN } from '@/src/content/zeroWidth';
import { listLogicalLines, maskLiterals } from '@/src/python/pythonLiterals';

export const INDENT_WIDTH = 4;

export const UNICODE_SPACE_PATTERN = /[\u00A0\u1680\u2000-\u200A\u202F\u205F\u3000]/g;

/** The tab widths that the source of pasted code may have used, most likely first. */
const TAB_WIDTHS = [INDENT_WIDTH, 8, 2];

export interface TextEdit {
  from: number;
  to: number;
  insert: string;
}

interface IndentLevel {
  /** With a tab width of 8. */
  column: number;
  length: number;
}

const TOP_LEVEL: IndentLevel = { column: 0, length: 0 };

function measureIndentation(indentation: string, tabWidth: number): number {
  return Array.from(indentation).reduce(
    (column, character) => column + (character === '\t' ? tabWidth - (column % tabWidth) : 1),
    0,
  );
}

/** Applies the rule of Python's tokenizer: blocks must nest alike at tab widths of 8 and of 1. */
export function hasValidIndentation(code: string): boolean {
  const outerLevels: IndentLevel[] = [];
  let level = TOP_LEVEL;
  let isBlockExpected = false;
  for (const line of listLogicalLines(code)) {
    const indentation = line.slice(0, line.search(/\S/));
    const column = measureIndentation(indentation, 8);
    const { length } = indentation;
    if (isBlockExpected) {
      if (column <= level.column || length <= level.length) return false;
      outerLevels.push(level);
      level = { column, length };
    }
    while (column < level.column) level = outerLevels.pop() ?? TOP_LEVEL;
    if (column !== level.column || length !== level.length) return false;
    isBlockExpected = line.endsWith(':');
  }
  return true;
}

/** Without `tabWidth`, tabs stay. */
function normalizeIndentation(indentation: string, tabWidth: number | undefined): string {
  const ascii = indentation.replace(ZERO_WIDTH_PATTERN, '').replace(UNICODE_SPACE_PATTERN, ' ');
  return tabWidth ? ' '.repeat(measureIndentation(ascii, tabWidth)) : ascii;
}

/** Normalizes each line's indentation, and removes the part that all code shares. */
function listLineEdits(code: string, tabWidth: number | undefined): TextEdit[] {
  const lines = Array.from(maskLiterals(code).matchAll(/[^\n]+/g), ({ 0: text, index: from }) => {
    const original = text.slice(0, text.replace(ZERO_WIDTH_PATTERN, ' ').search(/\S|$/));
    return { text, from, original, normalized: normalizeIndentation(original, tabWidth) };
  });
  const codeIndentLengths = lines
    .filter(({ text, original }) => /^[^#]/.test(text.slice(original.length)))
    .map(({ normalized }) => normalized.length);
  const sharedLength = codeIndentLengths.length > 0 ? Math.min(...codeIndentLengths) : 0;

  return lines.flatMap(({ text, from, original, normalized }) => {
    const insert = normalized.slice(sharedLength);
    return insert === original ? [] : [{ from, to: from + original.length, insert }];
  });
}

function applyEdits(code: string, edits: TextEdit[]): string {
  return edits.reduceRight(
    (text, { from, to, insert }) => text.slice(0, from) + insert + text.slice(to),
    code,
  );
}

/**
 * Returns the edits that repair the indentation of `code`. There are none for a valid program, and
 * none inside a string. The line separator of `code` must be `\n`.
 */
export function listIndentationEdits(code: string): TextEdit[] {
  for (const tabWidth of [undefined, ...TAB_WIDTHS]) {
    const edits = listLineEdits(code, tabWidth);
    if (hasValidIndentation(applyEdits(code, edits))) return edits;
  }
  return listLineEdits(code, INDENT_WIDTH);
}

export function repairIndentation(code: string): string {
  return applyEdits(code, listIndentationEdits(code));
}

/** Returns the indentation of the first statement of `block`, which a selection often omits. */
function inferFirstIndentLength(block: string): number {
  const lines = listLogicalLines(block);
  const [firstLength = 0, ...otherLengths] = lines.map((line) => line.search(/\S/));
  const [secondLength = 0] = otherLengths;
  if (firstLength > 0) return firstLength;
  if (!lines[0]?.endsWith(':')) return secondLength;
  const indentUnitLength = block.includes('\n\t') ? 1 : INDENT_WIDTH;
  return (
    otherLengths.find((length) => length < secondLength) ??
    Math.max(0, secondLength - indentUnitLength)
  );
}

/** Shifts all the lines of `block`, so that its first statement starts with `indentation`. */
export function indentBlock(block: string, indentation: string): string {
  const firstLength = inferFirstIndentLength(block);
  const matches = maskLiterals(block).matchAll(/^[^\S\n]*(?=\S)/gm);
  const edits = Array.from(matches, ({ 0: original, index: from }) => {
    const outdentLength = Math.max(0, firstLength - original.length);
    const insert = indentation.slice(outdentLength) + original.slice(firstLength);
    return { from, to: from + original.length, insert };
  });
  return applyEdits(block, edits);
}
