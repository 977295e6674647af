import { saveExerciseWork } from '@/src/database/repositories/exerciseProgress';
import { restoreWork } from '@/src/domain/exercises';

import { seedSolvedExercise } from './exercises';
import { seedLessonProgress } from './learn';
import type { Scenario } from './scenario';

const SOLVED_CHALLENGE_IDS = ['the-endless-countdown', 'times-table', 'sum-of-the-digits'];

/** A learner in module 7, with three challenges of Loops solved and FizzBuzz in progress. */
export const challengeInProgress: Scenario = {
  async seedDatabase(transaction, services) {
    const { getExercise } = services.catalog;
    const now = services.clock.getNow();
    await seedLessonProgress(transaction, services, 33);
    for (const id of SOLVED_CHALLENGE_IDS)
      await seedSolvedExercise(transaction, getExercise(id), now);
    const work = restoreWork(getExercise('fizzbuzz'), { work: undefined, lastMode: 'editor' });
    await saveExerciseWork(transaction, { ...work, code: 'for number in range(15):' }, now);
  },
};

export const firstChallengeSolved: Scenario = {
  async seedDatabase(transaction, services) {
    const { catalog, clock } = services;
    await seedLessonProgress(transaction, services, 1);
    await seedSolvedExercise(transaction, catalog.getExercise('keyboard-cat'), clock.getNow());
  },
};

export const allChallengesSolved: Scenario = {
  async seedDatabase(transaction, { catalog, clock }) {
    for (const challenge of catalog.challenges) {
      await seedSolvedExercise(transaction, challenge, clock.getNow());
    }
  },
};
