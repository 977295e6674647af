import type { AnswerEvent } from '@/src/domain/answerEvents';

import type { Transaction } from '../database';
import { answerEvents } from '../schema/answerEvents';

/** SQLite limits the number of parameters in one statement. */
const INSERT_BATCH_SIZE = 100;

export async function insertAnswerEvents(
  transaction: Transaction,
  events: AnswerEvent[],
): Promise<void> {
  for (let offset = 0; offset < events.length; offset += INSERT_BATCH_SIZE) {
    await transaction.insert(answerEvents).values(events.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}
