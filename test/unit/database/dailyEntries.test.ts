/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import {
  listDailyEntries,
  listStreaks,
  recordDailyAnswer,
} from '@/src/database/repositories/dailyEntries';
import { getDailyQuestion } from '@/src/domain/daily';
import { getBestStreak, getCurrentStreak } from '@/src/domain/streak';
import { toLocalDate } from '@/src/time/localDate';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';
import { createWeekdayCatalog } from '@/test/support/weekdayCatalog';

declare function setTimeZone(timeZone: string): void;

const { dailyPool } = createWeekdayCatalog();

let database: TestDatabase;

/** Returns the streak after the answer. A timestamp without an offset is local time. */
function answerAt(timestamp: string | Date, chosenIndex = 0) {
  const now = new Date(timestamp);
  const date = toLocalDate(now);
  const answer = { date, question: getDailyQuestion(dailyPool, date), chosenIndex };
  return database.write(recordDailyAnswer, answer, now);
}

function answerAtEach(timestamps: string[]) {
  return Promise.all(timestamps.map((timestamp) => answerAt(timestamp)));
}

async function getStreakAt(timestamp: string) {
  const date = toLocalDate(new Date(timestamp));
  return getCurrentStreak(await database.read(listStreaks), date);
}

function listEntries() {
  return database.read(listDailyEntries, { startDate: '2027-01-01', endDate: '2027-12-31' });
}

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  database = await openTestDatabase();
});

describe('daily answers across time zones', () => {
  it('runs in a time zone where 28 March 2027 has 23 hours', () => {
    expect(new Date(2027, 2, 29).getTime() - new Date(2027, 2, 28).getTime()).toBe(23 * 3_600_000);
  });

  describe.each([
    ['Europe/Berlin', ['2027-03-27T23:59', '2027-03-28T00:01', '2027-03-29T00:01']],
    ['Europe/Berlin', ['2027-10-30T00:01', '2027-10-31T23:59', '2027-11-01T00:00']],
    // In Santiago, 5 September 2027 has no 00:00.
    ['America/Santiago', ['2027-09-04T23:59', '2027-09-05T01:00', '2027-09-06T00:00']],
  ])('in %s at %j', (timeZone, timestamps) => {
    beforeEach(() => setTimeZone(timeZone));

    it('extends the streak on each date', async () => {
      expect(await answerAtEach(timestamps)).toEqual([1, 2, 3]);
    });

    it('stores consecutive questions', async () => {
      await answerAtEach(timestamps);

      const questionIds = (await listEntries()).map((entry) => entry.questionId);
      expect(questionIds).toEqual(['Saturday', 'Sunday', 'Monday']);
    });
  });

  describe('after answers on 9 and 10 January in Auckland and a move to Honolulu', () => {
    beforeEach(async () => {
      setTimeZone('Pacific/Auckland');
      await answerAtEach(['2027-01-08T20:00Z', '2027-01-09T20:00Z']);
      setTimeZone('Pacific/Honolulu');
    });

    it('has streak 2 on 9 January', async () => {
      expect(await getStreakAt('2027-01-10T06:00Z')).toBe(2);
    });

    it('ignores a second answer on 9 January', async () => {
      await answerAt('2027-01-10T06:00Z', 3);

      expect(await listEntries()).toMatchObject([
        { date: '2027-01-09', chosenIndex: 0 },
        { date: '2027-01-10', chosenIndex: 0 },
      ]);
    });

    it('gives streak 3 for an answer on 11 January', async () => {
      expect(await answerAt('2027-01-11T20:00Z')).toBe(3);
    });
  });

  it('adds 1 after yesterday and restarts at 1 after a gap, in any time zone', async () => {
    const timeZones = fc.constantFrom(
      'Europe/Berlin',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    );
    const steps = fc.array(
      fc.record({ dayGap: fc.constantFrom(1, 1, 1, 2, 30), hour: fc.nat(23) }),
      { size: 'medium' },
    );
    await fc.assert(
      fc.asyncProperty(timeZones, fc.nat(365), steps, async (timeZone, firstDay, answerSteps) => {
        setTimeZone(timeZone);
        database = await openTestDatabase();
        let dayOfYear = firstDay;
        let expectedCurrent = 0;
        let expectedBest = 0;
        for (const { dayGap, hour } of answerSteps) {
          dayOfYear += dayGap;
          expectedCurrent = dayGap === 1 ? expectedCurrent + 1 : 1;
          expectedBest = Math.max(expectedBest, expectedCurrent);
          expect(await answerAt(new Date(2027, 0, dayOfYear, hour))).toBe(expectedCurrent);
        }
        expect(getBestStreak(await database.read(listStreaks))).toBe(expectedBest);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('recordDailyAnswer', () => {
  it('extends the streak on a wrong answer', async () => {
    await answerAt('2027-01-07T12:00');

    expect(await answerAt('2027-01-08T12:00', 1)).toBe(2);
  });

  it('joins the streaks on both sides of an answer given out of date order', async () => {
    await answerAtEach(['2027-01-10T12:00', '2027-01-12T12:00', '2027-01-11T12:00']);

    expect(await answerAt('2027-01-13T12:00')).toBe(4);
  });

  it.each(['2020-05-05T12:00', '2027-01-05T12:00', '2035-05-05T12:00'])(
    'keeps the real streak after an answer with the clock at %s',
    async (wrongTimestamp) => {
      await answerAtEach(['2027-01-07T12:00', '2027-01-08T12:00', wrongTimestamp]);

      expect(await getStreakAt('2027-01-09T12:00')).toBe(2);
      expect(await answerAt('2027-01-09T12:00')).toBe(3);
    },
  );
});
