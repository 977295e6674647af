import type { Catalog } from '@/src/content/catalog';
import type { Task } from '@/src/content/taskTypes';
import type { Question } from '@/src/content/types';
import type { LocalDate } from '@/src/time/localDate';

import { getDailyQuestionIndex } from './daily';
import { getOptionOrder, shuffleItems } from './shuffle';

/** Today and the next 30 days. */
const RESERVED_DAILY_COUNT = 31;

export type PracticeItem = Question | Task;

export function isTask(item: PracticeItem): item is Task {
  return 'kind' in item;
}

/** A task's responses are texts, so the order of its choices does not affect them. */
export function shuffleTaskChoices(task: Task, seed: string): Task {
  switch (task.kind) {
    case 'blanks':
      return { ...task, tokens: shuffleItems(task.tokens, `${seed}:${task.id}`) };
    case 'faultyLine': {
      const order = getOptionOrder({ id: task.id, options: task.repairs }, seed);
      return {
        ...task,
        repairs: order.flatMap((index) => task.repairs[index] ?? []),
        correctIndex: order.indexOf(task.correctIndex),
      };
    }
    case 'prediction':
      return task;
  }
}

/**
 * Returns the items of the course's lessons that Practice may ask on `today`, which excludes the
 * coming daily questions and the questions of every test that is not in takenTestIds.
 */
export function listPracticeItems(
  catalog: Pick<Catalog, 'lessons' | 'questions' | 'tasks' | 'tests' | 'dailyPool'>,
  takenTestIds: string[],
  today: LocalDate,
): PracticeItem[] {
  const { lessons, questions, tasks, tests, dailyPool } = catalog;
  const todayIndex = getDailyQuestionIndex(today, dailyPool.length);
  const dailyRotation = [...dailyPool.slice(todayIndex), ...dailyPool.slice(0, todayIndex)];
  const reservedIds = new Set([
    ...dailyRotation.slice(0, RESERVED_DAILY_COUNT).map(({ id }) => id),
    ...tests.flatMap(({ id, questionIds }) => (takenTestIds.includes(id) ? [] : questionIds)),
  ]);
  const lessonIds = new Set(lessons.map(({ id }) => id));
  return [...questions, ...tasks].filter(
    ({ id, lessonId }) => lessonIds.has(lessonId) && !reservedIds.has(id),
  );
}
