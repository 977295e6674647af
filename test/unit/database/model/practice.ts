import * as fc from 'fast-check';

import {
  listPracticeCards,
  recordMistakes,
  recordPracticeAnswer,
} from '@/src/database/repositories/practiceCards';
import { getPracticeQueue } from '@/src/domain/practice';

import {
  defineAction,
  formatDayIndex,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type ModelContext,
} from './action';

export function addExpectedMistake({ expected, dayIndex }: ModelContext, questionId: string) {
  expected.practiceCards.set(questionId, { dayIndex, isPractised: false });
}

/** Returns undefined where the result depends on the FSRS interval, which is not modelled. */
function isExpectedDue({ catalog, expected, dayIndex: today }: ModelContext, questionId: string) {
  const { dayIndex, isPractised } = expected.practiceCards.get(questionId);
  if (!catalog.findQuestion(questionId)) return false;
  if (dayIndex > today) return dayIndex > today + 1;
  if (!isPractised) return true;
  return dayIndex === today ? false : undefined;
}

const answerInputs = fc.record({ index: itemIndexes, isCorrect: fc.boolean() });

export const practiceModel: FeatureModel = {
  actions: [
    defineAction('record mistake', 1, itemIndexes, async (context, index) => {
      const { id } = selectItem(context.catalog.questions, index);
      await context.database.write(recordMistakes, [id], getNow(context));
      addExpectedMistake(context, id);
    }),
    defineAction('answer practice question', 3, answerInputs, async (context, input) => {
      const { database, expected, dayIndex } = context;
      const questionId = selectItem([...expected.practiceCards.keys()], input.index);
      if (!questionId) return 'skipped';
      const answer = { questionId, isCorrect: input.isCorrect };
      await database.write(recordPracticeAnswer, answer, getNow(context));
      expected.practiceCards.set(questionId, { dayIndex, isPractised: true });
    }),
  ],

  async assertState(context) {
    const { database, catalog, expected, dayIndex } = context;
    const expectedIds = [...expected.practiceCards.keys()].sort();
    const cards = await database.read(listPracticeCards);
    expect(cards.map(({ questionId }) => questionId).sort()).toEqual(expectedIds);

    const { dueQuestions } = getPracticeQueue(cards, {
      catalog,
      completedLessonIds: new Set(catalog.dailyPool.map(({ lessonId }) => lessonId)),
      today: formatDayIndex(dayIndex),
    });
    const dueIds = dueQuestions.map(({ id }) => id).sort();
    expect(dueIds).toEqual(
      expectedIds.filter((id) => isExpectedDue(context, id) ?? dueIds.includes(id)),
    );
  },
};
