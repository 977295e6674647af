import type { Transaction } from '@/src/database/database';
import { setLessonCompletion } from '@/src/database/repositories/lessonProgress';
import type { Services } from '@/src/services/services';

import type { Scenario } from './scenario';

/** Completes the first `completedCount` lessons, and opens the one after them. */
export async function seedLessonProgress(
  transaction: Transaction,
  { catalog, clock }: Services,
  completedCount: number,
): Promise<void> {
  for (const [index, { id }] of catalog.lessons.slice(0, completedCount + 1).entries()) {
    await setLessonCompletion(
      transaction,
      { lessonId: id, completed: index < completedCount },
      clock.getNow(),
    );
  }
}

export const lastLessonOfModule: Scenario = {
  seedDatabase: (transaction, services) => seedLessonProgress(transaction, services, 4),
};

export const lastLessonOfCourse: Scenario = {
  seedDatabase: (transaction, services) =>
    seedLessonProgress(transaction, services, services.catalog.lessons.length - 1),
};

export const courseComplete: Scenario = {
  seedDatabase: (transaction, services) =>
    seedLessonProgress(transaction, services, services.catalog.lessons.length),
};

export const longestLessonTitle: Scenario = {
  seedDatabase(transaction, services) {
    const lengths = services.catalog.lessons.map(({ title }) => title.length);
    return seedLessonProgress(transaction, services, lengths.indexOf(Math.max(...lengths)));
  },
};
