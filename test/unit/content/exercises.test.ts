import { checkExercise } from '@/scripts/content/checks/checkExercise';
import type { SourceExercise } from '@/scripts/content/source/types';
import {
  createContext,
  createFakeInterpreter,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const SOLUTION = 'print(1)\nprint(2)\nprint(3)';
const EXERCISE: SourceExercise = {
  id: 'count',
  kind: 'lesson',
  lessonId: 'printing',
  title: 'Count',
  estMinutes: 2,
  task: 'Count to three.',
  starterCode: 'print(1)',
  solutionCode: SOLUTION,
  solutionNote: 'It is short.',
  wrongAnswers: [{ code: 'print(123)', message: 'That is one line.' }],
  equivalentMutants: [],
  distractorLines: ['print(4)'],
  hints: ['Use three statements.'],
  cases: [{ expectedOutput: '1\n2\n3' }],
  location: LOCATION,
};

describe('checkExercise', () => {
  const context = createContext(
    createFakeInterpreter(({ code }) => ({
      caseResults: [{ passed: code === SOLUTION, actualOutput: '' }],
    })),
  );

  it('accepts an exercise that only its solution passes', async () => {
    expect(await checkExercise(EXERCISE, context)).toEqual([]);
  });

  it.each<[string, Partial<SourceExercise>]>([
    ['cases[0]: solutionCode fails', { solutionCode: 'print(0)' }],
    ['solutionCode: Expected 3 to 12 non-blank lines', { solutionCode: 'print(0)' }],
    ['starterCode: Expected at least 1 failed case, found 0', { starterCode: SOLUTION }],
    [
      'wrongAnswers[0]: Expected at least 1 failed case',
      { wrongAnswers: [{ code: SOLUTION, message: 'No.' }] },
    ],
    ['non-solution line, found "print(2)"', { distractorLines: ['print(2)'] }],
    ['cases: Expected at least 2 different results', { lessonId: 'input' }],
  ])('reports "%s"', async (expected, overrides) => {
    expect(formatViolations(await checkExercise({ ...EXERCISE, ...overrides }, context))).toContain(
      expected,
    );
  });
});
