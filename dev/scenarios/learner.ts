import { backfillAnswerEvents } from '@/src/database/backfillAnswerEvents';
import { updateSettings } from '@/src/database/repositories/settings';
import { placements } from '@/src/database/schema/placements';

import { seedLearnerDailyHistory } from './daily';
import { seedSolvedExercises } from './exercises';
import { seedLessonProgress } from './learn';
import { seedMistakes } from './practice';
import { seedPrograms } from './programs';
import type { Scenario } from './scenario';
import { seedReminder } from './settings';
import { seedLearnerAttempts } from './tests';

/** A learner in the middle of module 7, who has used every feature. */
export const learner: Scenario = {
  async seedDatabase(transaction, services) {
    await seedLearnerDailyHistory(transaction, services);
    await seedLearnerAttempts(transaction, services);
    // The two seeds above insert rows directly, without their events.
    await backfillAnswerEvents(transaction, services.catalog);
    await seedSolvedExercises(transaction, services, 32);
    await seedMistakes(transaction, services, 5);
    await seedLessonProgress(transaction, services, 33);
    await seedPrograms(transaction, services);
    await seedReminder(transaction);
    await transaction
      .insert(placements)
      .values({ answers: [], level: 1, updatedAt: services.clock.getNow() });
  },
};

/** `learner` at the largest code font size. */
export const largestCodeFont: Scenario = {
  async seedDatabase(transaction, services) {
    await learner.seedDatabase?.(transaction, services);
    await updateSettings(transaction, { codeFontSize: 20 });
  },
};
