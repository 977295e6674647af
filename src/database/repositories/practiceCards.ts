import { eq } from 'drizzle-orm';

import { createQuestionEvent, type QuestionAnswer } from '@/src/domain/answerEvents';
import { scheduleCard, type PracticeCard } from '@/src/domain/practice';
import { toLocalDate } from '@/src/time/localDate';
import { toWallClock } from '@/src/time/wallClock';

import type { Reader, Transaction } from '../database';
import { insertAnswerEvents } from './answerEvents';
import { practiceCards } from '../schema/practiceCards';

/** Returns the cards in order of dueDate. There is at most one for each question. */
export async function listPracticeCards(reader: Reader): Promise<PracticeCard[]> {
  return reader
    .select()
    .from(practiceCards)
    .orderBy(practiceCards.dueDate, practiceCards.questionId);
}

function findCard(reader: Reader, questionId: string): Promise<PracticeCard | undefined> {
  return reader.select().from(practiceCards).where(eq(practiceCards.questionId, questionId)).get();
}

async function saveCard(transaction: Transaction, card: PracticeCard): Promise<void> {
  await transaction
    .insert(practiceCards)
    .values(card)
    .onConflictDoUpdate({ target: practiceCards.questionId, set: card });
}

/**
 * Records wrong answers from outside a practice round, and makes their cards due at once.
 * The calling mutation must invalidate the `practiceCards` resource.
 */
export async function recordMistakes(
  transaction: Transaction,
  questionIds: string[],
  now: Date,
): Promise<void> {
  const today = toLocalDate(toWallClock(now));
  for (const questionId of questionIds) {
    const previousCard = await findCard(transaction, questionId);
    const card = scheduleCard(previousCard, { questionId, isCorrect: false }, today);
    await saveCard(transaction, { ...card, dueDate: today });
  }
}

export async function recordPracticeAnswer(
  transaction: Transaction,
  answer: QuestionAnswer,
  now: Date,
): Promise<void> {
  const event = createQuestionEvent('practice', answer, now);
  const { itemId: questionId, isCorrect, localDate } = event;
  await insertAnswerEvents(transaction, [event]);
  const previousCard = await findCard(transaction, questionId);
  await saveCard(transaction, scheduleCard(previousCard, { questionId, isCorrect }, localDate));
}
