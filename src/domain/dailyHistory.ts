import type { Catalog } from '@/src/content/catalog';
import type { Question } from '@/src/content/types';
import { getMonthRange, toLocalMonth, type LocalMonth } from '@/src/time/calendar';
import { listDates, type DateRange, type LocalDate } from '@/src/time/localDate';

import { getDailyQuestion, type DailyEntry } from './daily';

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

export interface MonthBounds {
  firstMonth: LocalMonth;
  lastMonth: LocalMonth;
}

/** Runs from the first answer to `today`, or to the last answer when the clock has been set back. */
export function getMonthBounds({ startDate, endDate }: DateRange, today: LocalDate): MonthBounds {
  return {
    firstMonth: toLocalMonth(startDate),
    lastMonth: toLocalMonth(endDate > today ? endDate : today),
  };
}

export function clampMonth(month: LocalMonth, { firstMonth, lastMonth }: MonthBounds): LocalMonth {
  if (month < firstMonth) return firstMonth;
  return month > lastMonth ? lastMonth : month;
}

interface HistoryContext {
  catalog: Pick<Catalog, 'dailyPool' | 'findQuestion'>;
  firstAnsweredDate: LocalDate;
  today: LocalDate;
}

/**
 * Returns the month's answered and missed days, newest first. Only a date after firstAnsweredDate
 * and before `today` can be missed. An entry whose question is not in the bundle is left out.
 */
export function listHistoryDays(
  { month, entries }: MonthEntries,
  { catalog, firstAnsweredDate, today }: HistoryContext,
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
      if (date < firstAnsweredDate || date >= today) return [];
      const question = getDailyQuestion(catalog.dailyPool, date);
      return [{ date, question, chosenIndex: null, result: 'missed' }];
    });
}
