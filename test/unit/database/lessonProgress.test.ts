import type { Transaction } from '@/src/database/database';
import {
  listLessonProgress,
  recordLessonOpened,
  saveScrollPosition,
} from '@/src/database/repositories/lessonProgress';
import { lessonProgress } from '@/src/database/schema/lessonProgress';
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

  it('stores an overscroll as offset 0', async () => {
    const rows = await listRowsAfter(async (transaction) => {
      await recordLessonOpened(transaction, 'first', new Date(5000));
      await saveScrollPosition(transaction, { lessonId: 'first', scrollOffset: -30 });
    });

    expect(rows).toMatchObject([{ scrollOffset: 0 }]);
  });

  it('creates no row for a scroll position', async () => {
    const rows = await listRowsAfter((transaction) =>
      saveScrollPosition(transaction, { lessonId: 'first', scrollOffset: 100 }),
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
