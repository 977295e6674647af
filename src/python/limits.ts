/**
 * Wall-clock time of one segment: a run from its start or a live answer to its end or its next input
 * request. All cases of a graded run share it. Interpreter startup and replay are excluded.
 */
export const TIME_LIMIT_MS = 5_000;

/** The `timeLimitMs` to offer after a timeout with `wasMostlyAsleep`. */
export const EXTENDED_TIME_LIMIT_MS = 60_000;

/** Code points that one segment can add to the screen, over stdout and stderr together. */
export const MAX_OUTPUT_LENGTH = 10_000;

/** Code points of the stdin field. */
export const MAX_STDIN_LENGTH = 5_000;

/** Code points of one live answer. */
export const MAX_ANSWER_LENGTH = 1_000;

/** Code points of a program. */
export const MAX_CODE_LENGTH = 5_000;

/** Steps of a traced run. */
export const MAX_STEP_COUNT = 1_000;

/** Jumps and calls in one case of a bundled wrong answer. */
export const MAX_ITERATION_COUNT = 50_000;

/** Returns the length of `text` as Python's `len` counts it. */
export function countCodePoints(text: string): number {
  const surrogatePairCount = text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0;
  return text.length - surrogatePairCount;
}

/** Returns the first `maxLength` code points of `text`, never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two UTF-16 units, so the rest of a long text is not expanded.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}
