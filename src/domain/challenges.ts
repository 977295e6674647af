import type { Challenge } from '@/src/content/exerciseTypes';

import { groupBy } from './groupBy';

const UPCOMING_COUNT = 6;

export interface ChallengeProgress {
  completedLessonIds: ReadonlySet<string>;
  /** See `LearnerLevel`. */
  knownModuleIds: ReadonlySet<string>;
  solvedExerciseIds: ReadonlySet<string>;
}

/** True when the last lesson that `challenge` needs is complete, or is in a known module. */
function isReadyForChallenge(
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

/** Each challenge is in at most one list. */
export interface ChallengeRecommendations {
  next: Challenge | undefined;
  inProgress: Challenge[];
  /** Unsolved challenges by moduleId, furthest module first. */
  ready: [moduleId: string, challenges: Challenge[]][];
  /** The first UPCOMING_COUNT that the learner is not ready for. */
  upcoming: Challenge[];
  solved: Challenge[];
}

export function recommendChallenges(
  challenges: Challenge[],
  progress: ChallengeProgress,
  inProgressIds: string[],
): ChallengeRecommendations {
  const next = findNextChallenge(challenges, progress);
  const groups = groupBy(challenges, (challenge) => {
    if (challenge === next) return 'next';
    if (progress.solvedExerciseIds.has(challenge.id)) return 'solved';
    if (inProgressIds.includes(challenge.id)) return 'inProgress';
    return isReadyForChallenge(challenge, progress) ? 'ready' : 'upcoming';
  });
  return {
    next,
    inProgress: groups.get('inProgress') ?? [],
    ready: [...groupBy(groups.get('ready') ?? [], ({ moduleId }) => moduleId)].reverse(),
    upcoming: groups.get('upcoming')?.slice(0, UPCOMING_COUNT) ?? [],
    solved: groups.get('solved') ?? [],
  };
}

export function countSolvedChallenges(
  challenges: Challenge[],
  solvedExerciseIds: ReadonlySet<string>,
): { solvedCount: number; total: number } {
  const solvedCount = challenges.filter(({ id }) => solvedExerciseIds.has(id)).length;
  return { solvedCount, total: challenges.length };
}
