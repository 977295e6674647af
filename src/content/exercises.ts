import type { Challenge, Exercise, ExerciseCase } from './exerciseTypes';

export function isChallenge(exercise: Exercise): exercise is Challenge {
  return exercise.kind !== 'lesson';
}

/** True for a case that requires or forbids a construct, and does not run the program. */
export function isConstructCase({ description }: ExerciseCase): boolean {
  return description !== undefined;
}

/** Returns the first paragraph of `task`, which is inline Markdown. */
export function getTaskSummary({ task }: Pick<Exercise, 'task'>): string {
  return task.replace(/\n\n[^]*/, '');
}
