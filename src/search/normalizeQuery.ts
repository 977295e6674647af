import { ZERO_WIDTH_PATTERN } from '@/src/content/zeroWidth';

/** Bounds the cost of a pasted page of text. */
const MAX_QUERY_LENGTH = 300;

const EXCEPTION_PATTERN = /\b\w+Error: /g;

/**
 * Undoes the substitutions of phone keyboards (full-width forms, curly quotes and dashes), drops
 * invisible characters, and reduces a pasted traceback to its last exception.
 */
export function normalizeQuery(text: string): string {
  const startIndex = Array.from(text.matchAll(EXCEPTION_PATTERN)).at(-1)?.index ?? 0;
  return text
    .slice(startIndex)
    .replace(ZERO_WIDTH_PATTERN, '')
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—−]/g, '-');
}
