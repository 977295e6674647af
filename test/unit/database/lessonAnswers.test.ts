import { recordPracticeAnswer } from '@/src/database/repositories/answerEvents';
import { getLessonAnswers, recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import { listPracticeCards } from '@/src/database/repositories/practiceCards';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8, 12);

let database: TestDatabase;

function recordAnswer(source, response, isCorrect) {
  const answer = { source, itemId: 'item', lessonId: 'lesson', response, isCorrect };
  return database.write(recordItemAnswer, answer, now);
}

async function getItemProgress(lessonId = 'lesson') {
  return (await database.read((reader) => getLessonAnswers(reader, lessonId))).item;
}

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('a quick check', () => {
  it('is done after an incorrect answer', async () => {
    await recordAnswer('check', 1, false);

    expect(await getItemProgress()).toMatchObject({ isDone: true, isFirstAnswerCorrect: false });
  });

  it('gets no practice card after a correct answer', async () => {
    await recordAnswer('check', 2, true);

    expect(await database.read(listPracticeCards)).toEqual([]);
  });

  it('ignores a later answer in Practice', async () => {
    const answer = { itemId: 'item', lessonId: 'lesson', response: 2, isCorrect: true };
    await recordAnswer('check', 1, false);

    await database.write(recordPracticeAnswer, { ...answer, source: 'practice' }, now);

    expect(await getItemProgress()).toMatchObject({ latestAnswer: { response: 1 } });
  });

  it('is not among the answers of another lesson', async () => {
    await recordAnswer('check', 1, false);

    expect(await getItemProgress('other-lesson')).toBeUndefined();
  });
});

describe('a task', () => {
  it('is not done after an incorrect answer', async () => {
    await recordAnswer('task', '3', false);

    expect(await getItemProgress()).toMatchObject({ isDone: false });
  });

  it('keeps its first result after a correct retry', async () => {
    await recordAnswer('task', ['a', 'b'], false);
    await recordAnswer('task', ['b', 'a'], true);

    expect(await getItemProgress()).toMatchObject({
      latestAnswer: { response: ['b', 'a'], isCorrect: true },
      isDone: true,
      isFirstAnswerCorrect: false,
    });
  });

  it('stays done after an incorrect retry', async () => {
    await recordAnswer('task', '4', true);
    await recordAnswer('task', '3', false);

    expect(await getItemProgress()).toMatchObject({ isDone: true, isFirstAnswerCorrect: true });
  });

  it('is done but not correct after "Show me"', async () => {
    await recordAnswer('task', null, false);

    expect(await getItemProgress()).toMatchObject({
      latestAnswer: { response: null },
      isDone: true,
      isFirstAnswerCorrect: false,
    });
  });

  it('does not read the typed text "null" as "Show me"', async () => {
    await recordAnswer('task', 'null', false);

    expect(await getItemProgress()).toMatchObject({ isDone: false });
  });
});
