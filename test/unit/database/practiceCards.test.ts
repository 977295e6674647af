/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { recordAnswers } from '@/src/database/repositories/answerEvents';
import { setLessonCompletion } from '@/src/database/repositories/lessonProgress';
import { listPracticeCards } from '@/src/database/repositories/practiceCards';
import { createAnswerEvent, type AnswerSource } from '@/src/domain/answerEvents';
import { addLocalDays } from '@/src/time/localDate';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

declare function setTimeZone(timeZone: string): void;

type Answer = [source: AnswerSource, isCorrect: boolean, date: string];

let database: TestDatabase;

async function getDueDate(cardId: string) {
  return (await database.read(listPracticeCards)).find(({ id }) => id === cardId)?.dueDate;
}

/** Returns the dueDate of the card `cardId` after each of `answers`. */
async function listDueDates(answers: Answer[], cardId = 'item') {
  const dueDates = [];
  for (const [source, isCorrect, date] of answers) {
    const attemptId = source === 'test' ? 'attempt' : null;
    const answer = { itemId: 'item', lessonId: 'loops', response: 0, source, isCorrect, attemptId };
    await database.write(recordAnswers, [createAnswerEvent(answer, new Date(`${date}T12:00`))]);
    dueDates.push(await getDueDate(cardId));
  }
  return dueDates;
}

const MISS: Answer = ['check', false, '2027-01-01'];
const REVIEWS: Answer[] = [
  ['review', true, '2027-01-02'],
  ['review', true, '2027-01-04'],
  ['review', true, '2027-01-10'],
];

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('the card of an item', () => {
  it.each([
    ['check', '2027-01-01'],
    ['task', '2027-01-01'],
    ['practice', '2027-01-02'],
    ['review', '2027-01-02'],
    ['placement', undefined],
    ['exercise', undefined],
  ])('after a miss with source %s has the dueDate %s', async (source, expectedDate) => {
    expect(await listDueDates([[source, false, '2027-01-01']])).toEqual([expectedDate]);
  });

  it('lengthens the interval with each correct answer', async () => {
    const dueDates = await listDueDates([MISS, ...REVIEWS]);

    expect(dueDates.slice(1)).toEqual(['2027-01-04', '2027-01-10', '2027-01-27']);
  });

  it('counts several misses on one date once', async () => {
    const dueDates = await listDueDates([MISS, MISS, MISS, ...REVIEWS]);

    expect(dueDates.slice(3)).toEqual(['2027-01-04', '2027-01-10', '2027-01-27']);
  });

  it('is no longer due after a correct answer in a retake on the same date', async () => {
    const dueDates = await listDueDates([
      ['test', false, '2027-01-01'],
      ['test', true, '2027-01-01'],
    ]);

    expect(dueDates).toEqual(['2027-01-01', '2027-01-02']);
  });

  it('stays due tomorrow when a miss of a learned item is retried on the same date', async () => {
    const dueDates = await listDueDates([
      MISS,
      ...REVIEWS,
      ['review', true, '2027-01-27'],
      ['review', false, '2027-03-15'],
      ['review', true, '2027-03-15'],
    ]);

    expect(dueDates.slice(-2)).toEqual(['2027-03-16', '2027-03-16']);
  });

  it('is due at once when a learned item is missed again', async () => {
    const dueDates = await listDueDates([MISS, ...REVIEWS, ['daily', false, '2027-01-12']]);

    expect(dueDates.at(-1)).toBe('2027-01-12');
  });

  it('is due after the date of a practice answer, for dates in any order', async () => {
    await listDueDates([MISS]);
    const dates = fc
      .integer({ min: -2000, max: 2000 })
      .map((offset) => addLocalDays('2027-01-01', offset));
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.constant('practice'), fc.boolean(), dates)),
        async (answers) => {
          const dueDates = await listDueDates(answers);
          return answers.every(([, , date], index) => dueDates[index] > date);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('the card of a completed lesson', () => {
  beforeEach(() => {
    const completion = { lessonId: 'loops', completed: true };
    return database.write(setLessonCompletion, completion, new Date(2027, 0, 1, 12));
  });

  it('is due on the next date', async () => {
    expect(await getDueDate('lesson/loops')).toBe('2027-01-02');
  });

  it('is not postponed by an answer on the date of completion', async () => {
    const dueDates = await listDueDates([['practice', true, '2027-01-01']], 'lesson/loops');

    expect(dueDates).toEqual(['2027-01-02']);
  });

  it('is postponed by a correct answer outside Practice', async () => {
    const dueDates = await listDueDates([['test', true, '2027-01-02']], 'lesson/loops');

    expect(dueDates).toEqual(['2027-01-09']);
  });
});

describe('the migration from schema version 2', () => {
  it('schedules a review of each completed lesson', async () => {
    database = await openTestDatabase(await createFixtureDriver('version-2.sql'));

    const cards = await database.read(listPracticeCards);

    expect(cards.filter(({ id }) => id.startsWith('lesson/'))).toHaveLength(33);
  });

  it.each([
    ['2027-01-09', 'Europe/Berlin'],
    ['2027-01-10', 'Pacific/Auckland'],
  ])(
    'schedules a lesson completed at 2027-01-08T12:00Z for %s in %s',
    async (dueDate, timeZone) => {
      setTimeZone(timeZone);

      database = await openTestDatabase(await createFixtureDriver('version-2.sql'));

      expect(await getDueDate('lesson/first-program')).toBe(dueDate);
    },
  );
});
