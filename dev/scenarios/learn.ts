import type { Transaction } from '@/src/database/database';
import { recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import { setLessonCompletion } from '@/src/database/repositories/lessonProgress';
import type { Services } from '@/src/services/services';

import { seedSolvedExercise } from './exercises';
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

/** Answers the lesson's checks correctly, uses "Show me" on its tasks and solves its exercises. */
export async function seedDoneActivities(
  transaction: Transaction,
  { catalog, clock }: Services,
  lessonId: string,
): Promise<void> {
  const now = clock.getNow();
  for (const block of catalog.getLesson(lessonId).blocks) {
    if (block.type === 'check') {
      const { id: itemId, correctIndex: response } = catalog.getQuestion(block.checkId);
      const answer = { source: 'check', itemId, lessonId, response, isCorrect: true } as const;
      await recordItemAnswer(transaction, answer, now);
    } else if (block.type === 'task') {
      const task = { source: 'task', itemId: block.taskId, lessonId } as const;
      await recordItemAnswer(transaction, { ...task, response: null, isCorrect: false }, now);
    }
  }
  for (const exercise of catalog.getLessonExercises(lessonId)) {
    await seedSolvedExercise(transaction, exercise, now);
  }
}

/** Every activity of "Aliases and copies" is done, but the lesson is not marked complete. */
export const activitiesDone: Scenario = {
  async seedDatabase(transaction, services) {
    await seedLessonProgress(transaction, services, 33);
    await seedDoneActivities(transaction, services, 'aliases-and-copies');
  },
};

export const lastLessonOfModule: Scenario = {
  seedDatabase: (transaction, services) => seedLessonProgress(transaction, services, 4),
};

export const lastLessonOfSecondModule: Scenario = {
  seedDatabase: (transaction, services) => seedLessonProgress(transaction, services, 9),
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
