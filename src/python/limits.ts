/** Wall-clock time of one run, including all of its cases. Interpreter startup is excluded. */
export const TIME_LIMIT_MS = 5_000;

/** Code points of stdout and stderr together. */
export const MAX_OUTPUT_LENGTH = 10_000;

/** Separates truncated output, which can end within a line, from the traceback that follows it. */
export const ELISION_LINE = '\n…\n';

/** Code points of a program. */
export const MAX_CODE_LENGTH = 5_000;

/** Steps of a traced run. */
export const MAX_STEP_COUNT = 1_000;

/** Returns the length of `text` as Python's `len` counts it. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`, never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two UTF-16 units, so the rest of a long text is not expanded.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}
