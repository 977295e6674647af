import type { RunResult } from './types';

export function hasPassedAllCases(result: RunResult | undefined): boolean {
  return result?.caseResults?.every(({ passed }) => passed) ?? false;
}
