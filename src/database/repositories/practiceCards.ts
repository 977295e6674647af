import { inArray, sql } from 'drizzle-orm';

import type { AnswerEvent } from '@/src/domain/answerEvents';
import { createLessonCard, getLessonCardId, scheduleCards } from '@/src/domain/practiceCards';
import type { CardSchedule } from '@/src/domain/reviewQueue';
import { toLocalDate } from '@/src/time/localDate';
import { toWallClock } from '@/src/time/wallClock';

import type { Reader, Transaction } from '../database';
import { practiceCards } from '../schema/practiceCards';

/** Returns the cards in order of dueDate. There is at most one for each item and each lesson. */
export async function listPracticeCards(reader: Reader): Promise<CardSchedule[]> {
  const { id, reviewedDate, dueDate } = practiceCards;
  return reader.select({ id, reviewedDate, dueDate }).from(practiceCards).orderBy(dueDate, id);
}

/** A lesson that is completed a second time keeps its schedule. */
export async function scheduleLessonReview(
  transaction: Transaction,
  lessonId: string,
  now: Date,
): Promise<void> {
  const card = createLessonCard(lessonId, toLocalDate(toWallClock(now)));
  await transaction.insert(practiceCards).values(card).onConflictDoNothing();
}

export async function updatePracticeCards(
  transaction: Transaction,
  events: AnswerEvent[],
): Promise<void> {
  const cardIds = events.flatMap(({ itemId, lessonId }) => [itemId, getLessonCardId(lessonId)]);
  const storedCards = await transaction
    .select()
    .from(practiceCards)
    .where(inArray(practiceCards.id, cardIds));
  const cardsById = new Map(storedCards.map((card) => [card.id, card]));
  for (const event of events) {
    for (const card of scheduleCards(cardsById, event)) cardsById.set(card.id, card);
  }
  if (cardsById.size === 0) return;

  await transaction
    .insert(practiceCards)
    .values([...cardsById.values()])
    .onConflictDoUpdate({
      target: practiceCards.id,
      set: {
        stability: sql`excluded.stability`,
        difficulty: sql`excluded.difficulty`,
        reviewedDate: sql`excluded.reviewed_date`,
        dueDate: sql`excluded.due_date`,
      },
    });
}
