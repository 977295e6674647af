import { addLocalDays, type DateRange, type LocalDate } from '@/src/time/localDate';

const EARLY_MILESTONES = [3, 7, 14, 30, 50];
const MILESTONE_INTERVALS = [100, 365];

/** A run of consecutive answered dates. */
export interface Streak extends DateRange {
  dayCount: number;
}

/** Returns the length of the streak that includes `today` or the day before, or 0 without one. */
export function getCurrentStreak(streaks: Streak[], today: LocalDate): number {
  const yesterday = addLocalDays(today, -1);
  const streak = streaks.find(
    ({ startDate, endDate }) => startDate <= today && endDate >= yesterday,
  );
  return streak?.dayCount ?? 0;
}

export function getBestStreak(streaks: Streak[]): number {
  return Math.max(0, ...streaks.map((streak) => streak.dayCount));
}

export function isStreakMilestone(dayCount: number): boolean {
  return (
    EARLY_MILESTONES.includes(dayCount) ||
    MILESTONE_INTERVALS.some((interval) => dayCount > 0 && dayCount % interval === 0)
  );
}
