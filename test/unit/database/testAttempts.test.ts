import { createAnswers, seedAttemptInProgress } from '@/dev/scenarios/tests';
import {
  deleteAttempt,
  openAttempt,
  saveAnswer,
  submitAttempt,
} from '@/src/database/repositories/testAttempts';
import { practiceCards } from '@/src/database/schema/practiceCards';
import { testAttempts } from '@/src/database/schema/testAttempts';
import {
  catalog,
  matchSqliteError,
  openTestDatabase,
  type TestDatabase,
} from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8);
const attemptId = 'first';
let database: TestDatabase;

function openFirstTest(newAttemptId: string) {
  const test = catalog.getTest('first-steps');
  return database.write(openAttempt, { test, newAttemptId }, now);
}

function submitAnswers(answers: number[]) {
  return database.write(async (transaction) => {
    for (const [questionIndex, chosenIndex] of answers.entries()) {
      await saveAnswer(transaction, { attemptId, questionIndex, chosenIndex });
    }
    await submitAttempt(transaction, { attemptId, findQuestion: catalog.findQuestion }, now);
  });
}

function submitWithScore(score: number) {
  return submitAnswers(createAnswers(catalog, 'first-steps', score));
}

function listAttempts() {
  return database.read((reader) => reader.select().from(testAttempts));
}

beforeEach(async () => {
  database = await openTestDatabase();
  await openFirstTest(attemptId);
});

describe('openAttempt', () => {
  it('reuses the attempt in progress', async () => {
    await openFirstTest('second');

    expect(await listAttempts()).toMatchObject([{ id: 'first' }]);
  });

  it('starts another attempt after a submitted one', async () => {
    await submitWithScore(15);

    await openFirstTest('second');

    expect(await listAttempts()).toMatchObject([
      { status: 'submitted' },
      { status: 'in_progress' },
    ]);
  });
});

describe('submitAttempt', () => {
  it('stores the number of correct answers', async () => {
    await submitWithScore(15);

    expect(await listAttempts()).toMatchObject([{ score: 15, submittedAt: now }]);
  });

  it('rejects an attempt with unanswered questions', async () => {
    await expect(submitAnswers([0, 1])).rejects.toThrow('18 answers are missing');
  });

  it('rejects a discarded attempt', async () => {
    await database.write(deleteAttempt, attemptId);

    await expect(submitWithScore(15)).rejects.toThrow('it does not exist');
  });

  it('ignores answers and a submission after the first submission', async () => {
    await submitWithScore(15);

    await submitWithScore(20);

    expect(await listAttempts()).toMatchObject([{ score: 15 }]);
  });

  it('creates a practice card for each incorrect answer', async () => {
    await submitWithScore(19);

    const cards = await database.read((reader) => reader.select().from(practiceCards));

    expect(cards).toMatchObject([{ id: 'blank-line-in-a-letter' }]);
  });
});

describe('test_attempts table', () => {
  it('rejects a second attempt in progress for one test', async () => {
    const progress = { testId: 'first-steps', score: 0, answeredCount: 0, currentIndex: 0 };

    const insertion = database.write(
      seedAttemptInProgress,
      { catalog, clock: { getNow: () => now } },
      progress,
    );

    await expect(insertion).rejects.toMatchObject(matchSqliteError('UNIQUE constraint failed'));
  });

  it('rejects an update of a submitted attempt', async () => {
    await submitWithScore(15);

    const update = database.write(async (transaction) =>
      transaction.update(testAttempts).set({ score: 20 }),
    );

    await expect(update).rejects.toMatchObject(matchSqliteError('immutable'));
  });

  it('rejects a submitted attempt with a null answer', async () => {
    const update = database.write(async (transaction) =>
      transaction.update(testAttempts).set({ status: 'submitted', submittedAt: now, score: 0 }),
    );

    await expect(update).rejects.toMatchObject(matchSqliteError('test_attempts_complete'));
  });
});
