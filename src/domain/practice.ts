import { fsrs, Rating } from 'ts-fsrs';

import type { Catalog } from '@/src/content/catalog';
import type { Question } from '@/src/content/types';
import { addLocalDays, countDaysBetween, type LocalDate } from '@/src/time/localDate';

const MAX_ROUND_SIZE = 10;

const scheduler = fsrs();

export interface PracticeCard {
  questionId: string;
  /** `stability` and `difficulty` are the FSRS memory state. */
  stability: number;
  difficulty: number;
  reviewedDate: LocalDate;
  dueDate: LocalDate;
}

export interface PracticeAnswer {
  questionId: string;
  isCorrect: boolean;
}

/** Returns the card after `answer`. `previousCard` is undefined for a question's first mistake. */
export function scheduleCard(
  previousCard: PracticeCard | undefined,
  { questionId, isCorrect }: PracticeAnswer,
  today: LocalDate,
): PracticeCard {
  // ts-fsrs throws on a negative elapsedDayCount, which a clock that was set back would give.
  const elapsedDayCount = Math.max(0, countDaysBetween(previousCard?.reviewedDate ?? today, today));
  const { stability, difficulty } = scheduler.next_state(
    previousCard ?? null,
    elapsedDayCount,
    isCorrect ? Rating.Good : Rating.Again,
  );
  const dueDate = addLocalDays(today, scheduler.next_interval(stability, elapsedDayCount));
  return { questionId, stability, difficulty, reviewedDate: today, dueDate };
}

export interface PracticeQueue {
  /** Longest overdue first. */
  dueQuestions: Question[];
  /** Days until the next card that is not due yet, if there is one. */
  daysUntilNextDue: number | undefined;
}

interface PracticeContext {
  catalog: Pick<Catalog, 'findQuestion'>;
  completedLessonIds: ReadonlySet<string>;
  today: LocalDate;
}

/**
 * `cards` must be in order of dueDate. Omits a question that is missing from the bundle, and
 * a daily question whose lesson is incomplete.
 */
export function getPracticeQueue(
  cards: PracticeCard[],
  { catalog, completedLessonIds, today }: PracticeContext,
): PracticeQueue {
  const dueQuestions: Question[] = [];
  const tomorrow = addLocalDays(today, 1);
  let daysUntilNextDue: number | undefined;
  for (const { questionId, reviewedDate, dueDate } of cards) {
    const question = catalog.findQuestion(questionId);
    if (!question) continue;
    if (question.pool === 'daily' && !completedLessonIds.has(question.lessonId)) continue;
    // A reviewedDate after tomorrow comes from a wrong clock, so its dueDate can be years away.
    if (dueDate <= today || reviewedDate > tomorrow) dueQuestions.push(question);
    else daysUntilNextDue ??= countDaysBetween(today, dueDate);
  }
  return { dueQuestions, daysUntilNextDue };
}

export function selectRoundQuestions(queue: PracticeQueue): Question[] {
  return queue.dueQuestions.slice(0, MAX_ROUND_SIZE);
}
