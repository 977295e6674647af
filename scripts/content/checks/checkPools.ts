/** Rules over groups of questions. */
import { repeatsPreviousTopic, WEEK_DIFFICULTIES } from '@/scripts/content/bundle/dailyOrder';
import { checkUniqueField } from '@/scripts/content/checks/checkReferences';
import { scoreMostSimilarOption } from '@/scripts/content/checks/optionSimilarity';
import { checkRange, reportValues, type Problem, type Violation } from '@/scripts/content/problems';
import { getCorrectOption } from '@/scripts/content/source/questions';
import { CATEGORIES, OPTION_COUNT } from '@/scripts/content/source/schemas';
import type {
  SourceDailyQuestion,
  SourceModule,
  SourceQuestion,
  SourceTest,
} from '@/scripts/content/source/types';

const OPTION_INDEXES = [...Array(OPTION_COUNT).keys()];
const MAX_PERIOD = 8;
/** A random order gives 25%, with a higher variance in one test than in a whole pool. */
const MAX_PREDICTABLE_PERCENT = { pool: 50, test: 85 };

export interface Balance {
  /** How often each option index is the correct one. */
  indexPercents: number[];
  longestPercent: number;
  /** The score of always choosing the option most like the other three. */
  mostSimilarPercent: number;
  proofPercent: number;
}

/** `getScore` returns a boolean, or a fraction from 0 to 1. */
function getPercent<Item>(items: Item[], getScore: (item: Item) => boolean | number): number {
  const total = items.reduce((sum, item) => sum + Number(getScore(item)), 0);
  return Math.round((1000 * total) / Math.max(items.length, 1)) / 10;
}

function isLongestCorrect(question: SourceQuestion): boolean {
  const { length } = getCorrectOption(question);
  return question.options.filter((option) => option.length >= length).length === 1;
}

export function measureBalance(questions: SourceQuestion[]): Balance {
  return {
    indexPercents: OPTION_INDEXES.map((index) =>
      getPercent(questions, ({ correctIndex }) => correctIndex === index),
    ),
    longestPercent: getPercent(questions, isLongestCorrect),
    mostSimilarPercent: getPercent(questions, scoreMostSimilarOption),
    proofPercent: getPercent(questions, ({ proof }) => proof !== undefined),
  };
}

/** Reports a correctIndex that is too often a fixed offset from the one `period` questions before. */
function checkRepeatingOrder(questions: SourceQuestion[], maxPercent: number): Violation[] {
  const indexes = questions.map(({ correctIndex }) => correctIndex);
  for (let period = 1; period <= Math.min(MAX_PERIOD, indexes.length / 3); period += 1) {
    const offsets = indexes
      .slice(period)
      .map((value, index) => (value - (indexes[index] ?? 0) + OPTION_COUNT) % OPTION_COUNT);
    const percent = Math.max(
      ...OPTION_INDEXES.map((offset) => getPercent(offsets, (value) => value === offset)),
    );
    if (percent > maxPercent) {
      const message = `The order repeats: ${percent}% of values follow from the value ${period} before`;
      return [{ field: 'correctIndex', message }];
    }
  }
  return [];
}

export function checkPoolBalance(questions: SourceQuestion[]): Violation[] {
  const { indexPercents, longestPercent, mostSimilarPercent, proofPercent } =
    measureBalance(questions);
  return [
    ...indexPercents.flatMap((percent, index) =>
      checkRange(percent, [20, 30], 'correctIndex', `percent at index ${index}`),
    ),
    ...checkRange(longestPercent, [0, 30], 'options', 'percent with the longest option correct'),
    ...checkRange(
      mostSimilarPercent,
      [0, 32],
      'options',
      'percent with the most similar option correct',
    ),
    ...checkRange(proofPercent, [70, 100], 'proof', 'percent with a proof'),
    ...checkRepeatingOrder(questions, MAX_PREDICTABLE_PERCENT.pool),
  ];
}

export function checkTest({ questions }: SourceTest): Violation[] {
  return [
    ...CATEGORIES.flatMap((category) => {
      const { length } = questions.filter((question) => question.category === category);
      return checkRange(length, [2, Infinity], 'questions', `of category "${category}"`);
    }),
    ...checkRepeatingOrder(questions, MAX_PREDICTABLE_PERCENT.test),
  ];
}

/** Code alone identifies a question that asks for its output, however the stem is worded. */
function normalizeQuestion(question: SourceQuestion): string {
  const { stem, code, proof } = question;
  const parts = proof?.kind === 'output' ? [code] : [stem, code, getCorrectOption(question)];
  return parts.join('\n').replace(/\d+/g, '0');
}

export function checkDuplicateQuestions(questions: SourceQuestion[]): Problem[] {
  const records = questions.map((entry) => ({
    ...entry,
    normalizedText: normalizeQuestion(entry),
  }));
  return checkUniqueField(records, 'normalizedText');
}

/** `days` is the daily pool in rotation order. */
export function checkDailyOrder(days: SourceDailyQuestion[], modules: SourceModule[]): Violation[] {
  const mismatches = days.filter(
    ({ difficulty }, index) => difficulty !== WEEK_DIFFICULTIES[index % WEEK_DIFFICULTIES.length],
  );
  const repeats = days.filter((_, index) => repeatsPreviousTopic(days, index, modules));
  const firstMismatchIds = mismatches.slice(0, 1).map(({ id }) => id);
  const repeatIds = repeats.map(({ id }) => id);
  return [
    ...reportValues(firstMismatchIds, 'difficulty', 'Differs from WEEK_DIFFICULTIES at question'),
    ...reportValues(repeatIds, 'topic', 'Equals that of the previous day at question'),
  ];
}
