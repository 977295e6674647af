import { eq, max } from 'drizzle-orm';

import type { LessonProgress } from '@/src/domain/progress';
import type { ReadingPosition } from '@/src/domain/readingPosition';

import type { Reader, Transaction } from '../database';
import { scheduleLessonReview } from './practiceCards';
import { lessonProgress } from '../schema/lessonProgress';

export async function listLessonProgress(reader: Reader): Promise<LessonProgress[]> {
  return reader.select().from(lessonProgress);
}

/** Makes `lessonId` the last opened lesson, even when the clock has been set back. */
export async function recordLessonOpened(
  transaction: Transaction,
  lessonId: string,
  now: Date,
): Promise<void> {
  const latest = await transaction
    .select({ openedAt: max(lessonProgress.lastOpenedAt) })
    .from(lessonProgress)
    .get();
  const lastOpenedAt = new Date(Math.max(now.getTime(), (latest?.openedAt?.getTime() ?? 0) + 1));
  await transaction
    .insert(lessonProgress)
    .values({ lessonId, lastOpenedAt })
    .onConflictDoUpdate({ target: lessonProgress.lessonId, set: { lastOpenedAt } });
}

export interface LessonCompletion {
  lessonId: string;
  completed: boolean;
}

export async function setLessonCompletion(
  transaction: Transaction,
  { lessonId, completed }: LessonCompletion,
  now: Date,
): Promise<void> {
  await recordLessonOpened(transaction, lessonId, now);
  await transaction
    .update(lessonProgress)
    .set({ completed, completedAt: completed ? now : null })
    .where(eq(lessonProgress.lessonId, lessonId));
  if (completed) await scheduleLessonReview(transaction, lessonId, now);
}

export interface ScrollPosition extends ReadingPosition {
  lessonId: string;
}

/** Updates only: a lesson screen that closes after Reset progress must not recreate its row. */
export async function saveScrollPosition(
  transaction: Transaction,
  { lessonId, blockIndex, scrollOffset }: ScrollPosition,
): Promise<void> {
  await transaction
    .update(lessonProgress)
    .set({ blockIndex, scrollOffset })
    .where(eq(lessonProgress.lessonId, lessonId));
}
