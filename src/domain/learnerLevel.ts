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
  highScores: HighScore[];
}

export interface LearnerLevel extends Pick<LevelEvidence, 'placementLevel'> {
  completedModuleIds: ReadonlySet<string>;
  /** The modules that are complete, below placementLevel, or covered by a high score. */
  knownModuleIds: ReadonlySet<string>;
  /** What Continue opens. `undefined` when every lesson is complete or skipped as known. */
  nextLesson: Lesson | undefined;
  /** The furthest lessons that are complete or known, or nextLesson if there are none. */
  levelLessons: Lesson[];
}

function listTestedModuleIds(catalog: Catalog, highScores: HighScore[]): string[] {
  return highScores.flatMap(({ testId }) => catalog.findTest(testId)?.moduleIds ?? []);
}

/**
 * Returns the first remaining lesson outside knownModuleIds. The learner chose to study from
 * lastOpenedLesson on, so there only a later high score skips a module.
 */
function findNextLesson(
  catalog: Catalog,
  { remainingLessons, lastOpenedLesson, lastOpenedAt }: CourseProgress,
  knownModuleIds: ReadonlySet<string>,
  highScores: HighScore[],
): Lesson | undefined {
  const { lessons } = catalog;
  const laterScores = highScores.filter(
    ({ submittedAt }) => lastOpenedAt && submittedAt > lastOpenedAt,
  );
  const laterModuleIds = new Set(listTestedModuleIds(catalog, laterScores));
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
  { placementLevel, highScores }: LevelEvidence,
): LearnerLevel {
  const moduleIds = catalog.modules.map(({ id }) => id);
  const incompleteModuleIds = new Set(progress.remainingLessons.map(({ moduleId }) => moduleId));
  const completedModuleIds = new Set(moduleIds.filter((id) => !incompleteModuleIds.has(id)));
  const knownModuleIds = new Set([
    ...completedModuleIds,
    ...moduleIds.slice(0, (placementLevel ?? 1) - 1),
    ...listTestedModuleIds(catalog, highScores),
  ]);
  const nextLesson = findNextLesson(catalog, progress, knownModuleIds, highScores);
  const knownLessons = catalog.lessons.filter(
    ({ id, moduleId }) => progress.completedLessonIds.has(id) || knownModuleIds.has(moduleId),
  );
  const levelLessons =
    knownLessons.length === 0 && nextLesson
      ? [nextLesson]
      : knownLessons.slice(-LEVEL_LESSON_COUNT);
  return { placementLevel, completedModuleIds, knownModuleIds, nextLesson, levelLessons };
}
