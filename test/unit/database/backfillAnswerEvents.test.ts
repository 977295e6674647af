/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { answerEvents } from '@/src/database/schema/answerEvents';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

declare function setTimeZone(timeZone: string): void;

function listEvents(database: TestDatabase) {
  return database.read((reader) => reader.select().from(answerEvents).orderBy(answerEvents.id));
}

describe('the answer events of version-2.sql', () => {
  let database: TestDatabase;
  let events: Awaited<ReturnType<typeof listEvents>>;

  beforeAll(async () => {
    setTimeZone('Europe/Berlin');
    database = await openTestDatabase(await createFixtureDriver('version-2.sql'));
    events = await listEvents(database);
  });

  // The bundle lacks the questions of 25 of the 140 test answers, and of 3 of the 16 daily answers.
  it.each([
    [115, 'test'],
    [13, 'daily'],
    [32, 'exercise'],
  ])('include %i with the source %s', (eventCount, source) => {
    expect(events.filter((event) => event.source === source)).toHaveLength(eventCount);
  });

  it('grade the answers of submitted tests against the bundle', () => {
    expect(events.filter(({ itemId }) => itemId === 'job-of-the-interpreter')).toMatchObject([
      {
        attemptId: 'attempt-0',
        lessonId: 'first-program',
        response: 0,
        isCorrect: false,
        answeredAt: new Date('2027-01-01T21:49Z'),
        localDate: '2027-01-01',
      },
      { attemptId: 'attempt-1', response: 0, isCorrect: false, localDate: '2027-01-03' },
    ]);
  });

  it('include the correct answers of a submitted test', () => {
    const attemptEvents = events.filter(({ attemptId }) => attemptId === 'attempt-6');

    expect(attemptEvents.filter(({ isCorrect }) => isCorrect)).toHaveLength(13);
  });

  it('keep the date and the result of a daily answer', () => {
    expect(events.find(({ itemId }) => itemId === 'daily-parse-day-before-month')).toMatchObject({
      lessonId: 'dates-and-times',
      response: 0,
      isCorrect: false,
      answeredAt: new Date('2026-12-23T00:00Z'),
      localDate: '2026-12-23',
    });
  });

  it('count a solved exercise as correct at solvedAt', () => {
    expect(events.find(({ itemId }) => itemId === 'start-the-race')).toMatchObject({
      lessonId: 'first-program',
      response: null,
      isCorrect: true,
      answeredAt: new Date('2027-01-08T12:00Z'),
      localDate: '2027-01-08',
    });
  });

  it('start with the oldest answer', () => {
    expect(events[0]).toMatchObject({ source: 'daily', localDate: '2026-12-23' });
  });

  it("date a test answer in the device's time zone", async () => {
    setTimeZone('Asia/Tokyo');

    const tokyoEvents = await listEvents(
      await openTestDatabase(await createFixtureDriver('version-2.sql')),
    );

    expect(tokyoEvents.find(({ attemptId }) => attemptId === 'attempt-0')).toMatchObject({
      answeredAt: new Date('2027-01-01T21:49Z'),
      localDate: '2027-01-02',
    });
  });

  it('are not duplicated by a restart', async () => {
    await database.reopen();

    expect(await listEvents(database)).toHaveLength(160);
  });

  it('are inserted on the next start after a failed insertion', async () => {
    const driver = await createFixtureDriver('version-2.sql');
    driver.shouldFail = (statement) => statement.includes('INSERT INTO answer_events');
    await expect(openTestDatabase(driver)).rejects.toThrow();
    driver.shouldFail = () => false;

    expect(await listEvents(await openTestDatabase(driver))).toHaveLength(160);
  });
});
