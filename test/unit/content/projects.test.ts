import { checkProject } from '@/scripts/content/checks/checkProject';
import type { SourceProject } from '@/scripts/content/source/types';
import {
  createContext,
  createFakeInterpreter,
  createModule,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const STEP_NUMBERS = [1, 2, 3, 4, 5];
const OUTPUT = 'Enter a number.\nTotal: 3';
const MODULES = [
  ...['first', 'second', 'third', 'fourth', 'fifth', 'loops'].map((id) => createModule(id)),
  createModule('lists', ['list']),
];
const EXAMPLE = { code: 'main()', expectedOutput: OUTPUT };
const EXTENSION = { title: 'More', text: 'Add more.', lessonIds: ['lists'], example: EXAMPLE };
const PROJECT: SourceProject = {
  id: 'adder',
  order: 1,
  title: 'Adder',
  level: 'beginner',
  afterModuleId: 'loops',
  previews: {},
  summary: 'Adds numbers.',
  overview: 'Adds numbers.',
  lessonIds: ['loops'],
  steps: STEP_NUMBERS.map(() => ({ title: 'Add', text: 'Add a number.', lessonIds: [] })),
  explanation: 'It keeps a total.',
  extensions: [EXTENSION, { ...EXTENSION, lessonIds: ['first'] }],
  runnable: true,
  sampleStdin: '1\n2\n',
  expectedOutput: OUTPUT,
  invalidInputCases: [{ stdin: 'one\n', expectedMessage: 'Enter a number.' }],
  starterCode: STEP_NUMBERS.map((number) => `# Step ${number}: add`).join('\n'),
  solutionCode: 'add()\n'.repeat(20),
  location: LOCATION,
};

async function getViolations(overrides: Partial<SourceProject>, features: string[] = []) {
  const interpreter = createFakeInterpreter(
    ({ code }) => ({ stdout: code.includes('.seed(7)') ? 'Enter a number.\n42' : OUTPUT }),
    features,
  );
  const context = createContext(interpreter, { modules: MODULES });
  return checkProject({ ...PROJECT, ...overrides }, context);
}

describe('checkProject', () => {
  it('accepts a project that follows every rule', async () => {
    expect(await getViolations({})).toEqual([]);
  });

  it.each<[string, Partial<SourceProject>]>([
    ['level: Mismatch\nexpected:\n  | intermediate', { order: 5 }],
    ['afterModuleId: Mismatch\nexpected:\n  | loops', { afterModuleId: 'lists' }],
    ['lessonIds: No module up to afterModuleId has the lesson "lists"', { lessonIds: ['lists'] }],
    ['runnable: Is false at level "beginner"', { runnable: false }],
    ['steps: Expected 5 to 8 steps', { steps: [] }],
    ['extensions: Expected 2 to 5 extensions', { extensions: [] }],
    ['previews: Expected a standard module, found "try"', { previews: { try: 'Adds numbers.' } }],
    ['previews: Expected 0 to 1', { previews: { 'module:os': 'Adds', 'module:re': 'Adds' } }],
    ['previews.module:os: The prose does not contain', { previews: { 'module:os': 'It is new.' } }],
    ['starter.py: Mismatch', { starterCode: '# Step 1: add' }],
    ['starter.py: Line has 49 characters', { starterCode: 'x'.repeat(49) }],
    ['starter.py: Code has 5002 characters', { starterCode: 'x\n'.repeat(2501) }],
    ['solution.py: Line has 49 characters', { order: 6, solutionCode: 'x'.repeat(49) }],
    ['61 characters, more than 60', { order: 7, solutionCode: 'x'.repeat(61) }],
    ['solution.py: Expected 15 to 35 lines, found 36', { solutionCode: `${'x\n'.repeat(35)}x` }],
    ['solution.py: Code has 5002 characters', { solutionCode: 'x\n'.repeat(2501) }],
    ['output: Mismatch', { expectedOutput: 'Total: 3' }],
    [
      'extensions[0].example.output: Mismatch',
      { extensions: [{ ...EXTENSION, example: { ...EXAMPLE, expectedOutput: '4' } }] },
    ],
    [
      'invalidInputCases[0]: Output lacks',
      { invalidInputCases: [{ stdin: '', expectedMessage: 'Try again.' }] },
    ],
  ])('reports "%s"', async (expected, overrides) => {
    expect(formatViolations(await getViolations(overrides))).toContain(expected);
  });

  it('reports a later feature, except in an extension that links its lesson', async () => {
    const violations = await getViolations({}, ['list']);

    expect(violations.map(({ field }) => field)).toEqual([
      'starter.py',
      'solution.py',
      'extensions[1].example',
    ]);
  });

  it('accepts a module that is a declared preview', async () => {
    const previews = { 'module:decimal': 'Adds numbers.' };

    expect(await getViolations({ previews }, ['module:decimal'])).toEqual([]);
  });

  it('runs the solution with sampleSeed', async () => {
    expect(await getViolations({ sampleSeed: 7, expectedOutput: 'Enter a number.\n42' })).toEqual(
      [],
    );
  });
});
