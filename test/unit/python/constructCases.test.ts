import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { gradeCase, runRequest } = setUpNodeRunner();

describe('a construct case', () => {
  it.each([
    ['def f(n): return f(n - 1)', true],
    ['def f(n):\n    def go(): go()\n    go()', true],
    ['def f(): g()\ndef g(): f()', true],
    ['def f(items): return sum(map(f, items))', true],
    ['class A:\n    def size(self): return self.next.size()', true],
    ['f = lambda n: f(n - 1)', true],
    ['def f(): g()\ndef g(): pass\nf()', false],
    ['def total():\n    total = 0\n    return total', false],
    ['def count(text): return text.count("a")', false],
    ['class B(A):\n    def size(self): return super().size()', false],
  ])('finds recursion in %j: %s', async (code, expected) => {
    const result = await gradeCase(code, { description: '', requiresAnyOf: ['recursion'] });
    expect(result.passed).toBe(expected);
  });

  it.each([
    ['def f(): pass\nf()', true],
    ['def f(): pass\nf', false],
    ['def f(): pass\nprint("f()")', false],
  ])('finds a call of a defined function in %j: %s', async (code, expected) => {
    const result = await gradeCase(code, { description: '', requiresAnyOf: ['def-call'] });
    expect(result.passed).toBe(expected);
  });

  it.each([
    ['items.sort()', false],
    ['order = sorted', false],
    ['print("sorted(items)")  # items.sort()', true],
  ])('that forbids sorting passes %j: %s', async (code, expected) => {
    const result = await gradeCase(code, { description: '', forbids: ['sorted()', '.sort()'] });
    expect(result.passed).toBe(expected);
  });

  it.each([
    ['#print("Pea Soup")', true],
    ['# print("Leek pie")', false],
    ['print("# Pea soup")', false],
  ])('finds a word in the comments of %j: %s', async (code, expected) => {
    const result = await gradeCase(code, { description: '', requiresAnyOf: ['comment:soup'] });
    expect(result.passed).toBe(expected);
  });

  it('fails with a syntax error', async () => {
    const result = await gradeCase('print(', { description: '', forbids: ['for'] });
    expect(result).toMatchObject({ passed: false, error: { type: 'SyntaxError' } });
  });
});

describe('a construct case beside a case that runs the program', () => {
  const FUNCTION_CASE = { testCode: 'f(0)', expectedValue: '0' };
  const TOP_LEVEL_CASE = { expectedOutput: '0' };
  const TRIAL_LOOP = 'def f(n): return n\nfor n in [0]: print(f(n))';

  async function passesConstruct(code: string, runCase: ExerciseCase, construct: ExerciseCase) {
    const cases = [runCase, { description: '', ...construct }];
    return (await runRequest({ code, stdin: '', cases })).caseResults[1].passed;
  }

  it.each([FUNCTION_CASE, TOP_LEVEL_CASE])('ignores an unused function for %j', async (runCase) => {
    const code = 'def old(n): return old(n)\ndef f(n): return n\nprint(f(0))';
    expect(await passesConstruct(code, runCase, { requiresAnyOf: ['recursion'] })).toBe(false);
  });

  it('reads a helper of the checked function', async () => {
    const code = 'def go(n): return n and go(n - 1)\ndef f(n): return go(n)';
    expect(await passesConstruct(code, FUNCTION_CASE, { requiresAnyOf: ['recursion'] })).toBe(true);
  });

  it('ignores a trial call', async () => {
    expect(await passesConstruct(TRIAL_LOOP, FUNCTION_CASE, { forbids: ['for'] })).toBe(true);
  });

  it('reads the top level when that is checked', async () => {
    expect(await passesConstruct(TRIAL_LOOP, TOP_LEVEL_CASE, { forbids: ['for'] })).toBe(false);
  });
});
