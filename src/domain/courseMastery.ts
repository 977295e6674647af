import type { Catalog } from '@/src/content/catalog';
import type { Lesson, Module } from '@/src/content/types';

import { groupBy } from './groupBy';
import {
  getMastery,
  MIN_STRONG_SCORE,
  type Mastery,
  type MasteryAnswer,
  type MasteryLevel,
} from './mastery';

const MAX_WEAK_LESSON_COUNT = 3;
const MAX_TOPIC_CHANGE_COUNT = 3;

export interface CourseMastery {
  getLessonMastery: (lessonId: string) => Mastery;
  getModuleMastery: (moduleId: string) => Mastery;
}

export interface WeakLesson {
  lesson: Lesson;
  mastery: Mastery;
}

/** `answers` are oldest first. One whose lessonId is not in `lessons` counts for no module. */
export function getCourseMastery(lessons: Lesson[], answers: MasteryAnswer[]): CourseMastery {
  const moduleIds = new Map(lessons.map(({ id, moduleId }) => [id, moduleId]));
  const lessonsByModule = groupBy(lessons, ({ moduleId }) => moduleId);
  const answersByLesson = groupBy(answers, ({ lessonId }) => lessonId);
  const answersByModule = groupBy(answers, ({ lessonId }) => moduleIds.get(lessonId));
  return {
    getLessonMastery: (lessonId) => getMastery(answersByLesson.get(lessonId) ?? []),
    getModuleMastery: (moduleId) =>
      getMastery(answersByModule.get(moduleId) ?? [], lessonsByModule.get(moduleId)?.length),
  };
}

/** Answers in Daily and placement do not count, because the learner does not choose their topics. */
export function getStudiedLessonIds(
  completedLessonIds: ReadonlySet<string>,
  answers: MasteryAnswer[],
): ReadonlySet<string> {
  const lessonIds = new Set(completedLessonIds);
  for (const { lessonId, source } of answers) {
    if (source !== 'daily' && source !== 'placement') lessonIds.add(lessonId);
  }
  return lessonIds;
}

/** Laplace smoothing, so that a single miss ranks as less weak than five misses in six answers. */
function getSmoothedScore({ score, answerCount }: Mastery): number {
  return (score * answerCount + 1) / (answerCount + 2);
}

/** Returns the studied lessons whose score is furthest below Strong, weakest first. */
export function listWeakestLessons(
  lessons: Lesson[],
  answers: MasteryAnswer[],
  completedLessonIds: ReadonlySet<string>,
): WeakLesson[] {
  const { getLessonMastery } = getCourseMastery(lessons, answers);
  const studiedLessonIds = getStudiedLessonIds(completedLessonIds, answers);
  return lessons
    .filter(({ id }) => studiedLessonIds.has(id))
    .map((lesson) => ({ lesson, mastery: getLessonMastery(lesson.id) }))
    .filter(({ mastery }) => mastery.level !== 'new' && mastery.score < MIN_STRONG_SCORE)
    .sort((left, right) => getSmoothedScore(left.mastery) - getSmoothedScore(right.mastery))
    .slice(0, MAX_WEAK_LESSON_COUNT);
}

export interface TopicChange {
  /** The title of the lesson or module. */
  title: string;
  module: Module;
  mastery: Mastery;
  previousLevel: MasteryLevel;
}

/** Returns no change when the round did not affect the mastery, as with retries on the same date. */
function compareMastery(
  topic: Pick<TopicChange, 'title' | 'module'>,
  previous: Mastery,
  current: Mastery,
): TopicChange[] {
  const isUnchanged =
    previous.level === current.level &&
    previous.score === current.score &&
    previous.answerCount === current.answerCount;
  return isUnchanged ? [] : [{ ...topic, mastery: current, previousLevel: previous.level }];
}

/**
 * Reports a round over lessonIds by lesson, or by module when it has over MAX_TOPIC_CHANGE_COUNT
 * lessons. With more modules than that, it reports only those whose level changed.
 */
export function listTopicChanges(
  catalog: Pick<Catalog, 'lessons' | 'getModule'>,
  lessonIds: string[],
  previous: CourseMastery,
  current: CourseMastery,
): TopicChange[] {
  const lessons = catalog.lessons.filter(({ id }) => lessonIds.includes(id));
  if (lessons.length <= MAX_TOPIC_CHANGE_COUNT) {
    return lessons.flatMap(({ id, title, moduleId }) =>
      compareMastery(
        { title, module: catalog.getModule(moduleId) },
        previous.getLessonMastery(id),
        current.getLessonMastery(id),
      ),
    );
  }
  const modules = new Set(lessons.map(({ moduleId }) => catalog.getModule(moduleId)));
  const changes = [...modules].flatMap((module) =>
    compareMastery(
      { title: module.title, module },
      previous.getModuleMastery(module.id),
      current.getModuleMastery(module.id),
    ),
  );
  if (changes.length <= MAX_TOPIC_CHANGE_COUNT) return changes;
  return changes
    .filter(({ mastery, previousLevel }) => mastery.level !== previousLevel)
    .slice(0, MAX_TOPIC_CHANGE_COUNT);
}
