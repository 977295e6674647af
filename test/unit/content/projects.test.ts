import { checkProject } from '@/scripts/content/checks/checkProject';
import type { SourceProject } from '@/scripts/content/source/types';
import {
  createContext,
  createErrorResult,
  createFakeInterpreter,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const STEP_NUMBERS = [1, 2, 3, 4, 5];
const OUTPUT = 'Enter a number.\nTotal: 3';
const PROJECT: SourceProject = {
  id: 'adder',
  order: 1,
  title: 'Adder',
  level: 'beginner',
  icon: 'plus',
  summary: 'Adds numbers.',
  outputPreview: 'Total: 3',
  overview: 'Adds numbers.',
  lessonIds: ['input'],
  steps: STEP_NUMBERS.map(() => ({ title: 'Add', text: 'Add a number.', lessonIds: [] })),
  explanation: 'It keeps a total.',
  runnable: true,
  sampleStdin: '1\n2\n',
  expectedOutput: OUTPUT,
  invalidInputCases: [{ stdin: 'one\n', expectedMessage: 'Enter a number.' }],
  starterCode: STEP_NUMBERS.map((number) => `# Step ${number}: add`).join('\n'),
  solutionCode: 'main()',
  location: LOCATION,
};

describe('checkProject', () => {
  const context = createContext(createFakeInterpreter(() => ({ stdout: OUTPUT })));

  it('accepts a project that follows every rule', async () => {
    expect(await checkProject(PROJECT, context)).toEqual([]);
  });

  it.each<[string, Partial<SourceProject>]>([
    ['level: Mismatch\nexpected:\n  | intermediate', { order: 5 }],
    ['runnable: Is false at level "beginner"', { runnable: false }],
    ['steps: Expected 5 to 8 steps', { steps: [] }],
    ['outputPreview: expectedOutput has no line "Total: 4"', { outputPreview: 'Total: 4' }],
    ['starter.py: Mismatch', { starterCode: '# Step 1: add' }],
    ['solution.py: Line has 80 characters', { solutionCode: 'x'.repeat(80) }],
    ['solution.py: Code has 5002 characters', { solutionCode: 'x\n'.repeat(2501) }],
    ['output: Mismatch', { expectedOutput: 'Total: 3' }],
    [
      'invalidInputCases[0]: Output lacks',
      { invalidInputCases: [{ stdin: '', expectedMessage: 'Try again.' }] },
    ],
  ])('reports "%s"', async (expected, overrides) => {
    expect(formatViolations(await checkProject({ ...PROJECT, ...overrides }, context))).toContain(
      expected,
    );
  });

  it('reports a solution that fails when the input ends early', async () => {
    const interpreter = createFakeInterpreter(({ stdin }) =>
      stdin === '1\n' ? createErrorResult('EOFError') : { stdout: OUTPUT },
    );
    const violations = await checkProject(PROJECT, createContext(interpreter));
    expect(formatViolations(violations)).toContain('Fails when sampleStdin ends after 1 lines');
  });
});
