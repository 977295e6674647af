import { createQuestionEvent, type QuestionAnswer } from '@/src/domain/answerEvents';
import type { Placement } from '@/src/domain/placement';

import type { Reader, Transaction } from '../database';
import { recordAnswers } from './answerEvents';
import { placements } from '../schema/placements';

/** Oldest first. */
export async function listPlacements(reader: Reader): Promise<(typeof placements.$inferSelect)[]> {
  return reader.select().from(placements).orderBy(placements.id);
}

export interface PlacementUpdate {
  /** Already includes `answer`. */
  placement: Placement;
  answer: QuestionAnswer;
}

/** A miss schedules no review, because most misses are in lessons not yet studied. */
export async function recordPlacementAnswer(
  transaction: Transaction,
  { placement, answer }: PlacementUpdate,
  now: Date,
): Promise<void> {
  const row = { ...placement, updatedAt: now };
  await transaction
    .insert(placements)
    .values(row)
    .onConflictDoUpdate({ target: placements.id, set: row });
  await recordAnswers(transaction, [createQuestionEvent('placement', answer, now)]);
}
