import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const start = parseISO(startDate);
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    toLocalDate(addDays(start, index)),
  );
}

export function includesDate(ranges: DateRange[], date: LocalDate): boolean {
  return ranges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}
