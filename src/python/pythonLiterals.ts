const COMMENT_PATTERN = /#[^\n]*/;
const STRING_PATTERNS = [
  /"""(?:\\[^]|[^\\])*?"""/,
  /'''(?:\\[^]|[^\\])*?'''/,
  /"(?:\\[^]|[^\\"\n])*"/,
  /'(?:\\[^]|[^\\'\n])*'/,
];

/**
 * Matches a comment or a terminated string. A parser is of no use here: its error recovery makes
 * the tokens of invalid code unpredictable.
 */
export const LITERAL_PATTERN = new RegExp(
  [COMMENT_PATTERN, ...STRING_PATTERNS].map(({ source }) => source).join('|'),
  'g',
);

/** Overwrites each comment with `#` and each string, line breaks included, with `_`. Offsets stay. */
export function maskLiterals(code: string): string {
  return code.replace(LITERAL_PATTERN, (literal) =>
    (literal.startsWith('#') ? '#' : '_').repeat(literal.length),
  );
}

/** Removes each comment, and replaces each string with `""`. */
export function stripLiterals(code: string): string {
  return code.replace(LITERAL_PATTERN, (literal) => (literal.startsWith('#') ? '' : '""'));
}

/** Returns the logical lines of `code` after `stripLiterals`, without blank lines. */
export function listLogicalLines(code: string): string[] {
  let bracketDepth = 0;
  return stripLiterals(code)
    .replace(/\\\n/g, '')
    .replace(/[()[\]{}\n]/g, (character) => {
      if (character === '\n') return bracketDepth > 0 ? ' ' : '\n';
      bracketDepth += '([{'.includes(character) ? 1 : -1;
      return character;
    })
    .split('\n')
    .map((line) => line.trimEnd())
    .filter(Boolean);
}
