import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addLocalDays, listDates, toLocalDate, type DateRange, type LocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;

/** YYYY-MM. String order is date order. */
export type LocalMonth = string;

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addLocalMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return toLocalMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

export function listMonths({ startDate, endDate }: DateRange): LocalMonth[] {
  const firstDays = eachMonthOfInterval({
    start: parseISO(startDate),
    end: endOfMonth(parseISO(endDate)),
  });
  return firstDays.map((firstDay) => toLocalMonth(toLocalDate(firstDay)));
}

export function getMonthRange(month: LocalMonth): DateRange {
  return { startDate: `${month}-01`, endDate: toLocalDate(endOfMonth(parseISO(month))) };
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const startDate = toLocalDate(startOfISOWeek(parseISO(date)));
  return { startDate, endDate: addLocalDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the whole weeks that cover `month`, including their dates in the adjacent months. */
export function listMonthWeeks(month: LocalMonth): LocalDate[][] {
  const interval = { start: parseISO(month), end: endOfMonth(parseISO(month)) };
  const mondays = eachWeekOfInterval(interval, { weekStartsOn: 1 });
  return mondays.map((monday) => listDates(getWeekRange(toLocalDate(monday))));
}
