import * as fc from 'fast-check';

import {
  listPracticeCards,
  recordMistakes,
  recordPracticeAnswer,
} from '@/src/database/repositories/practiceCards';
import { getPracticeQueue } from '@/src/domain/practice';

import {
  defineCommand,
  formatDayIndex,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

export function addExpectedMistake({ expected, dayIndex }: Model, questionId: string) {
  const hasCorrectAnswer = expected.practiceCards.get(questionId)?.hasCorrectAnswer ?? false;
  expected.practiceCards.set(questionId, { dayIndex, isPractised: false, hasCorrectAnswer });
}

/** After a correct answer the interval comes from FSRS, which practiceCards.test.ts covers. */
function dependsOnInterval({ expected, dayIndex: today }: Model, questionId: string) {
  const { dayIndex, isPractised, hasCorrectAnswer } = expected.practiceCards.get(questionId);
  return isPractised && hasCorrectAnswer && dayIndex < today;
}

function isExpectedDue({ catalog, expected, dayIndex: today }: Model, questionId: string) {
  const { dayIndex, isPractised } = expected.practiceCards.get(questionId);
  if (!catalog.findQuestion(questionId)) return false;
  if (dayIndex > today) return dayIndex > today + 1;
  return !isPractised || dayIndex < today;
}

const answerInputs = fc.record({ index: itemIndexes, isCorrect: fc.boolean() });

export const practiceModel: FeatureModel = {
  commands: [
    defineCommand('record mistake', 1, itemIndexes, async (model, database, index) => {
      const { id } = selectItem(model.catalog.questions, index);
      await database.write(recordMistakes, [id], getNow(model));
      addExpectedMistake(model, id);
    }),
    {
      check: ({ expected }) => expected.practiceCards.size > 0,
      ...defineCommand(
        'answer practice question',
        3,
        answerInputs,
        async (model, database, input) => {
          const { expected, dayIndex } = model;
          const questionId = selectItem([...expected.practiceCards.keys()], input.index);
          const question = { id: questionId, lessonId: 'lesson', correctIndex: 0 };
          const answer = { question, chosenIndex: input.isCorrect ? 0 : 1 };
          await database.write(recordPracticeAnswer, answer, getNow(model));
          const hasCorrectAnswer =
            input.isCorrect || expected.practiceCards.get(questionId).hasCorrectAnswer;
          expected.practiceCards.set(questionId, { dayIndex, isPractised: true, hasCorrectAnswer });
        },
      ),
    },
  ],

  async assertState(model, database) {
    const { catalog, expected, dayIndex } = model;
    const expectedIds = [...expected.practiceCards.keys()].sort();
    const cards = await database.read(listPracticeCards);
    expect(cards.map(({ questionId }) => questionId).sort()).toEqual(expectedIds);

    const modelledIds = expectedIds.filter((id) => !dependsOnInterval(model, id));
    const modelledCards = cards.filter(({ questionId }) => modelledIds.includes(questionId));
    const { dueQuestions } = getPracticeQueue(modelledCards, {
      catalog,
      completedLessonIds: new Set(catalog.dailyPool.map(({ lessonId }) => lessonId)),
      today: formatDayIndex(dayIndex),
    });
    expect(dueQuestions.map(({ id }) => id).sort()).toEqual(
      modelledIds.filter((id) => isExpectedDue(model, id)),
    );
  },
};
