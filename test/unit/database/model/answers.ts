import {
  countAnswersByDate,
  countReviewedItems,
  listLatestAnswers,
} from '@/src/database/repositories/answerHistory';
import { answerEvents } from '@/src/database/schema/answerEvents';

import { formatDayIndex, type ExpectedAnswer, type FeatureModel, type Model } from './command';

/** Adds the answer to the model's history, and updates the cards of its item and its lesson. */
export function addExpectedAnswer(
  { expected, dayIndex }: Model,
  answer: Omit<ExpectedAnswer, 'localDate'>,
) {
  const { itemId, lessonId, source, isCorrect } = answer;
  expected.answers.push({ attemptId: null, ...answer, localDate: formatDayIndex(dayIndex) });
  if (!isCorrect && ['placement', 'exercise'].includes(source)) return;

  if (expected.lessonReviewDays.has(lessonId)) expected.lessonReviewDays.set(lessonId, dayIndex);
  if (isCorrect && !expected.practiceCards.has(itemId)) return;
  const isDueAtOnce = !isCorrect && !['practice', 'review'].includes(source);
  expected.practiceCards.set(itemId, { lessonId, dayIndex, isDueAtOnce, isCorrect });
}

function formatAnswer({
  localDate,
  source,
  lessonId,
  itemId,
  isCorrect,
  attemptId,
}: ExpectedAnswer) {
  return `${localDate} ${source} ${lessonId} ${itemId} ${isCorrect} ${attemptId}`;
}

/** The commands of the other features write the answers. */
export const answerModel: FeatureModel = {
  commands: [],

  async assertState({ expected: { answers }, dayIndex }, database) {
    const events = await database.read((reader) =>
      reader.select().from(answerEvents).orderBy(answerEvents.id),
    );
    expect(events.map(formatAnswer)).toEqual(answers.map(formatAnswer));

    const itemIds = [...new Set(answers.map(({ itemId }) => itemId))];
    const latestAnswers = await database.read(listLatestAnswers, itemIds);
    const [latestDates, expectedDates] = [latestAnswers, answers].map((rows) =>
      Object.fromEntries(rows.map(({ itemId, localDate }) => [itemId, localDate])),
    );
    expect(latestDates).toEqual(expectedDates);

    const date = formatDayIndex(dayIndex);
    const todayAnswers = answers.filter(({ localDate }) => localDate === date);
    const [row] = await database.read(countAnswersByDate, { startDate: date, endDate: date });
    expect(row?.answerCount ?? 0).toBe(todayAnswers.length);

    const reviews = todayAnswers.filter(({ source }) => source === 'review');
    expect(await database.read(countReviewedItems, date)).toBe(
      new Set(reviews.map(({ itemId }) => itemId)).size,
    );
  },
};
