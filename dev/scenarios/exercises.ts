import type { Exercise } from '@/src/content/exerciseTypes';
import type { Transaction } from '@/src/database/database';
import { recordExerciseAnswer } from '@/src/database/repositories/lessonAnswers';
import { restoreWork } from '@/src/domain/exercises';
import type { Services } from '@/src/services/services';

export async function seedSolvedExercise(
  transaction: Transaction,
  exercise: Exercise,
  now: Date,
): Promise<void> {
  const work = restoreWork(exercise, { work: undefined, lastMode: 'editor' });
  const answer = { exercise, work: { ...work, code: exercise.solutionCode }, isCorrect: true };
  await recordExerciseAnswer(transaction, answer, now);
}

/** Solves the first `solvedCount` exercises of the course. */
export async function seedSolvedExercises(
  transaction: Transaction,
  { catalog, clock }: Services,
  solvedCount: number,
): Promise<void> {
  for (const exercise of catalog.exercises.slice(0, solvedCount)) {
    await seedSolvedExercise(transaction, exercise, clock.getNow());
  }
}
