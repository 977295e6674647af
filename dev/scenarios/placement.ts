import type { Transaction } from '@/src/database/database';
import { recordPlacementAnswer } from '@/src/database/repositories/placements';
import { addPlacementAnswer, openPlacement, selectQuestion } from '@/src/domain/placement';
import type { Services } from '@/src/services/services';

import type { Scenario } from './scenario';

/** Answers correctly below `level`. Without `isFinished`, the last answer is not stored. */
async function seedPlacement(
  transaction: Transaction,
  { catalog, clock }: Pick<Services, 'catalog' | 'clock'>,
  { level, isFinished }: { level: number; isFinished: boolean },
): Promise<void> {
  const now = clock.getNow();
  const session = openPlacement(catalog, [], now);
  while (session.placement.level === null) {
    const question = selectQuestion(catalog, session);
    const { order } = catalog.getModule(catalog.getLesson(question.lessonId).moduleId);
    const chosenIndex = order < level ? question.correctIndex : null;
    const placement = addPlacementAnswer(catalog, session.placement, {
      questionId: question.id,
      chosenIndex,
    });
    if (placement.level !== null && !isFinished) return;
    await recordPlacementAnswer(transaction, { placement, answer: { question, chosenIndex } }, now);
    session.placement = placement;
  }
}

function createPlacementScenario(options: { level: number; isFinished: boolean }): Scenario {
  return { seedDatabase: (transaction, services) => seedPlacement(transaction, services, options) };
}

export const placedAtLists = createPlacementScenario({ level: 7, isFinished: true });
export const beginnerPlacement = createPlacementScenario({ level: 1, isFinished: false });
export const listsPlacement = createPlacementScenario({ level: 7, isFinished: false });
export const expertPlacement = createPlacementScenario({ level: 19, isFinished: false });
