import * as fc from 'fast-check';

import { recordPracticeAnswer } from '@/src/database/repositories/answerEvents';
import { listPracticeCards } from '@/src/database/repositories/practiceCards';
import { getReviewQueue } from '@/src/domain/reviewQueue';

import { addExpectedAnswer } from './answers';
import {
  defineCommand,
  formatDayIndex,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

/** After a correct answer the interval comes from FSRS, which practiceCards.test.ts covers. */
function dependsOnInterval({ expected, dayIndex: today }: Model, questionId: string) {
  const { dayIndex, isCorrect } = expected.practiceCards.get(questionId);
  return isCorrect && dayIndex < today;
}

function isExpectedDue({ expected, dayIndex: today }: Model, questionId: string) {
  const { dayIndex, isDueAtOnce } = expected.practiceCards.get(questionId);
  if (dayIndex > today) return dayIndex > today + 1;
  return isDueAtOnce || dayIndex < today;
}

/** Queues `card` alone, so that the daily limit does not apply. */
function isQueued({ dayIndex }: Model, card) {
  const items = [{ id: card.id, lessonId: 'lesson' }];
  const context = { items, reviewedCount: 0, today: formatDayIndex(dayIndex) };
  return getReviewQueue([card], context).dueCount === 1;
}

async function recordAnswer(model: Model, database, answer) {
  await database.write(recordPracticeAnswer, { ...answer, response: 0 }, getNow(model));
  addExpectedAnswer(model, answer);
}

const answerInputs = fc.record({ index: itemIndexes, isCorrect: fc.boolean() });

export const practiceModel: FeatureModel = {
  commands: [
    defineCommand(
      'answer topic question',
      1,
      answerInputs,
      (model, database, { index, isCorrect }) => {
        const { id: itemId, lessonId } = selectItem(model.catalog.questions, index);
        return recordAnswer(model, database, { itemId, lessonId, source: 'practice', isCorrect });
      },
    ),
    {
      check: ({ expected }) => expected.practiceCards.size > 0,
      ...defineCommand(
        'review mistake',
        3,
        answerInputs,
        (model, database, { index, isCorrect }) => {
          const { practiceCards } = model.expected;
          const itemId = selectItem([...practiceCards.keys()], index);
          const { lessonId } = practiceCards.get(itemId);
          return recordAnswer(model, database, { itemId, lessonId, source: 'review', isCorrect });
        },
      ),
    },
  ],

  async assertState(model, database) {
    const { practiceCards, lessonReviewDays } = model.expected;
    const questionIds = [...practiceCards.keys()];
    const cards = await database.read(listPracticeCards);
    expect(new Set(cards.map(({ id }) => id))).toEqual(
      new Set([...questionIds, ...[...lessonReviewDays.keys()].map((id) => `lesson/${id}`)]),
    );

    for (const [lessonId, dayIndex] of lessonReviewDays) {
      const { reviewedDate, dueDate } = cards.find(({ id }) => id === `lesson/${lessonId}`);
      expect(reviewedDate).toBe(formatDayIndex(dayIndex));
      expect(dueDate > reviewedDate).toBe(true);
    }

    const modelledIds = questionIds.filter((id) => !dependsOnInterval(model, id));
    const dueCards = cards.filter((card) => modelledIds.includes(card.id) && isQueued(model, card));
    expect(new Set(dueCards.map(({ id }) => id))).toEqual(
      new Set(modelledIds.filter((id) => isExpectedDue(model, id))),
    );
  },
};
