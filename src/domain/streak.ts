import { countDaysBetween, type LocalDate } from '@/src/time/localDate';

const EARLY_MILESTONES = [3, 7, 14, 30, 50];
const MILESTONE_INTERVALS = [100, 365];

/** `dayCount` consecutive answered dates that end on `lastAnsweredDate`. */
export interface Streak {
  lastAnsweredDate: LocalDate;
  dayCount: number;
}

function isStreakActive({ lastAnsweredDate, dayCount }: Streak, today: LocalDate): boolean {
  const endOffset = countDaysBetween(today, lastAnsweredDate);
  const startOffset = endOffset - dayCount + 1;
  // After a move to a time zone further west, a streak can start on tomorrow's date.
  return endOffset >= -1 && startOffset <= 1;
}

/** Returns the day count to show on `today`: 0 when the last answer is older than yesterday. */
export function getCurrentStreak(streaks: Streak[], today: LocalDate): number {
  const activeStreaks = streaks.filter((streak) => isStreakActive(streak, today));
  return Math.max(0, ...activeStreaks.map((streak) => streak.dayCount));
}

export function isStreakMilestone(dayCount: number): boolean {
  return (
    EARLY_MILESTONES.includes(dayCount) ||
    MILESTONE_INTERVALS.some((interval) => dayCount > 0 && dayCount % interval === 0)
  );
}
