import type { TFunction } from 'i18next';

import { QUESTION_COUNT, type TestSummary } from '@/src/domain/testAttempts';

/** Returns, for example, "15/20". */
export function formatFraction(t: TFunction, value: number): string {
  return t('tests.fraction', { value, total: QUESTION_COUNT });
}

/** Returns, for example, "Best 15/20 · 2 attempts". */
export function formatTestSummary(t: TFunction, { bestScore, attemptCount }: TestSummary): string {
  return t('tests.summary', { score: bestScore, total: QUESTION_COUNT, count: attemptCount });
}
