import type { Exercise } from '@/src/content/exerciseTypes';
import type { Question } from '@/src/content/types';
import { toLocalDate, type LocalDate } from '@/src/time/localDate';
import { toWallClock } from '@/src/time/wallClock';

/** `review` is the due review, and `practice` any other round. */
export type AnswerSource =
  'check' | 'task' | 'test' | 'daily' | 'practice' | 'review' | 'placement' | 'exercise';

/** An option index, typed text or code, or the choices of a task that has several. */
export type AnswerResponse = number | string | (number | string)[];

/** One graded answer. */
export interface AnswerEvent {
  /** The id of the question, task or exercise. */
  itemId: string;
  lessonId: string;
  source: AnswerSource;
  /** Null for a task's "Show me" and placement's "I don't know". Otherwise null means unknown. */
  response: AnswerResponse | null;
  isCorrect: boolean;
  answeredAt: Date;
  localDate: LocalDate;
  /** Set only when `source` is `test`. */
  attemptId?: string | null;
}

export interface QuestionAnswer {
  question: Pick<Question, 'id' | 'lessonId' | 'correctIndex'>;
  chosenIndex: number | null;
}

export interface ExerciseAnswer {
  exercise: Pick<Exercise, 'id' | 'lessonId' | 'kind'>;
  code: string;
  isCorrect: boolean;
}

export function createAnswerEvent(
  answer: Omit<AnswerEvent, 'answeredAt' | 'localDate'>,
  answeredAt: Date,
): AnswerEvent {
  return { ...answer, answeredAt, localDate: toLocalDate(toWallClock(answeredAt)) };
}

export function createQuestionEvent(
  source: AnswerSource,
  { question, chosenIndex }: QuestionAnswer,
  answeredAt: Date,
): AnswerEvent {
  const isCorrect = chosenIndex === question.correctIndex;
  return createAnswerEvent(
    { itemId: question.id, lessonId: question.lessonId, source, response: chosenIndex, isCorrect },
    answeredAt,
  );
}

export function createExerciseEvent(
  { exercise: { id, lessonId }, code, isCorrect }: ExerciseAnswer,
  answeredAt: Date,
): AnswerEvent {
  return createAnswerEvent(
    { itemId: id, lessonId, source: 'exercise', response: code, isCorrect },
    answeredAt,
  );
}
