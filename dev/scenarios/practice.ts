import type { Transaction } from '@/src/database/database';
import { recordMistakes, recordPracticeAnswer } from '@/src/database/repositories/practiceCards';
import type { Services } from '@/src/services/services';

import type { Scenario } from './scenario';

/** Makes the first `mistakeCount` quick checks of the course due. */
export async function seedMistakes(
  transaction: Transaction,
  { catalog, clock }: Services,
  mistakeCount: number,
): Promise<void> {
  const questionIds = catalog.questions
    .filter((question) => question.pool === 'check')
    .slice(0, mistakeCount)
    .map((question) => question.id);
  await recordMistakes(transaction, questionIds, clock.getNow());
}

export const twoMistakes: Scenario = {
  seedDatabase: (transaction, services) => seedMistakes(transaction, services, 2),
};

export const twelveMistakes: Scenario = {
  seedDatabase: (transaction, services) => seedMistakes(transaction, services, 12),
};

export const mistakeDueTomorrow: Scenario = {
  seedDatabase: (transaction, { clock }) =>
    recordPracticeAnswer(
      transaction,
      { questionId: 'first-program-quotes-not-printed', isCorrect: false },
      clock.getNow(),
    ),
};
