import { QUESTION_COUNT, type TestSummary } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';

/** Returns, for example, "15/20". */
export function formatFraction(value: number): string {
  return t('tests.fraction', { value, total: QUESTION_COUNT });
}

/** Returns, for example, "Best 15/20 · 2 attempts". */
export function formatTestSummary({ bestScore, attemptCount }: TestSummary): string {
  return t('tests.summary', { score: bestScore, total: QUESTION_COUNT, count: attemptCount });
}
