/** Bounds the cost of a pasted page of text. */
const MAX_QUERY_LENGTH = 300;

const EXCEPTION_PATTERN = /\b\w+Error: /g;

/**
 * Undoes the substitutions of phone keyboards (full-width forms, curly quotes and dashes), and
 * reduces a pasted traceback to its last exception.
 */
export function normalizeQuery(text: string): string {
  const startIndex = Array.from(text.matchAll(EXCEPTION_PATTERN)).at(-1)?.index ?? 0;
  return text
    .slice(startIndex)
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—−]/g, '-');
}
