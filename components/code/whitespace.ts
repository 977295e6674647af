export const WHITESPACE_SYMBOLS = [
  { name: 'space', character: ' ', symbol: '·' },
  { name: 'tab', character: '\t', symbol: '»' },
  { name: 'newline', character: '\n', symbol: '↵' },
] as const;

/** Replaces each white space character with its symbol. A newline still ends its line. */
export function revealWhitespace(text: string): string {
  return text.replace(/\s/g, (match) => {
    const symbol = WHITESPACE_SYMBOLS.find(({ character }) => character === match)?.symbol ?? match;
    return match === '\n' ? `${symbol}\n` : symbol;
  });
}

/** Applies revealWhitespace to the start and the end of `line`. */
export function revealOuterWhitespace(line: string): string {
  return line.replace(/^\s+|\s+$/g, revealWhitespace);
}
