import { seedSubmittedAttempts } from '@/dev/scenarios/tests';
import { getAttemptResult, listAttemptScores } from '@/src/database/repositories/testHistory';
import { catalog, openTestDatabase } from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8);
const services = { catalog, clock: { getNow: () => now } };
const testId = 'first-steps';

async function openWithAttempts(results: { testId: string; score: number }[]) {
  const database = await openTestDatabase();
  await database.write(seedSubmittedAttempts, services, results);
  return database;
}

describe('listAttemptScores', () => {
  it('returns the newest submitted attempts of testIds, up to the limit', async () => {
    const database = await openWithAttempts([
      ...[5, 6, 7].map((score) => ({ testId, score })),
      { testId: 'numbers-and-strings', score: 8 },
    ]);

    const attempts = await database.read(listAttemptScores, [testId, 'final-challenge'], 2);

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
    const database = await openWithAttempts([otherTestAttempt, ...attempts]);

    const result = await database.read(getAttemptResult, `attempt-${scores.length}`);

    expect(result.isBestScore).toBe(isBestScore);
  });
});
