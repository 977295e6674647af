import { and, eq, inArray } from 'drizzle-orm';

import {
  createAnswerEvent,
  createExerciseEvent,
  type ExerciseAnswer,
} from '@/src/domain/answerEvents';
import { getSubmittedCode, type ExerciseWork } from '@/src/domain/exercises';
import { summarizeAnswers, type ItemAnswer, type LessonAnswers } from '@/src/domain/lessonAnswers';

import type { Reader, Transaction } from '../database';
import { recordAnswers } from './answerEvents';
import { markExerciseSolved } from './exerciseProgress';
import { recordLessonOpened } from './lessonProgress';
import { answerEvents } from '../schema/answerEvents';

/** Reads only answers given in the lesson, so Practice does not change what it shows. */
export async function getLessonAnswers(reader: Reader, lessonId: string): Promise<LessonAnswers> {
  const { id, itemId, source, response, isCorrect } = answerEvents;
  const answers = await reader
    .select({ id, itemId, source, response, isCorrect })
    .from(answerEvents)
    .where(and(eq(answerEvents.lessonId, lessonId), inArray(source, ['check', 'task'])))
    .orderBy(source, id);
  return summarizeAnswers(answers);
}

export async function recordItemAnswer(
  transaction: Transaction,
  answer: ItemAnswer,
  now: Date,
): Promise<void> {
  await recordAnswers(transaction, [createAnswerEvent(answer, now)]);
  await recordLessonOpened(transaction, answer.lessonId, now);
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
  await recordAnswers(transaction, [event]);
  // A challenge is outside its lesson, so it does not move Continue.
  if (exercise.kind === 'lesson') await recordLessonOpened(transaction, event.lessonId, now);
  if (isCorrect) await markExerciseSolved(transaction, work, now);
}
