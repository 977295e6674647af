import type { AnswerEvent, AnswerSource } from './answerEvents';
import { groupBy } from './groupBy';

/** The number of most recent counted answers that decide a mastery. */
export const MASTERY_WINDOW_SIZE = 20;

/**
 * Failed checks are a normal part of writing a program, and placement asks about unread lessons
 * without revealing the answers.
 */
export const UNCOUNTED_SOURCES: AnswerSource[] = ['exercise', 'placement'];

/** The weight of an answer relative to the next newer one. */
const RECENCY_DECAY = 0.9;
const MIN_GETTING_THERE_SCORE = 0.55;
export const MIN_STRONG_SCORE = 0.85;
const MIN_STRONG_ITEM_COUNT = 4;

export type MasteryLevel = 'new' | 'needsWork' | 'gettingThere' | 'strong';

export type MasteryAnswer = Pick<
  AnswerEvent,
  'itemId' | 'lessonId' | 'source' | 'isCorrect' | 'localDate'
>;

export type RatedAnswer = Pick<AnswerEvent, 'itemId' | 'lessonId' | 'isCorrect'>;

export interface Mastery {
  level: MasteryLevel;
  /** The recency-weighted fraction of correct answers, in the range [0, 1]. */
  score: number;
  /** At most MASTERY_WINDOW_SIZE. */
  answerCount: number;
  correctCount: number;
}

/** Keeps the first answer to each item on each date. "Show me" is stored as an incorrect answer. */
function listCountedAnswers(answers: MasteryAnswer[]): MasteryAnswer[] {
  const firstAnswers = new Map<string, MasteryAnswer>();
  for (const answer of answers) {
    if (UNCOUNTED_SOURCES.includes(answer.source)) continue;
    const key = `${answer.localDate} ${answer.itemId}`;
    if (!firstAnswers.has(key)) firstAnswers.set(key, answer);
  }
  return [...firstAnswers.values()];
}

function getWeightedScore(answers: RatedAnswer[]): number {
  let correctWeight = 0;
  let totalWeight = 0;
  for (const { isCorrect } of answers.slice(-MASTERY_WINDOW_SIZE)) {
    correctWeight = correctWeight * RECENCY_DECAY + Number(isCorrect);
    totalWeight = totalWeight * RECENCY_DECAY + 1;
  }
  return correctWeight / totalWeight;
}

function hasStrongCoverage(answers: RatedAnswer[], lessonCount: number): boolean {
  const correctItemIds = answers.filter(({ isCorrect }) => isCorrect).map(({ itemId }) => itemId);
  const answersByLesson = groupBy(answers, ({ lessonId }) => lessonId);
  const lessonScores = [...answersByLesson.values()].map(getWeightedScore);
  return (
    new Set(correctItemIds).size >= MIN_STRONG_ITEM_COUNT &&
    lessonScores.filter((score) => score >= MIN_STRONG_SCORE).length >= lessonCount
  );
}

/**
 * Rates `answers`, oldest first. `strong` requires correct answers to several items, and
 * MIN_STRONG_SCORE both overall and in each of `lessonCount` lessons.
 */
export function rateAnswers(answers: RatedAnswer[], lessonCount = 1): Mastery {
  const recentAnswers = answers.slice(-MASTERY_WINDOW_SIZE);
  const counts = {
    answerCount: recentAnswers.length,
    correctCount: recentAnswers.filter(({ isCorrect }) => isCorrect).length,
  };
  if (recentAnswers.length === 0) return { level: 'new', score: 0, ...counts };

  const score = getWeightedScore(answers);
  if (score < MIN_GETTING_THERE_SCORE) return { level: 'needsWork', score, ...counts };
  const isStrong = score >= MIN_STRONG_SCORE && hasStrongCoverage(answers, lessonCount);
  return { level: isStrong ? 'strong' : 'gettingThere', score, ...counts };
}

/** Rates the counted `answers` of a lesson, or of a module of `lessonCount` lessons. */
export function getMastery(answers: MasteryAnswer[], lessonCount = 1): Mastery {
  return rateAnswers(listCountedAnswers(answers), lessonCount);
}
