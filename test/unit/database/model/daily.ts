import {
  listDailyEntries,
  listStreaks,
  recordDailyAnswer,
} from '@/src/database/repositories/dailyEntries';
import { getDailyQuestion } from '@/src/domain/daily';
import { getBestStreak, getCurrentStreak } from '@/src/domain/streak';
import { toLocalDate } from '@/src/time/localDate';

import { addExpectedAnswer } from './answers';
import {
  defineCommand,
  formatDayIndex,
  getNow,
  optionIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Counts the consecutive answered days around dayIndex, one day at a time. */
function countStreakDays({ expected: { dailyAnswers } }: Model, dayIndex: number) {
  if (!dailyAnswers.has(dayIndex)) return 0;
  let firstIndex = dayIndex;
  let lastIndex = dayIndex;
  while (dailyAnswers.has(firstIndex - 1)) firstIndex--;
  while (dailyAnswers.has(lastIndex + 1)) lastIndex++;
  return lastIndex - firstIndex + 1;
}

function getExpectedStreak(model: Model) {
  return countStreakDays(model, model.dayIndex) || countStreakDays(model, model.dayIndex - 1);
}

async function answerDailyQuestion(model: Model, database, chosenIndex: number) {
  const { catalog, dayIndex } = model;
  const { dailyAnswers } = model.expected;
  const answeredAt = getNow(model);
  const date = toLocalDate(answeredAt);
  const answer = { date, question: getDailyQuestion(catalog.dailyPool, date), chosenIndex };
  const currentStreak = await database.write(recordDailyAnswer, answer, answeredAt);

  if (!dailyAnswers.has(dayIndex)) {
    const { id: questionId, lessonId, correctIndex } = selectItem(catalog.dailyPool, dayIndex);
    const correct = chosenIndex === correctIndex;
    dailyAnswers.set(dayIndex, {
      date: formatDayIndex(dayIndex),
      questionId,
      chosenIndex,
      correct,
      answeredAt,
    });
    addExpectedAnswer(model, { itemId: questionId, lessonId, source: 'daily', isCorrect: correct });
  }
  expect(currentStreak).toBe(getExpectedStreak(model));
}

export const dailyModel: FeatureModel = {
  commands: [
    defineCommand('answer daily question', 4, optionIndexes, answerDailyQuestion),
    defineCommand('answer on the next day', 4, optionIndexes, (model, database, chosenIndex) => {
      model.dayIndex += 1;
      return answerDailyQuestion(model, database, chosenIndex);
    }),
  ],

  async assertState(model, database) {
    const { dailyAnswers } = model.expected;
    const dayIndexes = [...dailyAnswers.keys()].sort((left, right) => left - right);
    expect(await database.read(listDailyEntries, ALL_DATES)).toEqual(
      dayIndexes.map((dayIndex) => dailyAnswers.get(dayIndex)),
    );

    const streaks = await database.read(listStreaks);
    expect(getBestStreak(streaks)).toBe(
      Math.max(0, ...dayIndexes.map((dayIndex) => countStreakDays(model, dayIndex))),
    );
    expect(getCurrentStreak(streaks, formatDayIndex(model.dayIndex))).toBe(
      getExpectedStreak(model),
    );
  },
};
