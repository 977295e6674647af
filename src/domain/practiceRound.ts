import type { LocalDate } from '@/src/time/localDate';

import type { AnswerEvent } from './answerEvents';
import { groupBy } from './groupBy';
import type { PracticeItem } from './practiceItems';
import { shuffleItems } from './shuffle';

const MAX_ROUND_SIZE = 10;
const MIN_GOOD_FRACTION = 0.7;
const MIN_MIXED_FRACTION = 0.4;

export interface PracticeAnswer extends Pick<
  AnswerEvent,
  'itemId' | 'lessonId' | 'response' | 'isCorrect'
> {
  source: 'practice' | 'review';
}

/** The latest answer event of an item. */
export interface LatestAnswer extends Pick<AnswerEvent, 'itemId' | 'localDate'> {
  id: number;
}

export interface AnswerHistory {
  /** In ascending order of id. */
  latestAnswers: LatestAnswer[];
  today: LocalDate;
}

export interface Round {
  items: PracticeItem[];
  /** Orders the options of its questions. */
  seed: string;
  /** True when a further round today could only repeat items. */
  isPoolExhausted: boolean;
}

export interface ItemResult extends Pick<AnswerEvent, 'response' | 'isCorrect'> {
  item: PracticeItem;
}

export function gradeRound(
  correctCount: number,
  itemCount: number,
): 'perfect' | 'good' | 'mixed' | 'poor' {
  const fraction = correctCount / itemCount;
  if (fraction === 1) return 'perfect';
  if (fraction >= MIN_GOOD_FRACTION) return 'good';
  return fraction >= MIN_MIXED_FRACTION ? 'mixed' : 'poor';
}

/** Takes one item of each lesson in turn, and keeps the order within a lesson. */
function interleaveLessons(items: PracticeItem[]): PracticeItem[] {
  return [...groupBy(items, ({ lessonId }) => lessonId).values()]
    .flatMap((lessonItems) => lessonItems.map((item, index) => ({ item, index })))
    .sort((left, right) => left.index - right.index)
    .map(({ item }) => item);
}

/** Changes with every answer, so that a repeated question has another option order. */
function getSeed({ latestAnswers, today }: AnswerHistory): string {
  return `${today}:${latestAnswers.at(-1)?.id ?? 0}`;
}

/** Returns the unseen items, then those last answered before today, then those answered today. */
function rankItems(items: PracticeItem[], history: AnswerHistory): PracticeItem[] {
  const answersByItemId = new Map(history.latestAnswers.map((answer) => [answer.itemId, answer]));
  const getAnswerId = ({ id }: PracticeItem): number => answersByItemId.get(id)?.id ?? 0;
  const leastRecentFirst = shuffleItems(items, getSeed(history)).sort(
    (left, right) => getAnswerId(left) - getAnswerId(right),
  );
  const tiers = groupBy(leastRecentFirst, ({ id }) => {
    const answer = answersByItemId.get(id);
    if (!answer) return 'unseen';
    return answer.localDate === history.today ? 'today' : 'earlier';
  });
  return [...tiers.values()].flatMap(interleaveLessons);
}

/** `history` must hold only the answers to candidateItems. */
export function createTopicRound(
  candidateItems: PracticeItem[],
  history: AnswerHistory,
  itemCount = MAX_ROUND_SIZE,
): Round {
  const todaysAnswers = history.latestAnswers.filter(
    ({ localDate }) => localDate === history.today,
  );
  return {
    items: rankItems(candidateItems, history).slice(0, itemCount),
    seed: getSeed(history),
    isPoolExhausted: todaysAnswers.length + itemCount >= candidateItems.length,
  };
}

/** Asks each of `mistakes`, and one item of each lesson in lessonItems. */
export function createReviewRound(
  mistakes: PracticeItem[],
  lessonItems: PracticeItem[],
  history: AnswerHistory,
): Round {
  const itemsByLesson = groupBy(rankItems(lessonItems, history), ({ lessonId }) => lessonId);
  const firstItems = [...itemsByLesson.values()].flatMap((items) => items.slice(0, 1));
  return {
    items: interleaveLessons([...mistakes, ...firstItems]),
    seed: getSeed(history),
    isPoolExhausted: false,
  };
}
