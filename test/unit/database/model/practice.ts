import * as fc from 'fast-check';

import { recordAnswers } from '@/src/database/repositories/answerEvents';
import { listPracticeCards } from '@/src/database/repositories/practiceCards';
import { createAnswerEvent } from '@/src/domain/answerEvents';
import { getReviewQueue } from '@/src/domain/reviewQueue';

import {
  defineCommand,
  formatDayIndex,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

export function addExpectedAnswer(
  { expected, dayIndex }: Model,
  questionId: string,
  isCorrect: boolean,
  isInRound = false,
) {
  const card = expected.practiceCards.get(questionId);
  if (isCorrect && !card) return;
  expected.practiceCards.set(questionId, {
    dayIndex,
    isDueAtOnce: !isCorrect && !isInRound,
    isCorrect,
  });
}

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

async function recordAnswer(model: Model, database, { itemId, source, isCorrect }) {
  const answer = { itemId, lessonId: 'lesson', source, response: 0, isCorrect };
  await database.write(recordAnswers, [createAnswerEvent(answer, getNow(model))]);
  addExpectedAnswer(model, itemId, isCorrect, source === 'review');
}

const answerInputs = fc.record({ index: itemIndexes, isCorrect: fc.boolean() });

export const practiceModel: FeatureModel = {
  commands: [
    defineCommand('record mistake', 1, itemIndexes, (model, database, index) => {
      const itemId = selectItem(model.catalog.questions, index).id;
      return recordAnswer(model, database, { itemId, source: 'check', isCorrect: false });
    }),
    {
      check: ({ expected }) => expected.practiceCards.size > 0,
      ...defineCommand('answer practice question', 3, answerInputs, (model, database, input) => {
        const itemId = selectItem([...model.expected.practiceCards.keys()], input.index);
        return recordAnswer(model, database, { ...input, itemId, source: 'review' });
      }),
    },
  ],

  async assertState(model, database) {
    const { practiceCards, scheduledLessonIds } = model.expected;
    const questionIds = [...practiceCards.keys()];
    const cards = await database.read(listPracticeCards);
    expect(new Set(cards.map(({ id }) => id))).toEqual(
      new Set([...questionIds, ...[...scheduledLessonIds].map((id) => `lesson/${id}`)]),
    );

    const modelledIds = questionIds.filter((id) => !dependsOnInterval(model, id));
    const dueCards = cards.filter((card) => modelledIds.includes(card.id) && isQueued(model, card));
    expect(new Set(dueCards.map(({ id }) => id))).toEqual(
      new Set(modelledIds.filter((id) => isExpectedDue(model, id))),
    );
  },
};
