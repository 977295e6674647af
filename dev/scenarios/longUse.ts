import { seedDailyHistory } from './daily';
import { seedLessonProgress } from './learn';
import { seedMistakes } from './practice';
import type { Scenario } from './scenario';
import { seedAttemptHistory, seedAttemptInProgress } from './tests';

const ATTEMPTS_PER_YEAR = 200;
const DAYS_PER_YEAR = 365;
const DUE_MISTAKES_PER_YEAR = 19;

/** Today's question is unanswered, and Test 1 lacks only its last answer. */
function createLongUseScenario(yearCount: number): Scenario {
  return {
    async seedDatabase(transaction, services) {
      await seedLessonProgress(transaction, services, services.catalog.lessons.length);
      await seedAttemptHistory(transaction, services, yearCount * ATTEMPTS_PER_YEAR);
      await seedDailyHistory(transaction, services, yearCount * DAYS_PER_YEAR);
      await seedMistakes(transaction, services, yearCount * DUE_MISTAKES_PER_YEAR);
      await seedAttemptInProgress(transaction, services, {
        testId: 'first-steps',
        score: 13,
        answeredCount: 19,
        currentIndex: 19,
      });
    },
  };
}

export const oneYearOfUse = createLongUseScenario(1);
export const tenYearsOfUse = createLongUseScenario(10);
