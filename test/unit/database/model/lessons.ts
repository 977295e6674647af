import * as fc from 'fast-check';

import { getLessonAnswers, recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import {
  listLessonProgress,
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
} from '@/src/database/repositories/lessonProgress';
import { getCourseProgress } from '@/src/domain/progress';

import { addExpectedAnswer } from './answers';
import {
  defineCommand,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

const ITEM_SOURCES = ['check', 'task'] as const;

function listVisibleLessonIds({ catalog, expected }: Model) {
  return [...expected.lessons.keys()].filter((lessonId) => catalog.findLesson(lessonId));
}

function hasOpenedLesson(model: Model) {
  return listVisibleLessonIds(model).length > 0;
}

export function setExpectedLastOpened({ expected: { lessons } }: Model, lessonId: string) {
  const lesson = lessons.get(lessonId) ?? { completed: false, scrollOffset: 0 };
  lessons.delete(lessonId);
  lessons.set(lessonId, lesson);
}

async function assertLessonAnswers({ expected }: Model, database, lessonId: string) {
  const progress = await database.read(getLessonAnswers, lessonId);
  for (const source of ITEM_SOURCES) {
    const results = expected.answers
      .filter((answer) => answer.lessonId === lessonId && answer.source === source)
      .map(({ isCorrect }) => isCorrect);
    const itemProgress = progress[`${lessonId}-${source}`];
    expect(itemProgress?.isFirstAnswerCorrect).toBe(results.at(0));
    expect(itemProgress?.latestAnswer.isCorrect).toBe(results.at(-1));
  }
}

const answerInputs = fc.record({
  index: itemIndexes,
  source: fc.constantFrom(...ITEM_SOURCES),
  isCorrect: fc.boolean(),
});
const scrollOffsets = fc.integer({ min: -50, max: 500 });

export const lessonModel: FeatureModel = {
  commands: [
    defineCommand('open lesson', 3, itemIndexes, async (model, database, index) => {
      const { id } = selectItem(model.catalog.lessons, index);
      await database.write(recordLessonOpened, id, getNow(model));
      setExpectedLastOpened(model, id);
    }),
    defineCommand('answer lesson item', 3, answerInputs, async (model, database, input) => {
      const { index, source, isCorrect } = input;
      const lessonId = selectItem(model.catalog.lessons, index).id;
      const answer = { itemId: `${lessonId}-${source}`, lessonId, source, isCorrect };
      await database.write(recordItemAnswer, { ...answer, response: 0 }, getNow(model));
      addExpectedAnswer(model, answer);
      setExpectedLastOpened(model, lessonId);
    }),
    {
      check: hasOpenedLesson,
      ...defineCommand(
        'set lesson completion',
        3,
        fc.boolean(),
        async (model, database, completed) => {
          const lessonId = listVisibleLessonIds(model).at(-1);
          await database.write(setLessonCompletion, { lessonId, completed }, getNow(model));
          setExpectedLastOpened(model, lessonId);
          model.expected.lessons.get(lessonId).completed = completed;
          const { lessonReviewDays } = model.expected;
          if (completed && !lessonReviewDays.has(lessonId)) {
            lessonReviewDays.set(lessonId, model.dayIndex);
          }
        },
      ),
    },
    {
      check: hasOpenedLesson,
      ...defineCommand('scroll lesson', 2, scrollOffsets, async (model, database, scrollOffset) => {
        const lessonId = listVisibleLessonIds(model).at(-1);
        await database.write(saveScrollPosition, { lessonId, blockIndex: 1, scrollOffset });
        model.expected.lessons.get(lessonId).scrollOffset = scrollOffset;
      }),
    },
  ],

  async assertState(model, database) {
    const { lessons } = model.expected;
    const records = await database.read(listLessonProgress);
    expect(
      new Map(
        records.map(({ lessonId, completed, scrollOffset }) => [
          lessonId,
          { completed, scrollOffset },
        ]),
      ),
    ).toEqual(lessons);

    const visibleIds = listVisibleLessonIds(model);
    const progress = getCourseProgress(model.catalog.lessons, records);
    expect(progress.lastOpenedLesson?.id).toBe(visibleIds.at(-1));
    expect(progress.completedLessonIds).toEqual(
      new Set(visibleIds.filter((id) => lessons.get(id).completed)),
    );

    for (const lessonId of lessons.keys()) await assertLessonAnswers(model, database, lessonId);
  },
};
