import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import type { Question } from '@/src/content/types';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/**
 * The course with seven daily questions, so that each weekday gets the question named after it.
 * Another `idPrefix` stands for a bundle that has replaced them all.
 */
export function createWeekdayCatalog(idPrefix = '') {
  const dailyPool = WEEKDAYS.map((weekday): Question => ({
    id: `${idPrefix}${weekday}`,
    stem: `${weekday} question`,
    optionFormat: 'text',
    options: ['Right', 'Wrong', 'Third', 'Fourth'],
    correctIndex: 0,
    explanation: `${weekday} explanation`,
    difficulty: 'advanced',
    pool: 'daily',
    category: 'concept',
    lessonId: 'comments',
  }));
  const otherQuestions = contentBundle.questions.filter(({ pool }) => pool !== 'daily');
  return createCatalog({ ...contentBundle, questions: [...otherQuestions, ...dailyPool] });
}
