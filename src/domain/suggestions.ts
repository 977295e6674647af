import type { Catalog } from '@/src/content/catalog';
import type { Challenge, Exercise } from '@/src/content/exerciseTypes';
import type { Project } from '@/src/content/types';
import type { LocalDate } from '@/src/time/localDate';

import { findNextChallenge, type ChallengeProgress } from './challenges';
import { listWeakestLessons, type WeakLesson } from './courseMastery';
import type { LearnerLevel } from './learnerLevel';
import type { MasteryAnswer } from './mastery';
import { isReadyForProject } from './projects';
import { shuffleItems } from './shuffle';
import { findSuggestedTest, type TestStatus } from './testStatus';

const MAX_SUGGESTION_COUNT = 3;

/** The review already covers a single mistake. */
const MIN_WEAK_TOPIC_MISTAKE_COUNT = 2;

export type Suggestion =
  | { type: 'review'; dueCount: number }
  | { type: 'unfinishedExercise'; exercise: Exercise }
  | { type: 'test'; status: TestStatus }
  | { type: 'project'; project: Project }
  | ({ type: 'weakTopic' } & WeakLesson)
  | { type: 'challenge'; challenge: Challenge }
  | { type: 'mixedRound' };

export interface SuggestionContext {
  catalog: Catalog;
  today: LocalDate;
  level: LearnerLevel;
  progress: ChallengeProgress;
  /** The number of items that remain in today's review. */
  dueCount: number;
  /** In course order. */
  testStatuses: TestStatus[];
  /** The most recently started first. */
  inProgressExerciseIds: string[];
  startedProjectIds: string[];
  /** Oldest first. */
  answers: MasteryAnswer[];
}

function suggestUnfinishedWork(context: SuggestionContext): Suggestion | undefined {
  const status = context.testStatuses.find(({ attemptInProgress }) => attemptInProgress);
  if (status) return { type: 'test', status };
  const [exerciseId] = context.inProgressExerciseIds;
  if (exerciseId === undefined) return undefined;
  return { type: 'unfinishedExercise', exercise: context.catalog.getExercise(exerciseId) };
}

function suggestNewTest({ testStatuses, level }: SuggestionContext): Suggestion | undefined {
  const status = findSuggestedTest(testStatuses, level);
  return status && !status.attemptInProgress ? { type: 'test', status } : undefined;
}

/** Reading a project stores nothing, so the date selects among those that are not started. */
function suggestProject(context: SuggestionContext): Suggestion | undefined {
  const { catalog, level, startedProjectIds, today } = context;
  const project = shuffleItems(catalog.projects, today).find(
    (candidate) =>
      !startedProjectIds.includes(candidate.id) && isReadyForProject(candidate, catalog, level),
  );
  return project && { type: 'project', project };
}

/** Skips a lesson that was practised today, because repeated items do not change its mastery. */
function suggestWeakTopic(context: SuggestionContext): Suggestion | undefined {
  const { catalog, answers, progress, today } = context;
  const practisedLessonIds = answers
    .filter(({ source, localDate }) => source === 'practice' && localDate === today)
    .map(({ lessonId }) => lessonId);
  const weakLesson = listWeakestLessons(catalog.lessons, answers, progress.completedLessonIds).find(
    ({ lesson, mastery: { answerCount, correctCount } }) =>
      answerCount - correctCount >= MIN_WEAK_TOPIC_MISTAKE_COUNT &&
      !practisedLessonIds.includes(lesson.id),
  );
  return weakLesson && { type: 'weakTopic', ...weakLesson };
}

function suggestChallenge(context: SuggestionContext): Suggestion | undefined {
  const { catalog, progress, inProgressExerciseIds } = context;
  const candidates = catalog.challenges.filter(({ id }) => !inProgressExerciseIds.includes(id));
  const challenge = findNextChallenge(candidates, progress);
  return challenge && { type: 'challenge', challenge };
}

/**
 * Returns at most MAX_SUGGESTION_COUNT suggestions of distinct types. The review and unfinished
 * work come first. The date orders the others, so that an ignored one does not hide the rest.
 */
export function listSuggestions(context: SuggestionContext): Suggestion[] {
  const { dueCount, progress, today } = context;
  const review: Suggestion | undefined = dueCount > 0 ? { type: 'review', dueCount } : undefined;
  const newWork = [
    suggestNewTest(context) ?? suggestProject(context),
    suggestWeakTopic(context),
    suggestChallenge(context),
  ];
  const suggestions = [review, suggestUnfinishedWork(context), ...shuffleItems(newWork, today)]
    .filter((suggestion) => suggestion !== undefined)
    .slice(0, MAX_SUGGESTION_COUNT);
  const hasKnownLessons = progress.completedLessonIds.size > 0 || progress.knownModuleIds.size > 0;
  return suggestions.length === 0 && hasKnownLessons ? [{ type: 'mixedRound' }] : suggestions;
}
