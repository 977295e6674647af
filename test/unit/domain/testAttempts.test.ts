import * as fc from 'fast-check';

import type { Question } from '@/src/content/types';
import {
  alignProgress,
  countMistakesByLesson,
  getScorePercent,
  gradeAnswers,
  isPassingScore,
} from '@/src/domain/testAttempts';

const QUESTIONS = [
  { id: 'a', correctIndex: 0, lessonId: 'strings' },
  { id: 'b', correctIndex: 1, lessonId: 'loops' },
  { id: 'c', correctIndex: 2, lessonId: 'loops' },
] as Question[];

function findQuestion(questionId: string) {
  return QUESTIONS.find(({ id }) => id === questionId);
}

describe('scoring', () => {
  it('fails a score of 13', () => {
    expect(isPassingScore(13)).toBe(false);
  });

  it('passes a score of 14', () => {
    expect(isPassingScore(14)).toBe(true);
  });

  it('gives 5% for each correct answer', () => {
    expect([0, 11, 15, 20].map(getScorePercent)).toEqual([0, 55, 75, 100]);
  });
});

describe('gradeAnswers', () => {
  it('omits an unknown question and keeps the indexes of the others', () => {
    const attempt = { questionIds: ['a', 'removed', 'c'], answers: [0, 0, 0] };

    expect(gradeAnswers(attempt, findQuestion)).toMatchObject([
      { index: 0, isCorrect: true },
      { index: 2, isCorrect: false },
    ]);
  });
});

describe('countMistakesByLesson', () => {
  it('puts the lesson with the most mistakes first', () => {
    const attempt = { questionIds: ['a', 'b', 'c'], answers: [3, 3, 3] };

    expect(countMistakesByLesson(gradeAnswers(attempt, findQuestion))).toEqual([
      { lessonId: 'loops', mistakeCount: 2 },
      { lessonId: 'strings', mistakeCount: 1 },
    ]);
  });
});

describe('alignProgress', () => {
  const progress = { questionIds: ['a', 'b', 'c'], answers: [0, 1, 2], currentIndex: 1 };

  it('leaves a replaced question unanswered', () => {
    expect(alignProgress(progress, ['a', 'new', 'c'])).toEqual({
      questionIds: ['a', 'new', 'c'],
      answers: [0, null, 2],
      currentIndex: 1,
    });
  });

  it('keeps the current question and its answer under any reordering', () => {
    const permutations = fc.shuffledSubarray(['a', 'b', 'c', 'new'], { minLength: 4 });
    fc.assert(
      fc.property(permutations, (questionIds) => {
        const { answers, currentIndex } = alignProgress(progress, questionIds);

        expect([questionIds[currentIndex], answers[currentIndex]]).toEqual(['b', 1]);
      }),
      { seed: 1 },
    );
  });
});
