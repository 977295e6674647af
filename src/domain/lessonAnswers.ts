import type { AnswerEvent } from './answerEvents';

/** An answer to an item of a lesson, which is a quick check or a task. */
export interface ItemAnswer extends Pick<
  AnswerEvent,
  'itemId' | 'lessonId' | 'response' | 'isCorrect'
> {
  source: 'check' | 'task';
}

export interface StoredAnswer extends Pick<
  AnswerEvent,
  'itemId' | 'source' | 'response' | 'isCorrect'
> {
  id: number;
}

export interface ItemProgress {
  latestAnswer: StoredAnswer;
  /** Stays true after a later incorrect answer. */
  isDone: boolean;
  isFirstAnswerCorrect: boolean;
}

/** The progress of each answered item, by itemId. */
export type LessonAnswers = Partial<Record<string, ItemProgress>>;

/** True for a task's "Show me". */
export function isSolutionRequest({ source, response }: StoredAnswer): boolean {
  return source === 'task' && response === null;
}

/** Any answer completes a quick check, because its feedback shows the correct option. */
function isConclusive(answer: StoredAnswer): boolean {
  return answer.source === 'check' || answer.isCorrect || isSolutionRequest(answer);
}

/** The `answers` to each item must be in ascending order of id. */
export function summarizeAnswers(answers: StoredAnswer[]): LessonAnswers {
  const progressByItemId = new Map<string, ItemProgress>();
  for (const answer of answers) {
    const previous = progressByItemId.get(answer.itemId);
    progressByItemId.set(answer.itemId, {
      latestAnswer: answer,
      isDone: isConclusive(answer) || (previous?.isDone ?? false),
      isFirstAnswerCorrect: previous?.isFirstAnswerCorrect ?? answer.isCorrect,
    });
  }
  return Object.fromEntries(progressByItemId);
}
