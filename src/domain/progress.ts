import type { Lesson } from '@/src/content/types';

import type { ReadingPosition } from './readingPosition';

export interface LessonProgress extends ReadingPosition {
  lessonId: string;
  completed: boolean;
  completedAt: Date | null;
  lastOpenedAt: Date;
}

export interface CourseProgress {
  openedLessonIds: ReadonlySet<string>;
  completedLessonIds: ReadonlySet<string>;
  lastOpenedLesson: Lesson | undefined;
  lastOpenedAt: Date | undefined;
  /** Incomplete lessons in course order from lastOpenedLesson on, then those before it. */
  remainingLessons: Lesson[];
}

/** Records whose lessonId is not in `lessons` are ignored. */
export function getCourseProgress(lessons: Lesson[], records: LessonProgress[]): CourseProgress {
  const lessonIds = new Set(lessons.map((lesson) => lesson.id));
  const newestFirst = records
    .filter((record) => lessonIds.has(record.lessonId))
    .sort((left, right) => right.lastOpenedAt.getTime() - left.lastOpenedAt.getTime());
  const openedLessonIds = new Set(newestFirst.map((record) => record.lessonId));
  const completedLessonIds = new Set(
    newestFirst.filter((record) => record.completed).map((record) => record.lessonId),
  );
  const lastOpenedLesson = lessons.find((lesson) => lesson.id === newestFirst[0]?.lessonId);
  const startIndex = lastOpenedLesson ? lessons.indexOf(lastOpenedLesson) : 0;
  const remainingLessons = [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)].filter(
    (lesson) => !completedLessonIds.has(lesson.id),
  );
  const lastOpenedAt = newestFirst[0]?.lastOpenedAt;
  return { openedLessonIds, completedLessonIds, lastOpenedLesson, lastOpenedAt, remainingLessons };
}

export function countCompletedLessons(lessons: Lesson[], progress: CourseProgress): number {
  return lessons.filter((lesson) => progress.completedLessonIds.has(lesson.id)).length;
}

/** True when completing `lesson` completes its module. */
export function isLastRemainingInModule(lesson: Lesson, progress: CourseProgress): boolean {
  return progress.remainingLessons.every(
    ({ id, moduleId }) => id === lesson.id || moduleId !== lesson.moduleId,
  );
}
