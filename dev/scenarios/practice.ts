import type { Transaction } from '@/src/database/database';
import { recordPracticeAnswer } from '@/src/database/repositories/answerEvents';
import { recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import { updateSettings } from '@/src/database/repositories/settings';
import type { Services } from '@/src/services/services';

import { keyboardOpen } from './playground';
import type { Scenario } from './scenario';

/** Answers the first `mistakeCount` quick checks of the course incorrectly. */
export async function seedMistakes(
  transaction: Transaction,
  { catalog, clock }: Services,
  mistakeCount: number,
): Promise<void> {
  const checks = catalog.questions.filter(({ pool }) => pool === 'check');
  for (const question of checks.slice(0, mistakeCount)) {
    const chosenIndex = (question.correctIndex + 1) % question.options.length;
    await recordItemAnswer(
      transaction,
      {
        source: 'check',
        itemId: question.id,
        lessonId: question.lessonId,
        response: chosenIndex,
        isCorrect: false,
      },
      clock.getNow(),
    );
  }
}

export const twoMistakes: Scenario = {
  seedDatabase: (transaction, services) => seedMistakes(transaction, services, 2),
};

export const twoMistakesInLargestFont: Scenario = {
  async seedDatabase(transaction, services) {
    await seedMistakes(transaction, services, 2);
    await updateSettings(transaction, { codeFontSize: 20 });
  },
};

const INCORRECT_ANSWER = { lessonId: 'first-program', response: null, isCorrect: false };

export const missedTask: Scenario = {
  seedDatabase: (transaction, { clock }) =>
    recordItemAnswer(
      transaction,
      { ...INCORRECT_ANSWER, source: 'task', itemId: 'first-program-untrue-string' },
      clock.getNow(),
    ),
};

export const missedTaskWithKeyboard: Scenario = { ...missedTask, ...keyboardOpen };

export const mistakeDueTomorrow: Scenario = {
  seedDatabase: (transaction, { clock }) =>
    recordPracticeAnswer(
      transaction,
      { ...INCORRECT_ANSWER, source: 'practice', itemId: 'first-program-quotes-not-printed' },
      clock.getNow(),
    ),
};
