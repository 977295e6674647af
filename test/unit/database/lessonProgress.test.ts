import type { Transaction } from '@/src/database/database';
import { recordExerciseAnswer, recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import {
  listLessonProgress,
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
} from '@/src/database/repositories/lessonProgress';
import { lessonProgress } from '@/src/database/schema/lessonProgress';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { matchSqliteError, openTestDatabase } from '@/test/support/testDatabase';

async function listRowsAfter(operation: (transaction: Transaction) => Promise<unknown>) {
  const database = await openTestDatabase();
  await database.write(operation);
  return database.read(listLessonProgress);
}

describe('lesson progress repository', () => {
  it('keeps the opening order when the clock is set back', async () => {
    const rows = await listRowsAfter(async (transaction) => {
      await recordLessonOpened(transaction, 'first', new Date(5000));
      await recordLessonOpened(transaction, 'second', new Date(1000));
    });

    expect(rows.map((row) => row.lastOpenedAt.getTime())).toEqual([5000, 5001]);
  });

  it.each([
    ['a completion', setLessonCompletion, { lessonId: 'first', completed: true }],
    [
      'a quick check',
      recordItemAnswer,
      { source: 'check', itemId: 'question', lessonId: 'first', response: 0, isCorrect: true },
    ],
    [
      'an exercise',
      recordExerciseAnswer,
      {
        exercise: { id: 'exercise', lessonId: 'first', kind: 'lesson' },
        work: { mode: 'editor', code: '' },
        isCorrect: false,
      },
    ],
  ])('updates lastOpenedAt for %s', async (_name, write, input) => {
    const rows = await listRowsAfter(async (transaction) => {
      await recordLessonOpened(transaction, 'first', new Date(1000));
      await write(transaction, input, new Date(5000));
    });

    expect(rows).toMatchObject([{ lastOpenedAt: new Date(5000) }]);
  });

  it('is unchanged by a solved challenge', async () => {
    const exercise = { id: 'challenge', lessonId: 'first', kind: 'write' };
    const work = {
      exerciseId: 'challenge',
      mode: 'editor',
      code: '',
      orderedLines: [],
      revealedHintCount: 0,
    };

    const rows = await listRowsAfter((transaction) =>
      recordExerciseAnswer(transaction, { exercise, work, isCorrect: true }, new Date(5000)),
    );

    expect(rows).toEqual([]);
  });

  it('stores a block with a negative scrollOffset', async () => {
    const rows = await listRowsAfter(async (transaction) => {
      await recordLessonOpened(transaction, 'first', new Date(5000));
      await saveScrollPosition(transaction, {
        lessonId: 'first',
        blockIndex: 3,
        scrollOffset: -30,
      });
    });

    expect(rows).toMatchObject([{ blockIndex: 3, scrollOffset: -30 }]);
  });

  it('anchors the page offset of a version 2 row to block 0', async () => {
    const update = 'UPDATE lesson_progress SET scroll_offset = 640';
    const driver = await createFixtureDriver('version-2.sql', update);

    const database = await openTestDatabase(driver);

    const [row] = await database.read(listLessonProgress);
    expect(row).toMatchObject({ blockIndex: 0, scrollOffset: 640 });
  });

  it('creates no row for a scroll position', async () => {
    const rows = await listRowsAfter((transaction) =>
      saveScrollPosition(transaction, { lessonId: 'first', blockIndex: 3, scrollOffset: 100 }),
    );

    expect(rows).toEqual([]);
  });

  it('rejects a completed lesson without completedAt', async () => {
    const rows = listRowsAfter((transaction) =>
      transaction
        .insert(lessonProgress)
        .values({ lessonId: 'first', completed: true, lastOpenedAt: new Date(0) }),
    );

    await expect(rows).rejects.toMatchObject(
      matchSqliteError('CHECK constraint failed: lesson_progress_completed'),
    );
  });
});
