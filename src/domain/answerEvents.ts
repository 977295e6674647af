import type { Exercise, Question } from '@/src/content/types';
import { toLocalDate, type LocalDate } from '@/src/time/localDate';
import { toWallClock } from '@/src/time/wallClock';

export type AnswerSource =
  'check' | 'task' | 'test' | 'daily' | 'practice' | 'placement' | 'exercise';

/** One graded answer. */
export interface AnswerEvent {
  /** The id of the question or exercise. */
  itemId: string;
  lessonId: string;
  source: AnswerSource;
  /** An index into the question's options, or the submitted code. Null when it is unknown. */
  response: number | string | null;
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
  exercise: Pick<Exercise, 'id' | 'lessonId'>;
  code: string | null;
  isCorrect: boolean;
}

export function createQuestionEvent(
  source: AnswerSource,
  { question, chosenIndex }: QuestionAnswer,
  answeredAt: Date,
): AnswerEvent {
  return {
    itemId: question.id,
    lessonId: question.lessonId,
    source,
    response: chosenIndex,
    isCorrect: chosenIndex === question.correctIndex,
    answeredAt,
    localDate: toLocalDate(toWallClock(answeredAt)),
  };
}

export function createExerciseEvent(
  { exercise, code, isCorrect }: ExerciseAnswer,
  answeredAt: Date,
): AnswerEvent {
  return {
    itemId: exercise.id,
    lessonId: exercise.lessonId,
    source: 'exercise',
    response: code,
    isCorrect,
    answeredAt,
    localDate: toLocalDate(toWallClock(answeredAt)),
  };
}
