import * as fc from 'fast-check';

import { seedAttemptInProgress, seedSubmittedAttempts } from '@/dev/scenarios/tests';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import type { Transaction } from '@/src/database/database';
import {
  deleteAttempt,
  getTestsOverview,
  submitAttempt,
} from '@/src/database/repositories/testAttempts';
import { getAttemptResult, listAttemptScores } from '@/src/database/repositories/testHistory';
import { openTestDatabase } from '@/test/support/testDatabase';

const catalog = createCatalog(contentBundle);
const now = new Date(2027, 0, 8);
const services = { catalog, clock: { getNow: () => now } };
const testId = 'first-steps';

async function runOnEmptyDatabase<Result>(
  operation: (transaction: Transaction) => Promise<Result>,
) {
  const database = await openTestDatabase();
  const result = await database.write(operation);
  await database.close();
  return result;
}

describe('getTestsOverview', () => {
  it('has the count and best score of the attempts left after any deletions', async () => {
    const score = fc.integer({ min: 0, max: 20 });
    const attempt = fc.record({ testId: fc.constant(testId), score, isDeleted: fc.boolean() });
    await fc.assert(
      fc.asyncProperty(fc.array(attempt), attempt, async (earlierAttempts, lastAttempt) => {
        const attemptId = `in-progress-${testId}`;
        const attempts = [
          ...earlierAttempts.map((earlier, index) => ({ ...earlier, id: `attempt-${index}` })),
          { ...lastAttempt, id: attemptId },
        ];
        const scores = attempts.filter(({ isDeleted }) => !isDeleted).map((kept) => kept.score);

        const { summaries } = await runOnEmptyDatabase(async (transaction) => {
          const progress = { ...lastAttempt, answeredCount: 20, currentIndex: 19 };
          await seedSubmittedAttempts(transaction, services, earlierAttempts);
          await seedAttemptInProgress(transaction, services, progress);
          await submitAttempt(transaction, { attemptId, findQuestion: catalog.findQuestion }, now);
          for (const { id, isDeleted } of attempts) {
            if (isDeleted) await deleteAttempt(transaction, id);
          }
          return getTestsOverview(transaction);
        });

        const summary = { testId, attemptCount: scores.length, bestScore: Math.max(...scores) };
        expect(summaries).toEqual(scores.length > 0 ? [summary] : []);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('listAttemptScores', () => {
  it('returns the newest submitted attempts of testIds, up to the limit', async () => {
    const attempts = await runOnEmptyDatabase(async (transaction) => {
      await seedSubmittedAttempts(transaction, services, [
        ...[5, 6, 7].map((score) => ({ testId, score })),
        { testId: 'numbers-and-strings', score: 8 },
      ]);
      return listAttemptScores(transaction, [testId, 'final-challenge'], 2);
    });

    expect(attempts).toMatchObject([{ score: 7 }, { score: 6 }]);
  });
});

describe('getAttemptResult', () => {
  it.each([
    { scores: [15], isBestScore: false },
    { scores: [0, 0], isBestScore: false },
    { scores: [15, 9, 12], isBestScore: false },
    { scores: [12, 9, 15], isBestScore: true },
  ])('has isBestScore $isBestScore for the last of $scores', async ({ scores, isBestScore }) => {
    const attempts = scores.map((score) => ({ testId, score }));
    const otherTestAttempt = { testId: 'numbers-and-strings', score: 20 };

    const result = await runOnEmptyDatabase(async (transaction) => {
      await seedSubmittedAttempts(transaction, services, [otherTestAttempt, ...attempts]);
      return getAttemptResult(transaction, `attempt-${scores.length}`);
    });

    expect(result.isBestScore).toBe(isBestScore);
  });
});
