import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { countDaysBetween, toLocalDate, type LocalDate } from './localDate';

/** Returns, for example, "Today", "5 January" or "5 Jan 2025". */
export function formatRelativeDate(t: TFunction, date: Date, today: LocalDate): string {
  const dayCount = countDaysBetween(toLocalDate(date), today);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  return format(date, isSameYear(date, parseISO(today)) ? 'd MMMM' : 'd MMM yyyy');
}

/** Returns, for example, "Today, 09:12". */
export function formatRelativeDateTime(t: TFunction, date: Date, today: LocalDate): string {
  return `${formatRelativeDate(t, date, today)}, ${format(date, 'HH:mm')}`;
}
