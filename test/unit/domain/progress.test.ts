import type { Lesson } from '@/src/content/types';
import { getCourseProgress, type LessonProgress } from '@/src/domain/progress';

const LESSONS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'd' }] as Lesson[];

function createRecord(lessonId: string, completed: boolean, openedAtMs: number): LessonProgress {
  return {
    lessonId,
    completed,
    completedAt: null,
    blockIndex: 0,
    scrollOffset: 0,
    lastOpenedAt: new Date(openedAtMs),
  };
}

describe('getCourseProgress', () => {
  it('orders remainingLessons from the last opened lesson, wrapping to skipped ones', () => {
    const progress = getCourseProgress(LESSONS, [
      createRecord('b', true, 1),
      createRecord('c', false, 2),
    ]);

    expect(progress.remainingLessons).toEqual([{ id: 'c' }, { id: 'd' }, { id: 'a' }]);
  });

  it('does not count a completed lesson that the bundle lacks', () => {
    const progress = getCourseProgress(LESSONS, [createRecord('removed', true, 1)]);

    expect(progress.completedLessonIds.size).toBe(0);
  });

  it('skips a last opened lesson that the bundle lacks', () => {
    const progress = getCourseProgress(LESSONS, [
      createRecord('b', false, 1),
      createRecord('removed', false, 2),
    ]);

    expect(progress.lastOpenedLesson).toEqual({ id: 'b' });
  });
});
