import type { Catalog } from '@/src/content/catalog';
import type { Question } from '@/src/content/types';
import {
  addLocalMonths,
  getMonthRange,
  listMonths,
  toLocalMonth,
  type LocalMonth,
} from '@/src/time/calendar';
import {
  countDaysBetween,
  includesDate,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/src/time/localDate';

import { getDailyQuestion, type DailyEntry } from './daily';

/** A longer gap between answers is omitted. Its usual cause is a clock set to the wrong year. */
const MAX_GAP_DAY_COUNT = 180;

export type DayResult = 'correct' | 'incorrect' | 'missed';

export interface HistoryDay {
  date: LocalDate;
  question: Question;
  chosenIndex: number | null;
  result: DayResult;
}

export interface MonthEntries {
  month: LocalMonth;
  entries: DailyEntry[];
}

function isLongGap(startDate: LocalDate, endDate: LocalDate): boolean {
  // Comparing the months first avoids parsing two dates for every streak.
  if (toLocalMonth(startDate) === toLocalMonth(endDate)) return false;
  return countDaysBetween(startDate, endDate) > MAX_GAP_DAY_COUNT;
}

/** Joins `streaks` and `today` into the periods that the history shows, oldest first. */
export function listHistoryPeriods(streaks: DateRange[], today: LocalDate): DateRange[] {
  const ranges = [...streaks, { startDate: today, endDate: today }];
  ranges.sort((left, right) => (left.startDate < right.startDate ? -1 : 1));
  const periods: DateRange[] = [];
  for (const { startDate, endDate } of ranges) {
    const period = periods.at(-1);
    if (!period || isLongGap(period.endDate, startDate)) periods.push({ startDate, endDate });
    else if (endDate > period.endDate) period.endDate = endDate;
  }
  return periods;
}

export function listHistoryMonths(periods: DateRange[]): LocalMonth[] {
  return periods.flatMap(listMonths);
}

/** Returns the first of `months` that is at least monthCount from `month`, clamped to their range. */
export function stepMonth(months: LocalMonth[], month: LocalMonth, monthCount: number): LocalMonth {
  const targetMonth = addLocalMonths(month, monthCount);
  const nearestMonth =
    monthCount > 0
      ? (months.find((candidate) => candidate >= targetMonth) ?? months.at(-1))
      : (months.findLast((candidate) => candidate <= targetMonth) ?? months[0]);
  return nearestMonth ?? month;
}

interface HistoryContext {
  catalog: Pick<Catalog, 'dailyPool' | 'findQuestion'>;
  periods: DateRange[];
  today: LocalDate;
}

/**
 * Returns the month's answered and missed days, newest first. Only a date within `periods`
 * and before `today` can be missed. An entry whose question is not in the bundle is omitted.
 */
export function listHistoryDays(
  { month, entries }: MonthEntries,
  { catalog, periods, today }: HistoryContext,
): HistoryDay[] {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  return listDates(getMonthRange(month))
    .reverse()
    .flatMap((date): HistoryDay[] => {
      const entry = entriesByDate.get(date);
      if (entry) {
        const question = catalog.findQuestion(entry.questionId);
        const result = entry.correct ? 'correct' : 'incorrect';
        return question ? [{ date, question, chosenIndex: entry.chosenIndex, result }] : [];
      }
      if (date >= today || !includesDate(periods, date)) return [];
      const question = getDailyQuestion(catalog.dailyPool, date);
      return [{ date, question, chosenIndex: null, result: 'missed' }];
    });
}
