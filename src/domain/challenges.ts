import type { Challenge } from '@/src/content/exerciseTypes';

export interface ChallengeProgress {
  completedLessonIds: ReadonlySet<string>;
  /** See `LearnerLevel`. */
  knownModuleIds: ReadonlySet<string>;
  solvedExerciseIds: ReadonlySet<string>;
}

/** True when the last lesson that `challenge` needs is complete, or is in a known module. */
export function isReadyForChallenge(
  { lessonId, moduleId }: Challenge,
  { completedLessonIds, knownModuleIds }: ChallengeProgress,
): boolean {
  return completedLessonIds.has(lessonId) || knownModuleIds.has(moduleId);
}

/**
 * Returns an unsolved challenge that the learner is ready for: the first after `previous` or,
 * without one, the first of the furthest module. `challenges` is in course order.
 */
export function findNextChallenge(
  challenges: Challenge[],
  progress: ChallengeProgress,
  previous?: Challenge,
): Challenge | undefined {
  const isCandidate = (challenge: Challenge): boolean =>
    challenge !== previous &&
    isReadyForChallenge(challenge, progress) &&
    !progress.solvedExerciseIds.has(challenge.id);
  const candidates = challenges.filter(isCandidate);
  const following = previous && challenges.slice(challenges.indexOf(previous)).find(isCandidate);
  return following ?? candidates.find(({ moduleId }) => moduleId === candidates.at(-1)?.moduleId);
}
