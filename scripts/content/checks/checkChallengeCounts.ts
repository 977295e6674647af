import { checkRange, type Violation } from '@/scripts/content/problems';
import type { ContentSource, SourceChallenge } from '@/scripts/content/source/types';

const CHALLENGE_COUNT = 216;
const MIN_CLASSIC_COUNT = 30;
const MIN_COUNTS_BY_KIND = { write: 100, debug: 36, build: 18, drawing: 24 };
const MIN_FIRST_MODULE_COUNT = 4;
const MIN_MODULE_COUNT = 8;

export function checkChallengeCounts({ exercises, modules }: ContentSource): Violation[] {
  const challenges = exercises.filter((exercise) => exercise.kind !== 'lesson');

  function checkMinimum(
    isCounted: (challenge: SourceChallenge) => boolean,
    minimum: number,
    unit: string,
  ): Violation[] {
    return checkRange(challenges.filter(isCounted).length, [minimum, Infinity], 'count', unit);
  }

  return [
    ...checkRange(challenges.length, [CHALLENGE_COUNT, CHALLENGE_COUNT], 'count', 'challenges'),
    ...checkMinimum(({ isClassic }) => isClassic, MIN_CLASSIC_COUNT, 'classic challenges'),
    ...Object.entries(MIN_COUNTS_BY_KIND).flatMap(([kind, minimum]) =>
      checkMinimum((challenge) => challenge.kind === kind, minimum, `${kind} challenges`),
    ),
    ...modules.flatMap(({ id, order }) =>
      checkMinimum(
        ({ moduleId }) => moduleId === id,
        order === 1 ? MIN_FIRST_MODULE_COUNT : MIN_MODULE_COUNT,
        `challenges in module "${id}"`,
      ),
    ),
  ];
}
