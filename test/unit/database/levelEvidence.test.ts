import { placedAtLists } from '@/dev/scenarios/placement';
import { seedSubmittedAttempts } from '@/dev/scenarios/tests';
import { getLevelEvidence } from '@/src/database/repositories/levelEvidence';
import { catalog, openTestDatabase, readAllTables } from '@/test/support/testDatabase';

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
