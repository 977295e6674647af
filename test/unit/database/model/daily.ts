import {
  getFirstAnsweredDate,
  listLatestDailyEntries,
  recordDailyAnswer,
} from '@/src/database/repositories/dailyEntries';
import { getBestStreak, listStreaksNear } from '@/src/database/repositories/streaks';
import { getDailyQuestion } from '@/src/domain/daily';
import { getCurrentStreak } from '@/src/domain/streak';
import { toLocalDate } from '@/src/time/localDate';

import {
  defineCommand,
  formatDayIndex,
  getNow,
  optionIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';
import { addExpectedMistake } from './practice';

/** Returns the full length of the longest streak that includes yesterday, today or tomorrow. */
function getExpectedStreak({ expected, dayIndex: today }: Model) {
  function getStreakLength(dayIndex: number): number {
    const streak = expected.dailyAnswers.get(dayIndex)?.streak;
    if (!streak) return 0;
    const isContinued = expected.dailyAnswers.get(dayIndex + 1)?.streak === streak + 1;
    return isContinued ? getStreakLength(dayIndex + 1) : streak;
  }
  return Math.max(...[today - 1, today, today + 1].map(getStreakLength));
}

async function answerDailyQuestion(model: Model, database, chosenIndex: number) {
  const { catalog, dayIndex } = model;
  const { dailyAnswers } = model.expected;
  const answeredAt = getNow(model);
  const date = toLocalDate(answeredAt);
  const answer = { date, question: getDailyQuestion(catalog.dailyPool, date), chosenIndex };
  const currentStreak = await database.write(recordDailyAnswer, answer, answeredAt);

  if (!dailyAnswers.has(dayIndex)) {
    const { id: questionId, correctIndex } = selectItem(catalog.dailyPool, dayIndex);
    const correct = chosenIndex === correctIndex;
    dailyAnswers.set(dayIndex, {
      entry: { date: formatDayIndex(dayIndex), questionId, chosenIndex, correct, answeredAt },
      streak: (dailyAnswers.get(dayIndex - 1)?.streak ?? 0) + 1,
    });
    if (!correct) addExpectedMistake(model, questionId);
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
    const { expected, dayIndex } = model;
    const answers = [...expected.dailyAnswers]
      .sort(([left], [right]) => right - left)
      .map(([, answer]) => answer);
    expect(await database.read(listLatestDailyEntries, 1000)).toEqual(
      answers.map(({ entry }) => entry),
    );
    expect(await database.read(getFirstAnsweredDate)).toBe(answers.at(-1)?.entry.date ?? null);
    expect(await database.read(getBestStreak)).toBe(
      Math.max(0, ...answers.map(({ streak }) => streak)),
    );

    const today = formatDayIndex(dayIndex);
    const streaks = await database.read(listStreaksNear, today);
    expect(getCurrentStreak(streaks, today)).toBe(getExpectedStreak(model));
  },
};
