import {
  createExerciseEvent,
  createQuestionEvent,
  type ExerciseAnswer,
  type QuestionAnswer,
} from '@/src/domain/answerEvents';
import { getSubmittedCode, type ExerciseWork } from '@/src/domain/exercises';

import type { Transaction } from '../database';
import { insertAnswerEvents } from './answerEvents';
import { markExerciseSolved } from './exerciseProgress';
import { recordLessonOpened } from './lessonProgress';
import { recordMistakes } from './practiceCards';

export async function recordCheckAnswer(
  transaction: Transaction,
  answer: QuestionAnswer,
  now: Date,
): Promise<void> {
  const event = createQuestionEvent('check', answer, now);
  await insertAnswerEvents(transaction, [event]);
  await recordLessonOpened(transaction, event.lessonId, now);
  if (!event.isCorrect) await recordMistakes(transaction, [event.itemId], now);
}

export interface GradedWork extends Omit<ExerciseAnswer, 'code'> {
  work: ExerciseWork;
}

export async function recordExerciseAnswer(
  transaction: Transaction,
  { exercise, work, isCorrect }: GradedWork,
  now: Date,
): Promise<void> {
  const event = createExerciseEvent({ exercise, code: getSubmittedCode(work), isCorrect }, now);
  await insertAnswerEvents(transaction, [event]);
  await recordLessonOpened(transaction, event.lessonId, now);
  if (isCorrect) await markExerciseSolved(transaction, work, now);
}
