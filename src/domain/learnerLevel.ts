import type { Catalog } from '@/src/content/catalog';
import type { Lesson } from '@/src/content/types';

import type { CourseProgress } from './progress';

/** A test score of 90% or more shows that the learner knows the test's modules. */
export const HIGH_SCORE = 18;

const LEVEL_LESSON_COUNT = 10;

/** A test's latest attempt with at least HIGH_SCORE. */
export interface HighScore {
  testId: string;
  submittedAt: Date;
}

export interface LevelEvidence {
  /** The `level` of the latest finished placement. */
  placementLevel: number | null;
  /** When that placement finished. Null if there is none, or if it is dated in the future. */
  placedAt: Date | null;
  highScores: HighScore[];
}

export interface LearnerLevel extends Pick<LevelEvidence, 'placementLevel'> {
  completedModuleIds: ReadonlySet<string>;
  /** The modules that are complete, below placementLevel, or covered by a high score. */
  knownModuleIds: ReadonlySet<string>;
  /** What Continue opens. `undefined` when every lesson is complete or skipped as known. */
  nextLesson: Lesson | undefined;
  /** The lessons that are complete or known, or nextLesson if there are none. */
  practiceLessons: Lesson[];
  /** The last LEVEL_LESSON_COUNT of practiceLessons. */
  levelLessons: Lesson[];
}

/** Returns the modules that are below placementLevel or covered by a high score. */
function listAssessedModuleIds(
  catalog: Catalog,
  { placementLevel, highScores }: LevelEvidence,
): string[] {
  return [
    ...catalog.modules.slice(0, (placementLevel ?? 1) - 1).map(({ id }) => id),
    ...highScores.flatMap(({ testId }) => catalog.findTest(testId)?.moduleIds ?? []),
  ];
}

function getEvidenceAfter(evidence: LevelEvidence, time: Date): LevelEvidence {
  const highScores = evidence.highScores.filter(({ submittedAt }) => submittedAt > time);
  return evidence.placedAt && evidence.placedAt > time
    ? { ...evidence, highScores }
    : { placementLevel: null, placedAt: null, highScores };
}

/**
 * Returns the first remaining lesson outside knownModuleIds. The learner chose to study from
 * lastOpenedLesson on, so there only a later placement or high score skips a module.
 */
function findNextLesson(
  catalog: Catalog,
  { remainingLessons, lastOpenedLesson, lastOpenedAt }: CourseProgress,
  knownModuleIds: ReadonlySet<string>,
  evidence: LevelEvidence,
): Lesson | undefined {
  const { lessons } = catalog;
  const laterEvidence = lastOpenedAt ? getEvidenceAfter(evidence, lastOpenedAt) : evidence;
  const laterModuleIds = new Set(listAssessedModuleIds(catalog, laterEvidence));
  const lastOpenedIndex = lastOpenedLesson ? lessons.indexOf(lastOpenedLesson) : lessons.length;
  return remainingLessons.find((lesson) => {
    const skippedModuleIds =
      lessons.indexOf(lesson) < lastOpenedIndex ? knownModuleIds : laterModuleIds;
    return !skippedModuleIds.has(lesson.moduleId);
  });
}

export function getLearnerLevel(
  catalog: Catalog,
  progress: CourseProgress,
  evidence: LevelEvidence,
): LearnerLevel {
  const { placementLevel } = evidence;
  const moduleIds = catalog.modules.map(({ id }) => id);
  const incompleteModuleIds = new Set(progress.remainingLessons.map(({ moduleId }) => moduleId));
  const completedModuleIds = new Set(moduleIds.filter((id) => !incompleteModuleIds.has(id)));
  const knownModuleIds = new Set([
    ...completedModuleIds,
    ...listAssessedModuleIds(catalog, evidence),
  ]);
  const nextLesson = findNextLesson(catalog, progress, knownModuleIds, evidence);
  const knownLessons = catalog.lessons.filter(
    ({ id, moduleId }) => progress.completedLessonIds.has(id) || knownModuleIds.has(moduleId),
  );
  const practiceLessons = knownLessons.length === 0 && nextLesson ? [nextLesson] : knownLessons;
  return {
    placementLevel,
    completedModuleIds,
    knownModuleIds,
    nextLesson,
    practiceLessons,
    levelLessons: practiceLessons.slice(-LEVEL_LESSON_COUNT),
  };
}
