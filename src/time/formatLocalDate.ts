import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalMonth } from './calendar';
import { formatWeekdayDate } from './formatDate';
import type { LocalDate } from './localDate';

/** Returns, for example, "Friday, 8 January". */
export function formatLocalDate(date: LocalDate): string {
  return formatWeekdayDate(parseISO(date));
}

/** Returns, for example, "January 2027". */
export function formatLocalMonth(month: LocalMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** Returns, for example, "Jan". */
export function formatShortMonth(month: LocalMonth): string {
  return format(parseISO(month), 'MMM');
}

export function formatWeekday(date: LocalDate): string {
  return format(parseISO(date), 'EEEE');
}

export function formatWeekdayInitial(date: LocalDate): string {
  return format(parseISO(date), 'EEEEE');
}

export function formatDayOfMonth(date: LocalDate): string {
  return String(Number(date.slice('YYYY-MM-'.length)));
}
