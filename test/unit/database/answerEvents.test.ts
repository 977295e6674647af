import { seedAttemptInProgress } from '@/dev/scenarios/tests';
import { recordPracticeAnswer } from '@/src/database/repositories/answerEvents';
import { recordDailyAnswer } from '@/src/database/repositories/dailyEntries';
import { listSolvedExerciseIds } from '@/src/database/repositories/exerciseProgress';
import { recordExerciseAnswer, recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import { deleteAttempt, submitAttempt } from '@/src/database/repositories/testAttempts';
import { answerEvents } from '@/src/database/schema/answerEvents';
import { catalog, openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8, 12);
const question = { id: 'question', lessonId: 'lesson', correctIndex: 2 };
const check = { source: 'check', itemId: 'question', lessonId: 'lesson' };
const exercise = { id: 'exercise', lessonId: 'lesson' };
const work = {
  exerciseId: 'exercise',
  mode: 'editor',
  code: '42',
  orderedLines: [],
  revealedHintCount: 0,
};

let database: TestDatabase;

function listEvents() {
  return database.read((reader) => reader.select().from(answerEvents));
}

function submitTest(testId: string) {
  const submission = { attemptId: `in-progress-${testId}`, findQuestion: catalog.findQuestion };
  return database.write(submitAttempt, submission, now);
}

async function completeTest(testId: string, score: number) {
  const progress = { testId, score, answeredCount: 20, currentIndex: 19 };
  await database.write(seedAttemptInProgress, { catalog, clock: { getNow: () => now } }, progress);
  await submitTest(testId);
}

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('a quick check', () => {
  it('logs a correct answer', async () => {
    await database.write(recordItemAnswer, { ...check, response: 2, isCorrect: true }, now);

    expect(await listEvents()).toEqual([
      {
        id: 1,
        itemId: 'question',
        lessonId: 'lesson',
        source: 'check',
        response: 2,
        isCorrect: true,
        answeredAt: new Date(2027, 0, 8, 12),
        localDate: '2027-01-08',
        attemptId: null,
      },
    ]);
  });

  it('logs an incorrect answer', async () => {
    await database.write(recordItemAnswer, { ...check, response: 0, isCorrect: false }, now);

    expect(await listEvents()).toMatchObject([{ response: 0, isCorrect: false }]);
  });
});

describe('a practice question', () => {
  it('logs each answer', async () => {
    const answer = { ...check, source: 'practice' };
    await database.write(recordPracticeAnswer, { ...answer, response: 1, isCorrect: false }, now);
    await database.write(recordPracticeAnswer, { ...answer, response: 2, isCorrect: true }, now);

    expect(await listEvents()).toMatchObject([
      { source: 'practice', response: 1, isCorrect: false },
      { source: 'practice', response: 2, isCorrect: true },
    ]);
  });
});

describe('the daily question', () => {
  it('logs an answer under the date of the question', async () => {
    await database.write(recordDailyAnswer, { date: '2027-01-07', question, chosenIndex: 2 }, now);

    expect(await listEvents()).toMatchObject([{ source: 'daily', localDate: '2027-01-07' }]);
  });

  it('does not log a second answer for one date', async () => {
    await database.write(recordDailyAnswer, { date: '2027-01-08', question, chosenIndex: 1 }, now);
    await database.write(recordDailyAnswer, { date: '2027-01-08', question, chosenIndex: 2 }, now);

    expect(await listEvents()).toMatchObject([{ response: 1 }]);
  });
});

describe('an exercise', () => {
  it.each([true, false])('logs the submitted code when isCorrect is %s', async (isCorrect) => {
    await database.write(recordExerciseAnswer, { exercise, work, isCorrect }, now);

    expect(await listEvents()).toMatchObject([
      { itemId: 'exercise', lessonId: 'lesson', source: 'exercise', response: '42', isCorrect },
    ]);
  });

  it('stays unsolved after an incorrect answer', async () => {
    await database.write(recordExerciseAnswer, { exercise, work, isCorrect: false }, now);

    expect(await database.read(listSolvedExerciseIds)).toEqual([]);
  });
});

describe('a test attempt', () => {
  it('logs the correctness of each answer on submission', async () => {
    await completeTest('first-steps', 19);

    expect((await listEvents()).filter(({ isCorrect }) => !isCorrect)).toMatchObject([
      {
        itemId: 'blank-line-in-a-letter',
        lessonId: 'printing-output',
        source: 'test',
        response: 0,
      },
    ]);
  });

  it('logs 20 events when it is submitted twice', async () => {
    await completeTest('first-steps', 15);

    await submitTest('first-steps');

    expect(await listEvents()).toHaveLength(20);
  });

  it('deletes only its own events when it is deleted', async () => {
    await completeTest('first-steps', 15);
    await completeTest('numbers-and-strings', 15);
    await database.write(recordItemAnswer, { ...check, response: 2, isCorrect: true }, now);

    await database.write(deleteAttempt, 'in-progress-first-steps');

    expect(new Set((await listEvents()).map(({ attemptId }) => attemptId))).toEqual(
      new Set(['in-progress-numbers-and-strings', null]),
    );
  });
});
