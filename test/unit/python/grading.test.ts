import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { gradeCase, runRequest } = setUpNodeRunner();

describe('startingValues', () => {
  it.each([
    ['only the first assignment', 'x = 1\nx = x + 2\nprint(x)'],
    ['an assignment that is typed twice', 'x = 1\nx = 1\nprint(x + 2)'],
    ['a constant that overwrites an unread value', 'x = 0\nx = 1\nprint(x + 2)'],
    ['no assignment from another variable', 'x = 0\ny = 7\nx = y\nprint(x)'],
    ['an assignment under a main guard', 'if __name__ == "__main__":\n    x = 1\n    print(x + 2)'],
    ['a local of main', 'def main():\n    x = 1\n    print(x + 2)\nmain()'],
    ['no assignment after the first read', 'x = 2\ny = x\nx = 2\nprint(x + y)'],
    ['an annotated assignment', 'x: int\nx: int = 1\nprint(x + 2)'],
    ['one name of a tuple', 'x, y = 1, 2\nprint(x + y)'],
    ['one name of a chain', 'x = y = 2\nprint(x + y)'],
    ['a value after non-ASCII text', 'sign = "£"; x = 1\nprint(x + 2)'],
    ['the global and not a local', 'def main():\n  x = 2\n  return x\nx = 1\nprint(x + main())'],
  ])('replaces %s', async (_name, code) => {
    const result = await gradeCase(code, { startingValues: { x: '5' }, expectedOutput: '7' });
    expect(result.passed).toBe(true);
  });

  it('keeps the line numbers after a value of several lines', async () => {
    const result = await gradeCase('x = [\n  1,\n]\nx[0]', {
      startingValues: { x: '[]' },
      expectedOutput: '',
    });
    expect(result.error).toMatchObject({ type: 'IndexError', lineNumber: 4 });
  });
});

describe('expectedValue', () => {
  it.each([
    { testCode: 'Wildcard()', expectedValue: '1' },
    { testCode: '{"a": [Wildcard()]}', expectedValue: '{"a": ["b"]}' },
  ])('rejects $testCode, whose __eq__ is always true', async (exerciseCase) => {
    const code = 'class Wildcard(str):\n    def __eq__(self, other): return True';
    expect((await gradeCase(code, exerciseCase)).passed).toBe(false);
  });

  it('accepts an equal value of another class', async () => {
    const exerciseCase = { testCode: 'Fraction(4, 2)', expectedValue: '2' };
    expect((await gradeCase('from fractions import Fraction', exerciseCase)).passed).toBe(true);
  });
});

describe('testCode', () => {
  it.each([
    ['variable', 'def f(): return rate', 'rate = 1', 'NameError'],
    ['import', 'def f(): return json', 'import json', 'NameError'],
    [
      'submodule',
      'import xml\ndef f(): return xml.dom',
      'import xml.dom\nxml.dom',
      'AttributeError',
    ],
  ])('hides its %s from the program', async (_name, code, setup, type) => {
    const result = await gradeCase(code, { testCode: `${setup}\nf()`, expectedOutput: '' });
    expect(result.error).toMatchObject({ type, lineNumber: expect.any(Number) });
  });

  it.each([
    ['a global that its call changed', 'def f():\n    global a\n    a = 2\na = 1', 'f()\na'],
    ['a built-in that the program shadows', 'sum = 0', 'sum([1, 1])'],
    ['both namespaces from a function', 'a = 1', 'b = 1\n(lambda: a + b)()'],
    ['a global from a class body', 'a = 2', 'class A:\n    b = a\nA.b'],
    ['a name imported from a submodule', '', 'from os.path import split\nlen(split("a/b"))'],
  ])('reads %s', async (_name, code, testCode) => {
    expect((await gradeCase(code, { testCode, expectedValue: '2' })).passed).toBe(true);
  });
});

it('ends a loop that catches every exception at maxIterationCount', async () => {
  const result = await runRequest({
    code: 'while True:\n    try: input()\n    except: pass',
    stdin: '',
    cases: [{ expectedOutput: '' }],
    maxIterationCount: 10,
  });
  expect(result).toMatchObject({
    status: 'ok',
    caseResults: [{ passed: false, error: { type: 'TimeLimit' } }],
  });
});

describe('a traced case', () => {
  function traceCase(code: string, exerciseCase: ExerciseCase, shouldSkipTrialCalls = false) {
    const tracedCase = { exerciseCase, shouldSkipTrialCalls, checkComment: 'Check' };
    return runRequest({ code, stdin: '', tracedCase, maxStepCount: MAX_STEP_COUNT });
  }

  it('has the input, files and starting values of the case', async () => {
    const exerciseCase = { stdin: 'a', files: { f: 'b' }, startingValues: { x: '2' } };
    const { stdout } = await traceCase('x = 1\nprint(input(), open("f").read(), x)', exerciseCase);
    expect(stdout).toBe('a\na b 2\n');
  });

  it('lists the program as it ran, and then the check', async () => {
    const exerciseCase = { startingValues: { x: '2' }, testCode: 'f()' };
    const { listing } = await traceCase('x = 1\ndef f(): x\nprint(f())\n', exerciseCase, true);
    expect(listing).toBe('x = 2\ndef f(): x\n# print(f())\n\n# Check\nf()');
  });

  it('continues from the program into a frame for the check', async () => {
    const { steps } = await traceCase('def f(): return 1', { testCode: 'f()' });
    expect(
      steps.map(
        ({ event, frames }) =>
          `${event} ${frames[0].lineNumber} ${frames.map(({ kind }) => kind).join()}`,
      ),
    ).toEqual([
      'line 1 module',
      'line 4 check,module',
      'call 1 function,check,module',
      'line 1 function,check,module',
      'return 1 function,check,module',
      'end 4 check,module',
    ]);
  });

  it("hides the check's names from the program", async () => {
    const { error } = await traceCase('def f(): json', { testCode: 'import json\nf()' });
    expect(error).toMatchObject({ type: 'NameError', lineNumber: 1 });
  });
});
