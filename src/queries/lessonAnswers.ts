import {
  recordCheckAnswer,
  recordExerciseAnswer,
  type GradedWork,
} from '@/src/database/repositories/lessonAnswers';
import type { QuestionAnswer } from '@/src/domain/answerEvents';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';

export function useRecordCheckAnswer(): DatabaseMutation<QuestionAnswer> {
  return useDatabaseMutation(recordCheckAnswer, ['lessonProgress', 'practiceCards']);
}

export function useRecordExerciseAnswer(): DatabaseMutation<GradedWork> {
  return useDatabaseMutation(recordExerciseAnswer, ['lessonProgress', 'exerciseProgress']);
}
