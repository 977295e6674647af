import { DAYS_PER_WEEK, getWeekRange } from '@/src/time/calendar';
import {
  addLocalDays,
  listDates,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/src/time/localDate';

import type { LessonProgress } from './progress';

export const STUDY_WEEK_COUNT = 16;

/** The activity counts at which a day reaches intensity 1, 2 and 3. */
const INTENSITY_THRESHOLDS = [1, 5, 15];

export interface DateAnswerCount {
  date: LocalDate;
  answerCount: number;
}

export interface StudyDay {
  date: LocalDate;
  /** From 0, for a day without study, to 3. */
  intensity: number;
}

/** Starts on a Monday and ends on `today`. */
export function getStudyRange(today: LocalDate): DateRange {
  const monday = getWeekRange(today).startDate;
  return {
    startDate: addLocalDays(monday, -(STUDY_WEEK_COUNT - 1) * DAYS_PER_WEEK),
    endDate: today,
  };
}

/** Each answer and each completed lesson is one activity. */
export function listStudyDays(
  range: DateRange,
  answerCounts: DateAnswerCount[],
  lessonRecords: Pick<LessonProgress, 'completedAt'>[],
): StudyDay[] {
  const activityCounts = new Map(answerCounts.map(({ date, answerCount }) => [date, answerCount]));
  for (const { completedAt } of lessonRecords) {
    if (!completedAt) continue;
    const date = toLocalDate(completedAt);
    activityCounts.set(date, (activityCounts.get(date) ?? 0) + 1);
  }
  return listDates(range).map((date) => {
    const activityCount = activityCounts.get(date) ?? 0;
    const intensity = INTENSITY_THRESHOLDS.filter((threshold) => activityCount >= threshold).length;
    return { date, intensity };
  });
}
