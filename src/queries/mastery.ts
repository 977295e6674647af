import { listMasteryAnswers } from '@/src/database/repositories/answerHistory';
import {
  getCourseMastery,
  listWeakestLessons,
  type CourseMastery,
  type WeakLesson,
} from '@/src/domain/courseMastery';
import type { MasteryAnswer } from '@/src/domain/mastery';
import { useCatalog } from '@/src/services/useCatalog';

import { useStartupQuery, type DatabaseQuery } from './databaseQuery';
import { useCourseProgress } from './lessonProgress';

export const masteryAnswersQuery: DatabaseQuery<MasteryAnswer[]> = {
  key: ['answerEvents', 'mastery'],
  read: listMasteryAnswers,
};

export function useMasteryAnswers(): MasteryAnswer[] {
  return useStartupQuery(masteryAnswersQuery);
}

export function useCourseMastery(): CourseMastery {
  const { lessons } = useCatalog();
  const answers = useMasteryAnswers();
  return getCourseMastery(lessons, answers);
}

/** Returns at most three lessons, weakest first. */
export function useWeakestLessons(): WeakLesson[] {
  const { lessons } = useCatalog();
  const answers = useMasteryAnswers();
  const { completedLessonIds } = useCourseProgress();
  return listWeakestLessons(lessons, answers, completedLessonIds);
}
