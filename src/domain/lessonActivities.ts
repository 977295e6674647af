import type { Exercise } from '@/src/content/exerciseTypes';
import type { ContentBlock } from '@/src/content/types';

import type { LessonAnswers } from './lessonAnswers';

/** A quick check or a task. */
interface ItemActivity {
  type: 'item';
  id: string;
  blockIndex: number;
  isDone: boolean;
  /** `undefined` until the item is answered. */
  isFirstAnswerCorrect: boolean | undefined;
}

interface ExerciseActivity {
  type: 'exercise';
  id: string;
  isDone: boolean;
}

/** One of a lesson's "things to do". */
export type LessonActivity = ItemActivity | ExerciseActivity;

interface LessonState {
  blocks: ContentBlock[];
  exercises: Pick<Exercise, 'id'>[];
  answers: LessonAnswers;
  solvedExerciseIds: ReadonlySet<string>;
}

/** Returns the activities in page order. Answers to items that `blocks` lacks are ignored. */
export function listLessonActivities({
  blocks,
  exercises,
  answers,
  solvedExerciseIds,
}: LessonState): LessonActivity[] {
  const items = blocks.flatMap((block, blockIndex): ItemActivity[] => {
    if (block.type !== 'check' && block.type !== 'task') return [];
    const id = block.type === 'check' ? block.checkId : block.taskId;
    const { isDone = false, isFirstAnswerCorrect } = answers[id] ?? {};
    return [{ type: 'item', id, blockIndex, isDone, isFirstAnswerCorrect }];
  });
  return [
    ...items,
    ...exercises.map(({ id }): ExerciseActivity => ({
      type: 'exercise',
      id,
      isDone: solvedExerciseIds.has(id),
    })),
  ];
}

export interface LessonScore {
  answeredItemCount: number;
  /** Items whose first answer was correct. */
  correctItemCount: number;
  solvedExerciseCount: number;
}

export function getLessonScore(activities: LessonActivity[]): LessonScore {
  const firstResults = activities.flatMap((activity) =>
    activity.type === 'item' ? (activity.isFirstAnswerCorrect ?? []) : [],
  );
  return {
    answeredItemCount: firstResults.length,
    correctItemCount: firstResults.filter(Boolean).length,
    solvedExerciseCount: activities.filter(({ type, isDone }) => type === 'exercise' && isDone)
      .length,
  };
}
