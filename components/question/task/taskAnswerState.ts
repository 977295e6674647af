import type { Task } from '@/src/content/taskTypes';
import type { StoredAnswer } from '@/src/domain/lessonAnswers';

import type { ItemAnswerState } from '../useItemAnswer';

/** What a task card needs from the screen that stores its answers. */
export interface TaskAnswerState extends Omit<ItemAnswerState, 'latestAnswer' | 'pendingResponse'> {
  latestAnswer: Pick<StoredAnswer, 'id' | 'response' | 'isCorrect'> | undefined;
}

export interface TaskProps<Kind extends Task = Task> {
  task: Kind;
  answerState: TaskAnswerState;
}

/** A finished task shows its solution and accepts no answer until it is retried. */
export function isTaskFinished({ latestAnswer, isSolutionShown }: TaskAnswerState): boolean {
  return isSolutionShown || latestAnswer?.isCorrect === true;
}
