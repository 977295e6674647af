import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { QUESTION_COUNT, type TestSummary } from '@/src/domain/testAttempts';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/src/time/localDate';

/** Returns, for example, "15/20". */
export function formatFraction(t: TFunction, value: number): string {
  return t('tests.fraction', { value, total: QUESTION_COUNT });
}

/** Returns, for example, "Best 15/20 · 2 attempts". */
export function formatTestSummary(t: TFunction, { bestScore, attemptCount }: TestSummary): string {
  return t('tests.summary', { score: bestScore, total: QUESTION_COUNT, count: attemptCount });
}

/** Returns, for example, "Today, 09:12", "5 January, 18:03" or "5 Jan 2025, 18:03". */
export function formatAttemptDate(t: TFunction, date: Date, today: LocalDate): string {
  const time = format(date, 'HH:mm');
  const dayCount = countDaysBetween(toLocalDate(date), today);
  if (dayCount === 0) return t('tests.history.today', { time });
  if (dayCount === 1) return t('tests.history.yesterday', { time });
  return format(date, isSameYear(date, parseISO(today)) ? 'd MMMM, HH:mm' : 'd MMM yyyy, HH:mm');
}
