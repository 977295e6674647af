import { fsrs, Rating } from 'ts-fsrs';

import { addLocalDays, countDaysBetween, type LocalDate } from '@/src/time/localDate';

import type { AnswerEvent, AnswerSource } from './answerEvents';

const LESSON_CARD_PREFIX = 'lesson/';

/** A miss of another source schedules nothing: placement asks about unread lessons. */
const DAYS_UNTIL_MISS_IS_DUE: Partial<Record<AnswerSource, number>> = {
  check: 0,
  task: 0,
  test: 0,
  daily: 0,
  practice: 1,
  review: 1,
};

const scheduler = fsrs();

/** The review schedule of a missed question or task, or of a completed lesson. */
export interface PracticeCard {
  /** The id of the question or task, or the result of getLessonCardId. */
  id: string;
  /** `stability` and `difficulty` are the FSRS memory state. */
  stability: number;
  difficulty: number;
  reviewedDate: LocalDate;
  dueDate: LocalDate;
}

type MemoryState = Pick<PracticeCard, 'stability' | 'difficulty'>;
type CardAnswer = Pick<AnswerEvent, 'itemId' | 'lessonId' | 'source' | 'isCorrect' | 'localDate'>;

export function getLessonCardId(lessonId: string): string {
  return LESSON_CARD_PREFIX + lessonId;
}

/** Returns undefined for the card of a question or task. */
export function parseLessonCardId(cardId: string): string | undefined {
  return cardId.startsWith(LESSON_CARD_PREFIX)
    ? cardId.slice(LESSON_CARD_PREFIX.length)
    : undefined;
}

export function createLessonCard(lessonId: string, today: LocalDate): PracticeCard {
  return {
    id: getLessonCardId(lessonId),
    ...scheduler.next_state(null, 0, Rating.Good),
    reviewedDate: today,
    dueDate: addLocalDays(today, 1),
  };
}

/** Only the first answer of a date changes the memory state. */
function getMemoryState(
  card: PracticeCard | undefined,
  { isCorrect, localDate }: CardAnswer,
): MemoryState {
  if (card?.reviewedDate === localDate) return card;
  // ts-fsrs throws on a negative elapsedDayCount, which a clock that was set back would give.
  const elapsedDayCount = Math.max(0, countDaysBetween(card?.reviewedDate ?? localDate, localDate));
  return scheduler.next_state(
    card ?? null,
    elapsedDayCount,
    isCorrect ? Rating.Good : Rating.Again,
  );
}

/** intervalDayCount defaults to the FSRS interval, which is at least 1. */
function createCard(
  id: string,
  { stability, difficulty }: MemoryState,
  reviewedDate: LocalDate,
  intervalDayCount: number = scheduler.next_interval(stability, 0),
): PracticeCard {
  const dueDate = addLocalDays(reviewedDate, intervalDayCount);
  return { id, stability, difficulty, reviewedDate, dueDate };
}

/** A repeat on the same date shows no retention, so it postpones a card only until tomorrow. */
function getRepeatInterval(card: PracticeCard | undefined, today: LocalDate): number | undefined {
  if (card?.reviewedDate !== today) return undefined;
  return Math.max(1, countDaysBetween(today, card.dueDate));
}

/** Returns the cards that `answer` creates or reschedules: that of its item, and of its lesson. */
export function scheduleCards(
  cardsById: ReadonlyMap<string, PracticeCard>,
  answer: CardAnswer,
): PracticeCard[] {
  const { itemId, lessonId, source, isCorrect, localDate } = answer;
  const missInterval = isCorrect ? undefined : DAYS_UNTIL_MISS_IS_DUE[source];
  if (!isCorrect && missInterval === undefined) return [];

  const changedCards: PracticeCard[] = [];
  const itemCard = cardsById.get(itemId);
  if (itemCard || !isCorrect) {
    const interval = missInterval ?? getRepeatInterval(itemCard, localDate);
    changedCards.push(createCard(itemId, getMemoryState(itemCard, answer), localDate, interval));
  }
  const lessonCard = cardsById.get(getLessonCardId(lessonId));
  if (lessonCard && lessonCard.reviewedDate !== localDate) {
    changedCards.push(createCard(lessonCard.id, getMemoryState(lessonCard, answer), localDate));
  }
  return changedCards;
}
