import { maskLiterals } from './pythonLiterals';

export const INDENT_WIDTH = 4;

export const UNICODE_SPACE_PATTERN = /[\u00A0\u1680\u2000-\u200A\u202F\u205F\u3000]/g;
export const ZERO_WIDTH_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** The tab widths that the source of pasted code may have used, most likely first. */
const TAB_WIDTHS = [INDENT_WIDTH, 8, 2];
const MARKDOWN_FENCE_PATTERN = /^\s*```\w*\s*$/;

export interface TextEdit {
  from: number;
  to: number;
  insert: string;
}

function measureIndentation(indentation: string, tabWidth: number): number {
  return Array.from(indentation).reduce(
    (column, character) => column + (character === '\t' ? tabWidth - (column % tabWidth) : 1),
    0,
  );
}

/** Returns the masked logical lines of `code`, without comments and blank lines. */
function listLogicalLines(code: string): string[] {
  let bracketDepth = 0;
  return maskLiterals(code)
    .replace(/#+|\\\n/g, '')
    .replace(/[()[\]{}\n]/g, (character) => {
      if (character === '\n') return bracketDepth > 0 ? ' ' : '\n';
      bracketDepth += '([{'.includes(character) ? 1 : -1;
      return character;
    })
    .split('\n')
    .map((line) => line.trimEnd())
    .filter(Boolean);
}

/** Applies the rule of Python's tokenizer: blocks must nest alike at tab widths of 8 and of 1. */
function hasValidIndentation(code: string): boolean {
  const outerLevels: { wide: number; narrow: number }[] = [];
  let level = { wide: 0, narrow: 0 };
  let isBlockExpected = false;
  for (const line of listLogicalLines(code)) {
    const indentation = line.slice(0, line.search(/\S/));
    const wide = measureIndentation(indentation, 8);
    const narrow = indentation.length;
    if (isBlockExpected) {
      if (wide <= level.wide || narrow <= level.narrow) return false;
      outerLevels.push(level);
      level = { wide, narrow };
    }
    while (wide < level.wide) level = outerLevels.pop() ?? { wide: 0, narrow: 0 };
    if (wide !== level.wide || narrow !== level.narrow) return false;
    isBlockExpected = line.endsWith(':');
  }
  return true;
}

/** Without `tabWidth`, tabs stay and only what Python always rejects is edited. */
function listLineEdits(code: string, tabWidth?: number): TextEdit[] {
  return Array.from(maskLiterals(code).matchAll(/[^\n]+/g)).flatMap(({ 0: line, index: from }) => {
    if (MARKDOWN_FENCE_PATTERN.test(line)) {
      return [{ from, to: Math.min(from + line.length + 1, code.length), insert: '' }];
    }
    const original = line.slice(0, line.replace(ZERO_WIDTH_PATTERN, ' ').search(/\S|$/));
    const ascii = original.replace(ZERO_WIDTH_PATTERN, '').replace(UNICODE_SPACE_PATTERN, ' ');
    const insert = tabWidth ? ' '.repeat(measureIndentation(ascii, tabWidth)) : ascii;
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
 * Returns the edits that repair the indentation of `code` and remove Markdown fences. There are
 * none for a valid program, and none inside a string. The line separator of `code` must be `\n`.
 */
export function listPasteEdits(code: string): TextEdit[] {
  for (const tabWidth of [undefined, ...TAB_WIDTHS]) {
    const edits = listLineEdits(code, tabWidth);
    if (hasValidIndentation(applyEdits(code, edits))) return edits;
  }
  return listLineEdits(code, INDENT_WIDTH);
}

export function cleanPastedCode(code: string): string {
  return applyEdits(code, listPasteEdits(code));
}
