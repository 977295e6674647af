import { createAnswerEvent, type AnswerEvent } from '@/src/domain/answerEvents';
import type { PracticeAnswer } from '@/src/domain/practiceRound';

import type { Transaction } from '../database';
import { updatePracticeCards } from './practiceCards';
import { answerEvents } from '../schema/answerEvents';

/** SQLite limits the number of parameters in one statement. */
const INSERT_BATCH_SIZE = 100;

/** For past answers, which must not change the review schedule. */
export async function insertAnswerEvents(
  transaction: Transaction,
  events: AnswerEvent[],
): Promise<void> {
  for (let offset = 0; offset < events.length; offset += INSERT_BATCH_SIZE) {
    await transaction.insert(answerEvents).values(events.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}

/** Stores new answers, and reschedules the reviews of their items and lessons. */
export async function recordAnswers(
  transaction: Transaction,
  events: AnswerEvent[],
): Promise<void> {
  await insertAnswerEvents(transaction, events);
  await updatePracticeCards(transaction, events);
}

export function recordPracticeAnswer(
  transaction: Transaction,
  answer: PracticeAnswer,
  now: Date,
): Promise<void> {
  return recordAnswers(transaction, [createAnswerEvent(answer, now)]);
}
