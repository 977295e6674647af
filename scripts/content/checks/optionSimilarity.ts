import getEditDistance from 'leven';

import type { SourceQuestion } from '@/scripts/content/source/types';

/** Sums of the same fractions in another order can differ by rounding error. */
const TIE_TOLERANCE = 1e-9;

/** Returns the share of the longer text that needs no edit, from 0 to 1. */
function measureSimilarity(first: string, second: string): number {
  return 1 - getEditDistance(first, second) / Math.max(first.length, second.length);
}

/** Returns the chance that the option most like the others is correct. Tied options share it. */
export function scoreMostSimilarOption({ options, correctIndex }: SourceQuestion): number {
  const totals = options.map((option) =>
    options.reduce((total, other) => total + measureSimilarity(option, other), 0),
  );
  const threshold = Math.max(...totals) - TIE_TOLERANCE;
  const bestIndexes = totals.flatMap((total, index) => (total > threshold ? [index] : []));
  return bestIndexes.includes(correctIndex) ? 1 / bestIndexes.length : 0;
}
