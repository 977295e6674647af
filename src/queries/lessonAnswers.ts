import type { UseQueryResult } from '@tanstack/react-query';

import {
  getLessonAnswers,
  recordExerciseAnswer,
  recordItemAnswer,
  type GradedWork,
} from '@/src/database/repositories/lessonAnswers';
import type { ItemAnswer, LessonAnswers } from '@/src/domain/lessonAnswers';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { usePagedQuery } from './databaseQuery';
import { ANSWER_RESOURCES } from './queryKeys';

/** While a new lessonId loads, `data` is that of the previous one and isPlaceholderData is true. */
export function useLessonAnswers(lessonId: string): UseQueryResult<LessonAnswers> {
  return usePagedQuery({
    key: ['lessonAnswers', lessonId],
    read: (reader) => getLessonAnswers(reader, lessonId),
  });
}

export function useRecordItemAnswer(): DatabaseMutation<ItemAnswer> {
  return useDatabaseMutation(recordItemAnswer, [
    'lessonAnswers',
    'lessonProgress',
    ...ANSWER_RESOURCES,
  ]);
}

export function useRecordExerciseAnswer(): DatabaseMutation<GradedWork> {
  return useDatabaseMutation(recordExerciseAnswer, [
    'lessonProgress',
    'exerciseProgress',
    ...ANSWER_RESOURCES,
  ]);
}
