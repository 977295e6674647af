import { seedLessonProgress } from './learn';
import type { Scenario } from './scenario';

/** A learner in the middle of module 7, who has used every feature. */
export const learner: Scenario = {
  async seedDatabase(transaction, services) {
    await seedLessonProgress(transaction, services, 33);
  },
};
