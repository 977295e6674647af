import { omitFields } from '@/scripts/content/bundle/omitFields';
import { CHALLENGE_DIFFICULTIES } from '@/scripts/content/source/exerciseSchemas';
import type { ContentSource } from '@/scripts/content/source/types';
import type { Exercise } from '@/src/content/exerciseTypes';

/** Returns the lessons' exercises, then the challenges by lesson and difficulty. */
export function convertExercises({ exercises, lessons }: ContentSource): Exercise[] {
  const lessonIds = lessons.map(({ id }) => id);
  const lessonExercises = exercises
    .filter((exercise) => exercise.kind === 'lesson')
    .map((exercise) => omitFields(exercise, ['location', 'equivalentMutants']));
  const challenges = exercises
    .filter((exercise) => exercise.kind !== 'lesson')
    .map((challenge) => omitFields(challenge, ['location', 'previews', 'equivalentMutants']))
    .sort(
      (first, second) =>
        lessonIds.indexOf(first.lessonId) - lessonIds.indexOf(second.lessonId) ||
        CHALLENGE_DIFFICULTIES.indexOf(first.difficulty) -
          CHALLENGE_DIFFICULTIES.indexOf(second.difficulty),
    );
  return [...lessonExercises, ...challenges];
}
