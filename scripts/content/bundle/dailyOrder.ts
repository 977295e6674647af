import { hashText } from '@/scripts/content/bundle/hashText';
import type { SourceDailyQuestion, SourceModule } from '@/scripts/content/source/types';
import type { Difficulty } from '@/src/content/types';

/** From Monday, the weekday of the rotation's first day. */
export const WEEK_DIFFICULTIES: Difficulty[] = [
  'beginner',
  'beginner',
  'intermediate',
  'intermediate',
  'advanced',
  'advanced',
  'expert',
];

/** Questions share a topic when their files have one name or their lessons are in one module. */
function isSameTopic(
  first: SourceDailyQuestion,
  second: SourceDailyQuestion,
  modules: SourceModule[],
): boolean {
  const findModule = ({ lessonId }: SourceDailyQuestion): SourceModule | undefined =>
    modules.find(({ lessons }) => lessons.some(({ id }) => id === lessonId));
  return first.topic === second.topic || findModule(first) === findModule(second);
}

/** The rotation wraps, so the last day precedes day 0. */
export function repeatsPreviousTopic(
  days: SourceDailyQuestion[],
  dayIndex: number,
  modules: SourceModule[],
): boolean {
  const current = days[dayIndex % days.length];
  const previous = days.at(dayIndex - 1);
  if (!current || !previous || current === previous) return false;
  return isSameTopic(previous, current, modules);
}

/**
 * Sorts by the hash of each id, which unlike shuffleItems is independent of the source order.
 * A weekday whose difficulty has run out is skipped.
 */
function distributeIntoWeeks(questions: SourceDailyQuestion[]): SourceDailyQuestion[] {
  const getRank = ({ id }: SourceDailyQuestion): number => parseInt(hashText(id), 16);
  const remaining = questions.toSorted((first, second) => getRank(first) - getRank(second));
  const days: SourceDailyQuestion[] = [];
  while (remaining.length > 0) {
    for (const difficulty of WEEK_DIFFICULTIES) {
      const index = remaining.findIndex((question) => question.difficulty === difficulty);
      if (index >= 0) days.push(...remaining.splice(index, 1));
    }
  }
  return days;
}

/** Swaps `dayIndex` with the first day of its difficulty that leaves both unlike their neighbours. */
function separateTopics(
  days: SourceDailyQuestion[],
  dayIndex: number,
  modules: SourceModule[],
): SourceDailyQuestion[] {
  const question = days[dayIndex];
  for (const [otherIndex, other] of days.entries()) {
    if (other.difficulty !== question?.difficulty) continue;
    const swapped = days.with(dayIndex, other).with(otherIndex, question);
    const affectedIndexes = [dayIndex, dayIndex + 1, otherIndex, otherIndex + 1];
    const hasRepeat = affectedIndexes.some((index) =>
      repeatsPreviousTopic(swapped, index, modules),
    );
    if (!hasRepeat) return swapped;
  }
  return days;
}

/** Returns `questions` in rotation order, which does not depend on their order in the source. */
export function orderDailyQuestions(
  questions: SourceDailyQuestion[],
  modules: SourceModule[],
): SourceDailyQuestion[] {
  let days = distributeIntoWeeks(questions);
  for (let dayIndex = 0; dayIndex < days.length; dayIndex += 1) {
    if (repeatsPreviousTopic(days, dayIndex, modules)) {
      days = separateTopics(days, dayIndex, modules);
    }
  }
  return days;
}
