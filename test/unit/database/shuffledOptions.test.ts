import { seedSubmittedAttempts } from '@/dev/scenarios/tests';
import {
  deleteAttempt,
  getTestsOverview,
  openAttempt,
} from '@/src/database/repositories/testAttempts';
import { getAttemptResult } from '@/src/database/repositories/testHistory';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { catalog, openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8);
const services = { catalog, clock: { getNow: () => now } };

async function openTest(database: TestDatabase, testId: string) {
  await database.write(openAttempt, { test: catalog.getTest(testId), newAttemptId: 'new' }, now);
  return (await database.read(getTestsOverview)).attemptsInProgress[0];
}

describe('hasShuffledOptions', () => {
  let database: TestDatabase;

  beforeEach(async () => {
    database = await openTestDatabase();
    await database.write(seedSubmittedAttempts, services, [{ testId: 'first-steps', score: 15 }]);
  });

  it('is false for the first attempt at a test', async () => {
    expect(await openTest(database, 'final-challenge')).toMatchObject({
      hasShuffledOptions: false,
    });
  });

  it('is true for a retake', async () => {
    expect(await openTest(database, 'first-steps')).toMatchObject({ hasShuffledOptions: true });
  });

  it('stays true when a retake resumes after the earlier attempt is deleted', async () => {
    await openTest(database, 'first-steps');

    await database.write(deleteAttempt, 'attempt-0');

    expect(await openTest(database, 'first-steps')).toMatchObject({ hasShuffledOptions: true });
  });

  it('is false for a retake that schema version 2 stored', async () => {
    const migratedDatabase = await openTestDatabase(await createFixtureDriver('version-2.sql'));

    const { attempt } = await migratedDatabase.read(getAttemptResult, 'attempt-1');

    expect(attempt.hasShuffledOptions).toBe(false);
  });
});
