import { createCatalog, type Catalog } from '@/src/content/catalog';
import type { Transaction } from '@/src/database/database';
import { testAttempts } from '@/src/database/schema/testAttempts';
import type { Services } from '@/src/services/services';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { seedLessonProgress } from './learn';
import type { Scenario } from './scenario';

type SeedServices = Pick<Services, 'catalog' | 'clock'>;

const ATTEMPT_INTERVAL_MINUTES = 26 * 60 + 17;

/** Returns answers to `testId` of which the last `score` are correct. */
export function createAnswers(catalog: Catalog, testId: string, score: number): number[] {
  const { questionIds } = catalog.getTest(testId);
  return questionIds.map((questionId, index) => {
    const { correctIndex, options } = catalog.getQuestion(questionId);
    return index >= questionIds.length - score ? correctIndex : (correctIndex + 1) % options.length;
  });
}

/** Inserts `results`, oldest first and about a day apart, with the ids attempt-0, attempt-1, …. */
export async function seedSubmittedAttempts(
  transaction: Transaction,
  { catalog, clock }: SeedServices,
  results: { testId: string; score: number }[],
): Promise<void> {
  const rows = results.map(({ testId, score }, index): typeof testAttempts.$inferInsert => {
    const ageMinutes = 29 + (results.length - 1 - index) * ATTEMPT_INTERVAL_MINUTES;
    const submittedAt = subMinutes(clock.getNow(), ageMinutes);
    return {
      id: `attempt-${index}`,
      testId,
      status: 'submitted',
      startedAt: subMinutes(submittedAt, 12),
      submittedAt,
      score,
      currentIndex: 19,
      questionIds: catalog.getTest(testId).questionIds,
      answers: createAnswers(catalog, testId, score),
    };
  });
  await transaction.insert(testAttempts).values(rows);
}

/** Inserts `attemptCount` submitted attempts that cycle through the tests, with rising scores. */
export function seedAttemptHistory(
  transaction: Transaction,
  services: SeedServices,
  attemptCount: number,
): Promise<void> {
  const { tests } = services.catalog;
  const results = Array.from({ length: Math.ceil(attemptCount / tests.length) }, () => tests)
    .flat()
    .slice(0, attemptCount)
    .map(({ id }, index) => ({
      testId: id,
      score: Math.round(9 + (7 * index) / attemptCount + 3 * Math.sin(index * index)),
    }));
  return seedSubmittedAttempts(transaction, services, results);
}

/** Inserts an attempt that would score `score`, with only its first `answeredCount` answers. */
export async function seedAttemptInProgress(
  transaction: Transaction,
  { catalog, clock }: SeedServices,
  progress: {
    testId: string;
    score: number;
    answeredCount: number;
    currentIndex: number;
    hasShuffledOptions?: boolean;
  },
): Promise<void> {
  const { testId, score, answeredCount, currentIndex, hasShuffledOptions } = progress;
  await transaction.insert(testAttempts).values({
    id: `in-progress-${testId}`,
    testId,
    status: 'in_progress',
    startedAt: clock.getNow(),
    currentIndex,
    hasShuffledOptions,
    questionIds: catalog.getTest(testId).questionIds,
    answers: createAnswers(catalog, testId, score).map((answer, index) =>
      index < answeredCount ? answer : null,
    ),
  });
}

/** Tests 1 and 2 are passed, and Test 3 is at question 8. */
export async function seedLearnerAttempts(
  transaction: Transaction,
  services: SeedServices,
): Promise<void> {
  await seedSubmittedAttempts(transaction, services, [
    ...[13, 18].map((score) => ({ testId: 'first-steps', score })),
    ...[9, 12, 11, 14, 15].map((score) => ({ testId: 'numbers-and-strings', score })),
  ]);
  await seedAttemptInProgress(transaction, services, {
    testId: 'conditions-and-loops',
    score: 18,
    answeredCount: 8,
    currentIndex: 7,
  });
}

/** Returns a scenario with one submitted attempt at Test 1 for each of `scores`, oldest first. */
export function createScoresScenario(scores: number[]): Scenario {
  const results = scores.map((score) => ({ testId: 'first-steps', score }));
  return {
    seedDatabase: (transaction, services) => seedSubmittedAttempts(transaction, services, results),
  };
}

/** Returns a scenario in which Test 1 is at its last question. */
export function createLastQuestionScenario(score: number, answeredCount = 20): Scenario {
  const progress = { testId: 'first-steps', score, answeredCount, currentIndex: 19 };
  return {
    seedDatabase: (transaction, services) => seedAttemptInProgress(transaction, services, progress),
  };
}

/** Returns `catalog` as a newer bundle in which the first question of Test 1 has a new id. */
export function replaceFirstQuestion(catalog: Catalog): Catalog {
  const [removedId] = catalog.getTest('first-steps').questionIds;
  const replaceId = (id: string): string => (id === removedId ? `${id}-revised` : id);
  return createCatalog({
    ...catalog,
    questions: catalog.questions.map((question) => ({ ...question, id: replaceId(question.id) })),
    tests: catalog.tests.map((test) => ({ ...test, questionIds: test.questionIds.map(replaceId) })),
  });
}

export const oneAttempt = createScoresScenario([15]);
export const lowScore = createScoresScenario([6]);
export const perfectAttempt = createScoresScenario([20]);
export const passingAnswers = createLastQuestionScenario(15);
export const failingAnswers = createLastQuestionScenario(13);
export const skippedQuestions = createLastQuestionScenario(15, 17);

/** A retake of Test 1 is ready to submit, and is at its first question. */
export const answeredRetake: Scenario = {
  async seedDatabase(transaction, services) {
    await oneAttempt.seedDatabase?.(transaction, services);
    await seedAttemptInProgress(transaction, services, {
      testId: 'first-steps',
      score: 20,
      answeredCount: 20,
      currentIndex: 0,
      hasShuffledOptions: true,
    });
  },
};

export const unfinishedRetake: Scenario = {
  async seedDatabase(transaction, services) {
    const result = { testId: 'first-steps', score: 15 };
    await seedSubmittedAttempts(transaction, services, [result]);
    await seedAttemptInProgress(transaction, services, {
      ...result,
      answeredCount: 3,
      currentIndex: 3,
    });
  },
};

/** One lesson of Module 2 remains, and Test 1 is ready to submit. */
export const moduleTestAnswered: Scenario = {
  async seedDatabase(transaction, services) {
    await seedLessonProgress(transaction, services, 9);
    await passingAnswers.seedDatabase?.(transaction, services);
  },
};

/** Lesson 2 was opened yesterday, and the final test has since been answered perfectly. */
export const perfectFinalTest: Scenario = {
  async seedDatabase(transaction, services) {
    const yesterday = subDays(services.clock.getNow(), 1);
    await seedLessonProgress(transaction, { ...services, clock: { getNow: () => yesterday } }, 1);
    await seedSubmittedAttempts(transaction, services, [{ testId: 'final-challenge', score: 20 }]);
  },
};

/** Test 8 is at question 16, whose last option is below the viewport of a phone. */
export const longQuestion: Scenario = {
  seedDatabase: (transaction, services) =>
    seedAttemptInProgress(transaction, services, {
      testId: 'classes-and-objects',
      score: 15,
      answeredCount: 15,
      currentIndex: 15,
    }),
};

export const removedQuestion: Scenario = {
  ...oneAttempt,
  overrideServices: ({ catalog }) => ({ catalog: replaceFirstQuestion(catalog) }),
};

export const longTestHistory: Scenario = {
  seedDatabase: (transaction, services) => seedAttemptHistory(transaction, services, 2000),
};
