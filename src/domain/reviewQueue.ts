import { addLocalDays, countDaysBetween, type LocalDate } from '@/src/time/localDate';

import { parseLessonCardId, type PracticeCard } from './practiceCards';
import type { PracticeItem } from './practiceItems';

const MAX_REVIEWS_PER_DAY = 10;

export type CardSchedule = Pick<PracticeCard, 'id' | 'reviewedDate' | 'dueDate'>;

/** What remains of today's review. */
export interface ReviewQueue {
  mistakes: PracticeItem[];
  /** The review asks one item of each. */
  lessonIds: string[];
  dueCount: number;
  /** Days until the review after today's, if there is one. */
  daysUntilNextReview: number | undefined;
}

interface ReviewContext {
  /** The result of listPracticeItems. */
  items: PracticeItem[];
  completedLessonIds: ReadonlySet<string>;
  studiedLessonIds: ReadonlySet<string>;
  /** The number of items answered in today's review so far. */
  reviewedCount: number;
  today: LocalDate;
}

/**
 * Takes the longest overdue of `cards`, which must be in order of dueDate. Mistakes and lessons
 * each get half of the day's limit, and what the other leaves unused.
 */
export function getReviewQueue(
  cards: CardSchedule[],
  { items, completedLessonIds, studiedLessonIds, reviewedCount, today }: ReviewContext,
): ReviewQueue {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const tomorrow = addLocalDays(today, 1);

  function isActive({ id }: CardSchedule): boolean {
    const lessonId = parseLessonCardId(id);
    if (lessonId !== undefined) return completedLessonIds.has(lessonId);
    const item = itemsById.get(id);
    if (!item) return false;
    // Daily asks about the whole course, including lessons far ahead of the learner.
    const isDaily = 'pool' in item && item.pool === 'daily';
    return !isDaily || studiedLessonIds.has(item.lessonId);
  }

  function isDue({ reviewedDate, dueDate }: CardSchedule): boolean {
    // A reviewedDate after tomorrow comes from a wrong clock, so its dueDate can be years away.
    return dueDate <= today || reviewedDate > tomorrow;
  }

  const activeCards = cards.filter(isActive);
  const dueCards = activeCards.filter(isDue);
  const dueMistakes = dueCards.flatMap(({ id }) => itemsById.get(id) ?? []);
  // The answer to a mistake also reviews its lesson.
  const coveredLessonIds = new Set(dueMistakes.map(({ lessonId }) => lessonId));
  const dueLessonIds = dueCards
    .flatMap(({ id }) => parseLessonCardId(id) ?? [])
    .filter((lessonId) => !coveredLessonIds.has(lessonId));

  const backlogSize = dueMistakes.length + dueLessonIds.length;
  const dueCount = Math.min(backlogSize, Math.max(0, MAX_REVIEWS_PER_DAY - reviewedCount));
  const mistakeLimit = Math.max(Math.ceil(dueCount / 2), dueCount - dueLessonIds.length);
  const mistakes = dueMistakes.slice(0, mistakeLimit);
  const nextReviewDate =
    backlogSize > dueCount ? tomorrow : activeCards.find((card) => !isDue(card))?.dueDate;
  return {
    mistakes,
    lessonIds: dueLessonIds.slice(0, dueCount - mistakes.length),
    dueCount,
    daysUntilNextReview: nextReviewDate ? countDaysBetween(today, nextReviewDate) : undefined,
  };
}
