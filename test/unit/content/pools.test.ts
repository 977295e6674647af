import { orderDailyQuestions } from '@/scripts/content/bundle/dailyOrder';
import { checkCourse } from '@/scripts/content/checks/checkCourse';
import {
  checkDailyOrder,
  checkDuplicateQuestions,
  checkPoolBalance,
  checkTest,
} from '@/scripts/content/checks/checkPools';
import { scoreMostSimilarOption } from '@/scripts/content/checks/optionSimilarity';
import type { SourceDailyQuestion } from '@/scripts/content/source/types';
import type { Difficulty } from '@/src/content/types';
import {
  createContext,
  createModule,
  createQuestion,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const MODULES = Array.from({ length: 18 }, (_, index) => createModule(`module-${index + 1}`));

function createDailyQuestions(
  difficulty: Difficulty,
  count: number,
  moduleOrders: number[],
): SourceDailyQuestion[] {
  return Array.from({ length: count }, (_, index) => {
    const topic = `module-${moduleOrders[index % moduleOrders.length] ?? 1}`;
    const fields = {
      id: `${difficulty}-${index}`,
      difficulty,
      lessonId: topic,
      correctIndex: index % 4,
    };
    return { ...createQuestion(fields), topic };
  });
}

const DAILY_POOL = [
  ...createDailyQuestions('beginner', 104, [1, 2, 3, 4, 5, 6]),
  ...createDailyQuestions('intermediate', 104, [7, 8, 9, 10, 11, 12]),
  ...createDailyQuestions('advanced', 104, [13, 14, 15, 16, 17]),
  ...createDailyQuestions('expert', 52, [3, 16, 17, 18]),
];

describe('orderDailyQuestions', () => {
  const days = orderDailyQuestions(DAILY_POOL, MODULES);

  it('uses every question once', () => {
    expect(new Set(days).size).toBe(364);
  });

  it('follows the week pattern and separates topics', () => {
    expect(checkDailyOrder(days, MODULES)).toEqual([]);
  });

  it('does not depend on the source order', () => {
    expect(orderDailyQuestions(DAILY_POOL.toReversed(), MODULES)).toEqual(days);
  });

  it('removes a cycle of correct indexes in the source', () => {
    expect(checkPoolBalance(days)).toEqual([]);
  });
});

describe('checkDailyOrder', () => {
  it.each(['WEEK_DIFFICULTIES at question "beginner-2"', 'previous day at question "beginner-1"'])(
    'reports "%s"',
    (expected) => {
      const days = createDailyQuestions('beginner', 3, [1]);
      expect(formatViolations(checkDailyOrder(days, MODULES))).toContain(expected);
    },
  );
});

describe('checkPoolBalance', () => {
  it.each([
    'Expected 20 to 30 percent at index 2, found 100',
    'Expected 0 to 30 percent with the longest option correct, found 100',
    'Expected 70 to 100 percent with a proof, found 0',
  ])('reports "%s"', (expected) => {
    const questions = [createQuestion({ correctIndex: 2, proof: undefined })];
    expect(formatViolations(checkPoolBalance(questions))).toContain(expected);
  });

  it('reports correct options that are the most similar to the others', () => {
    const questions = [createQuestion({ options: ['abc', 'xbc', 'axc', 'abx'] })];
    expect(formatViolations(checkPoolBalance(questions))).toContain(
      'Expected 0 to 32 percent with the most similar option correct, found 100',
    );
  });

  it('reports balanced indexes that cycle', () => {
    expect(formatViolations(checkPoolBalance(DAILY_POOL))).toContain('The order repeats');
  });
});

describe('scoreMostSimilarOption', () => {
  it('splits the score between equally similar options', () => {
    const question = createQuestion({ options: ['2 2', '2 3', '3 2', '3 3'] });
    expect(scoreMostSimilarOption(question)).toBe(0.25);
  });
});

describe('checkDuplicateQuestions', () => {
  it('reports a question with only its numbers changed', () => {
    expect(
      checkDuplicateQuestions([createQuestion(), createQuestion({ code: 'print(25)' })]),
    ).toHaveLength(1);
  });

  it('accepts the same stem with different code', () => {
    expect(
      checkDuplicateQuestions([createQuestion(), createQuestion({ code: 'print(1 + 1)' })]),
    ).toEqual([]);
  });
});

describe('checkTest', () => {
  it('reports a category with fewer than two questions', () => {
    const violations = checkTest({
      id: 'sample',
      order: 1,
      title: 'Sample',
      difficulty: 'beginner',
      moduleIds: [],
      questions: [createQuestion()],
      location: LOCATION,
    });
    expect(formatViolations(violations)).toContain('at least 2 of category "output", found 1');
  });
});

describe('checkCourse', () => {
  it('reports an incomplete course', () => {
    expect(formatViolations(checkCourse(createContext().source))).toContain(
      'Expected 18 modules, found 2',
    );
  });
});
