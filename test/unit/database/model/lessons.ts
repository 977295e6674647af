import * as fc from 'fast-check';

import {
  listLessonProgress,
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
} from '@/src/database/repositories/lessonProgress';
import { getCourseProgress } from '@/src/domain/progress';

import {
  defineAction,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type ModelContext,
} from './action';

function listVisibleLessonIds({ catalog, expected }: ModelContext) {
  return [...expected.lessons.keys()].filter((lessonId) => catalog.findLesson(lessonId));
}

export const lessonModel: FeatureModel = {
  actions: [
    defineAction('open lesson', 3, itemIndexes, async (context, index) => {
      const { lessons } = context.expected;
      const { id } = selectItem(context.catalog.lessons, index);
      await context.database.write(recordLessonOpened, id, getNow(context));
      const lesson = lessons.get(id) ?? { completed: false, scrollOffset: 0 };
      lessons.delete(id);
      lessons.set(id, lesson);
    }),
    defineAction('set lesson completion', 3, fc.boolean(), async (context, completed) => {
      const lessonId = listVisibleLessonIds(context).at(-1);
      if (!lessonId) return 'skipped';
      await context.database.write(setLessonCompletion, { lessonId, completed }, getNow(context));
      context.expected.lessons.get(lessonId).completed = completed;
    }),
    defineAction(
      'scroll lesson',
      2,
      fc.integer({ min: -50, max: 500 }),
      async (context, scrollOffset) => {
        const lessonId = listVisibleLessonIds(context).at(-1);
        if (!lessonId) return 'skipped';
        await context.database.write(saveScrollPosition, { lessonId, scrollOffset });
        context.expected.lessons.get(lessonId).scrollOffset = Math.max(0, scrollOffset);
      },
    ),
  ],

  async assertState(context) {
    const { lessons } = context.expected;
    const records = await context.database.read(listLessonProgress);
    expect(
      new Map(
        records.map(({ lessonId, completed, scrollOffset }) => [
          lessonId,
          { completed, scrollOffset },
        ]),
      ),
    ).toEqual(lessons);

    const visibleIds = listVisibleLessonIds(context);
    const progress = getCourseProgress(context.catalog.lessons, records);
    expect(progress.lastOpenedLesson?.id).toBe(visibleIds.at(-1));
    expect(progress.completedLessonIds).toEqual(
      new Set(visibleIds.filter((id) => lessons.get(id).completed)),
    );
  },
};
