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
