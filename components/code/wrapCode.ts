import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';

const CONTINUATION_PREFIX = '↳ ';

/** The arrow comes from a fallback font, in which it can be two columns wide. */
const PREFIX_COLUMN_COUNT = 3;

/** A visible character of wrapped code, with the whitespace and continuation mark before it. */
const WRAPPED_CHARACTER_PATTERN = /(?:\n↳|\s)*\S/gu;

/** Returns the index of the last space that fits, else of the last end of a bracket or separator. */
function findBreakIndex(characters: string[], columnCount: number): number {
  const spaceIndex = characters.lastIndexOf(' ', columnCount);
  if (spaceIndex > characters.findIndex((character) => character !== ' ')) return spaceIndex;
  const separatorIndex = characters
    .slice(0, columnCount)
    .findLastIndex((character) => '([{,:'.includes(character));
  return separatorIndex === -1 ? columnCount : separatorIndex + 1;
}

function wrapLine(line: string, columnCount: number): string {
  const rows: string[] = [];
  let characters = Array.from(line.trimEnd());
  let rowLength = Math.max(1, columnCount);
  while (characters.length > rowLength) {
    const breakIndex = findBreakIndex(characters, rowLength);
    rows.push(characters.slice(0, breakIndex).join('').trimEnd());
    characters = Array.from(characters.slice(breakIndex).join('').trimStart());
    rowLength = Math.max(1, columnCount - PREFIX_COLUMN_COUNT);
  }
  return [...rows, characters.join('')].join(`\n${CONTINUATION_PREFIX}`);
}

/** Wraps `code` at `columnCount` and marks each continuation, so that it does not read as a new line. */
export function wrapCode(code: string, columnCount: number): string {
  return code
    .split('\n')
    .map((line) => wrapLine(line, columnCount))
    .join('\n');
}

/** Like wrapCode, with the colours of the unwrapped code. A break in a string would change them. */
export function wrapHighlightedCode(code: string, columnCount: number): CodeSpan[] {
  const characters: string[] = wrapCode(code, columnCount).match(WRAPPED_CHARACTER_PATTERN) ?? [];
  return highlightPython(code)
    .flat()
    .map(({ text, token }) => {
      const characterCount = text.match(/\S/gu)?.length ?? 0;
      return { text: characters.splice(0, characterCount).join(''), token };
    });
}
