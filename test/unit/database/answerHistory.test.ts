import { insertAnswerEvents } from '@/src/database/repositories/answerEvents';
import {
  countAnswersByDate,
  countReviewedItems,
  listLatestAnswers,
  listMasteryAnswers,
} from '@/src/database/repositories/answerHistory';
import type { AnswerEvent } from '@/src/domain/answerEvents';
import { openTestDatabase } from '@/test/support/testDatabase';

const EVENT: AnswerEvent = {
  itemId: 'item',
  lessonId: 'loops',
  source: 'practice',
  response: 0,
  isCorrect: true,
  answeredAt: new Date(2027, 0, 8, 12),
  localDate: '2027-01-08',
};

async function openWithEvents(overrides: Partial<AnswerEvent>[]) {
  const database = await openTestDatabase();
  const events = overrides.map((override) => ({ ...EVENT, ...override }));
  await database.write(insertAnswerEvents, events);
  return database;
}

describe('listMasteryAnswers', () => {
  it('returns the latest 20 answers of each lesson, oldest first', async () => {
    const loopEvents = Array.from({ length: 25 }, (_, index) => ({ itemId: `loop-${index}` }));
    const database = await openWithEvents([
      { itemId: 'slice', lessonId: 'slicing' },
      ...loopEvents,
    ]);

    const itemIds = (await database.read(listMasteryAnswers)).map(({ itemId }) => itemId);

    expect(itemIds).toHaveLength(21);
    expect(itemIds.slice(0, 3)).toEqual(['slice', 'loop-5', 'loop-6']);
  });

  it('keeps the first answer of a date after 30 retries', async () => {
    const database = await openWithEvents([{ isCorrect: false }, ...Array(30).fill({})]);

    expect(await database.read(listMasteryAnswers)).toMatchObject([{ isCorrect: false }]);
  });

  it('returns the answer to a quick check that placement asked on the same date', async () => {
    const database = await openWithEvents([{ source: 'placement' }, { source: 'check' }]);

    expect(await database.read(listMasteryAnswers)).toMatchObject([{ source: 'check' }]);
  });
});

describe('listLatestAnswers', () => {
  it('returns the latest answer of each requested item that has one', async () => {
    const database = await openWithEvents(['a', 'b', 'a', 'c'].map((itemId) => ({ itemId })));

    expect(await database.read(listLatestAnswers, ['a', 'b', 'unseen'])).toMatchObject([
      { id: 2, itemId: 'b' },
      { id: 3, itemId: 'a' },
    ]);
  });
});

describe('countReviewedItems', () => {
  it("counts each item of that date's review once", async () => {
    const database = await openWithEvents([
      { itemId: 'yesterday', source: 'review', localDate: '2027-01-07' },
      { itemId: 'retried', source: 'review' },
      { itemId: 'retried', source: 'review' },
      { itemId: 'practised' },
    ]);

    expect(await database.read(countReviewedItems, '2027-01-08')).toBe(1);
  });
});

describe('countAnswersByDate', () => {
  it('counts the answers of each date in the range', async () => {
    const database = await openWithEvents([{ localDate: '2026-12-31' }, {}, {}]);
    const range = { startDate: '2027-01-01', endDate: '2027-01-08' };

    expect(await database.read(countAnswersByDate, range)).toEqual([
      { date: '2027-01-08', answerCount: 2 },
    ]);
  });
});
