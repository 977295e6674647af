import {
  listLessonProgress,
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
  type LessonCompletion,
  type ScrollPosition,
} from '@/src/database/repositories/lessonProgress';
import { getCourseProgress, type CourseProgress, type LessonProgress } from '@/src/domain/progress';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const lessonProgressQuery: DatabaseQuery<LessonProgress[]> = {
  key: ['lessonProgress'],
  read: listLessonProgress,
};

export function useCourseProgress(): CourseProgress {
  const { lessons } = useCatalog();
  const records = useStartupQuery(lessonProgressQuery);
  return getCourseProgress(lessons, records);
}

export function useLessonProgress(lessonId: string): LessonProgress | undefined {
  return useStartupQuery(lessonProgressQuery).find((record) => record.lessonId === lessonId);
}

export function useRecordLessonOpened(): DatabaseMutation<string> {
  return useDatabaseMutation(recordLessonOpened, ['lessonProgress']);
}

export function useSetLessonCompletion(): DatabaseMutation<LessonCompletion> {
  return useDatabaseMutation(setLessonCompletion, ['lessonProgress', 'practiceCards']);
}

export function useSaveScrollPosition(): DatabaseMutation<ScrollPosition> {
  return useDatabaseMutation(saveScrollPosition, ['lessonProgress']);
}
