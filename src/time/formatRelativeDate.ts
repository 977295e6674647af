import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { t } from '@/src/i18n/i18n';

import { countDaysBetween, toLocalDate, type LocalDate } from './localDate';

/** Returns, for example, "Today", "5 January" or "5 Jan 2025". */
export function formatRelativeDate(date: Date, today: LocalDate): string {
  const dayCount = countDaysBetween(toLocalDate(date), today);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  return format(date, isSameYear(date, parseISO(today)) ? 'd MMMM' : 'd MMM yyyy');
}

/** Returns, for example, "Today, 09:12". */
export function formatRelativeDateTime(date: Date, today: LocalDate): string {
  return `${formatRelativeDate(date, today)}, ${format(date, 'HH:mm')}`;
}
