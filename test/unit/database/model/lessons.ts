import * as fc from 'fast-check';

import {
  listLessonProgress,
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
} from '@/src/database/repositories/lessonProgress';
import { getCourseProgress } from '@/src/domain/progress';

import {
  defineCommand,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

function listVisibleLessonIds({ catalog, expected }: Model) {
  return [...expected.lessons.keys()].filter((lessonId) => catalog.findLesson(lessonId));
}

function hasOpenedLesson(model: Model) {
  return listVisibleLessonIds(model).length > 0;
}

function setExpectedLastOpened({ expected: { lessons } }: Model, lessonId: string) {
  const lesson = lessons.get(lessonId) ?? { completed: false, scrollOffset: 0 };
  lessons.delete(lessonId);
  lessons.set(lessonId, lesson);
}

const scrollOffsets = fc.integer({ min: -50, max: 500 });

export const lessonModel: FeatureModel = {
  commands: [
    defineCommand('open lesson', 3, itemIndexes, async (model, database, index) => {
      const { id } = selectItem(model.catalog.lessons, index);
      await database.write(recordLessonOpened, id, getNow(model));
      setExpectedLastOpened(model, id);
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
          if (completed) model.expected.scheduledLessonIds.add(lessonId);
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
  },
};
