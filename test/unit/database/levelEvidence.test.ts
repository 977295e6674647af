import { placedAtLists } from '@/dev/scenarios/placement';
import { seedSubmittedAttempts } from '@/dev/scenarios/tests';
import { getLevelEvidence } from '@/src/database/repositories/levelEvidence';
import { placements } from '@/src/database/schema/placements';
import {
  catalog,
  matchSqliteError,
  openTestDatabase,
  readAllTables,
} from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8, 12);
const services = { catalog, clock: { getNow: () => now } };

describe('recordPlacementAnswer', () => {
  it('writes placement events, and no lesson progress or review', async () => {
    const database = await openTestDatabase();

    await database.write(placedAtLists.seedDatabase, services);

    const tables = await database.read(readAllTables);
    expect(new Set(tables.answer_events.map(({ source }) => source))).toEqual(
      new Set(['placement']),
    );
    expect(tables).toMatchObject({ lesson_progress: [], practice_cards: [] });
  });
});

describe('the placements table', () => {
  it.each([
    [{ answers: [], level: 0 }, 'placements_level'],
    [{ answers: {}, level: 1 }, 'placements_answers'],
  ])('rejects %j', async (row, constraintName) => {
    const database = await openTestDatabase();

    const insertion = database.write((transaction) =>
      transaction.insert(placements).values({ ...row, updatedAt: now }),
    );

    await expect(insertion).rejects.toMatchObject(
      matchSqliteError(`CHECK constraint failed: ${constraintName}`),
    );
  });
});

describe('getLevelEvidence', () => {
  async function listHighScores(readAt: Date) {
    const database = await openTestDatabase();
    await database.write(seedSubmittedAttempts, services, [
      { testId: 'first-steps', score: 17 },
      { testId: 'final-challenge', score: 20 },
      { testId: 'final-challenge', score: 18 },
    ]);
    return (await database.read(getLevelEvidence, readAt)).highScores;
  }

  it('returns the latest score of 18 or more for each test', async () => {
    expect(await listHighScores(now)).toEqual([
      { testId: 'final-challenge', submittedAt: new Date(2027, 0, 8, 11, 31) },
    ]);
  });

  it('ignores attempts that are dated in the future', async () => {
    expect(await listHighScores(new Date(2026, 0, 1))).toEqual([]);
  });
});
