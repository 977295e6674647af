import { checkDuplicateSolutions } from '@/scripts/content/checks/checkDuplicatePrograms';
import { checkExercise } from '@/scripts/content/checks/checkExercise';
import { checkMutants } from '@/scripts/content/checks/checkMutants';
import { createInterpreter } from '@/scripts/content/python/interpreter';
import { listMutants } from '@/scripts/content/python/listMutants';
import type { SourceExercise } from '@/scripts/content/source/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';
import { createContext, formatViolations, LOCATION } from '@/test/unit/content/fixtures';

const context = createContext(createInterpreter({ runCode: setUpNodeRunner().runRequest }));

const SOLUTION = 'print(1)\nprint(2)\nprint(3)';
const CASE = { expectedOutput: '1\n2\n3' };
const WRONG_ANSWER = { code: 'print(123)', message: 'That is one line.' };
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
  wrongAnswers: [WRONG_ANSWER],
  equivalentMutants: [],
  distractorLines: ['print(4)'],
  hints: ['Print each number.', 'Use three statements.'],
  cases: [CASE],
  location: LOCATION,
};

describe('checkExercise', () => {
  it('accepts an exercise that only its solution passes', async () => {
    expect(await checkExercise(EXERCISE, context)).toEqual([]);
  });

  it.each<[string, Partial<SourceExercise>]>([
    ['cases[0]: solutionCode fails', { solutionCode: 'print(0)' }],
    ['solutionCode: Expected 3 to 12 non-blank lines', { solutionCode: 'print(0)' }],
    ['starterCode: Expected at least 1 failed case', { kind: 'debug', starterCode: SOLUTION }],
    [
      'wrongAnswers[0]: Expected at least 1 failed case',
      { wrongAnswers: [{ code: SOLUTION, message: 'No.' }] },
    ],
    [
      'wrongAnswers[1]: Its results select another message',
      { wrongAnswers: [WRONG_ANSWER, { code: 'print("123")', message: 'No.' }] },
    ],
    ['non-solution line, found "print(2)"', { distractorLines: ['print(2)'] }],
    ['cases: Expected at least 2 different results', { lessonId: 'input' }],
    ['starterCode: Expected no code for kind "write"', { kind: 'write' }],
    ['solutionCode: Expected 15 to 40 non-blank lines', { kind: 'build' }],
    ['cases: Expected at least 1 hidden case', { kind: 'debug', cases: [{ ...CASE, stdin: '1' }] }],
    [
      'cases[0]: Unknown feature "loop"',
      { cases: [{ description: 'No loop', forbids: ['loop'] }] },
    ],
    ['cases[0].testCode: Uses "len()"', { cases: [{ testCode: 'len("")', expectedValue: '0' }] }],
    ['previews.import: The prose', { kind: 'debug', previews: { import: 'It loads a module.' } }],
    ['80 characters in the first paragraph', { task: 'Count. '.repeat(12) }],
  ])('reports "%s"', async (expected, overrides) => {
    const exercise = { ...EXERCISE, previews: {}, ...overrides };
    expect(formatViolations(await checkExercise(exercise, context))).toContain(expected);
  });
});

it('reports two solutions that differ only in names and numbers', () => {
  const exercises = ['a = 1\nprint(a)', 'b = 2\nprint(b)'].map((solutionCode) => ({
    ...EXERCISE,
    solutionCode,
  }));
  expect(checkDuplicateSolutions(exercises)).toHaveLength(1);
});

describe('listMutants', () => {
  async function listMutantLines(code: string, starterCode = '') {
    return (await listMutants(code, starterCode, context.interpreter)).map(({ to }) => to);
  }

  it.each([
    ['x = a < 3', ['pass', 'x = a <= 3', 'x = a < 2', 'x = a < 4']],
    ['x += (é) * b', ['pass', 'x -= (é) * b', 'x += (é) + b']],
    ['x = not a or True', ['pass', 'x = a or True', 'x = not a and True', 'x = not a or False']],
    ['f("ab", f"cd{e}")', ['pass', 'f("Xb", f"cd{e}")', 'f("ab", f"Xd{e}")']],
    ['@cache\ndef f(): pass', ['# @cache']],
  ])('mutates %j', async (code, expected) => {
    expect(await listMutantLines(code)).toEqual(expected);
  });

  it.each([
    ['a prompt', 'if input("Name: "): pass'],
    ['a docstring or an annotation', 'def f(a: "A") -> int | None:\n    """Do nothing."""'],
    ['a final continue', 'for a in b:\n    if a: continue'],
  ])('does not mutate %s', async (_name, code) => {
    expect(await listMutantLines(code)).toEqual([]);
  });

  it.each([
    ["an exception's message", 'text = "No"\nraise ValueError(text, 1)', ['pass', 'pass']],
    ['the update of a maximum', 'if a > best:\n    best = a', ['pass']],
  ])('only drops the lines of %s', async (_name, code, expected) => {
    expect(await listMutantLines(code)).toEqual(expected);
  });

  it("does not mutate the starter's data", async () => {
    expect(await listMutantLines('prices = [1]', 'prices = [1]')).toEqual([]);
  });
});

describe('checkMutants', () => {
  const exercise = {
    ...EXERCISE,
    solutionCode: 'print(input() < input())',
    cases: [{ stdin: 'a\nb', expectedOutput: 'True' }],
  };
  const equivalentMutants = [
    { from: 'print(input() < input())', to: 'print(input() <= input())', reason: 'Never equal.' },
  ];

  it('prints a survivor as YAML', async () => {
    expect(formatViolations(await checkMutants(exercise, context))).toContain(
      'equivalentMutants:\n  - from: print(input() < input())\n    to: print(input() <= input())\n',
    );
  });

  it('accepts a declared survivor', async () => {
    expect(await checkMutants({ ...exercise, equivalentMutants }, context)).toEqual([]);
  });

  it('accepts a survivor in a starting value that the task gives', async () => {
    const overrides = {
      task: 'Start with `prices = [5]`.',
      solutionCode: 'prices = [5]\nprint(len(prices))',
      cases: [{ startingValues: { prices: '[]' }, expectedOutput: '0' }],
    };
    expect(await checkMutants({ ...exercise, ...overrides }, context)).toEqual([]);
  });

  it('reports a declared mutant that a case rejects', async () => {
    const cases = [{ stdin: 'a\na', expectedOutput: 'False' }];
    const violations = await checkMutants({ ...exercise, cases, equivalentMutants }, context);
    expect(formatViolations(violations)).toContain('equivalentMutants[0]: No surviving mutant');
  });
});
