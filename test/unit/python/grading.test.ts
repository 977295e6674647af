import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import { SHORT_TIME_LIMIT_MS } from '@/test/support/python/programCases';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runRequest } = setUpNodeRunner();

const COUNTER = 'total = 0\ndef add(n):\n    global total\n    total += n\n';
const COUNTER_CASE = { testCode: 'add(2)\ntotal', expectedValue: '2' };

async function gradeCase(code: string, exerciseCase: ExerciseCase, options = {}) {
  const { caseResults } = await runRequest({ code, stdin: '', cases: [exerciseCase], ...options });
  return caseResults[0];
}

describe('startingValues', () => {
  it.each([
    ['only the first assignment', 'x = 1\nx = x + 2\nprint(x)'],
    ['an assignment that is typed twice', 'x = 1\nx = 1\nprint(x + 2)'],
    ['no assignment after the first read', 'x = 2\ny = x\nx = 2\nprint(x + y)'],
    ['an annotated assignment', 'x: int\nx: int = 1\nprint(x + 2)'],
    ['one name of a tuple', 'x, y = 1, 2\nprint(x + y)'],
    ['one name of a chain', 'x = y = 2\nprint(x + y)'],
    ['a value after non-ASCII text', 'sign = "£"; x = 1\nprint(x + 2)'],
    ['the global and not a local', 'def f():\n    x = 2\n    return x\nx = 1\nprint(x + f())'],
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
    ['a global that its call changed', COUNTER, 'add(2)\ntotal'],
    ['a built-in that the program shadows', 'sum = 0', 'sum([1, 1])'],
    ['both namespaces from a function', 'a = 1', 'b = 1\n(lambda: a + b)()'],
    ['a global from a class body', 'a = 2', 'class A:\n    b = a\nA.b'],
    ['a name imported from a submodule', '', 'from os.path import split\nlen(split("a/b"))'],
  ])('reads %s', async (_name, code, testCode) => {
    expect((await gradeCase(code, { testCode, expectedValue: '2' })).passed).toBe(true);
  });
});

describe('a trial call', () => {
  it.each([
    ['reads input', 'n = int(input())\nprint(add(n))'],
    ['reads input for another function', 'n = int(input())\ndef main(): add(n)\nmain()'],
    ['raises an exception', 'add("a")'],
    ["is assigned to the function's name", 'add = add(0)'],
    ['changes a checked global', 'result = add(5)\nprint(result, total)'],
    ['is under a main guard', 'if __name__ == "__main__":\n    add(\n        5)'],
  ])('does not fail the case when it %s', async (_name, trialCode) => {
    expect((await gradeCase(COUNTER + trialCode, COUNTER_CASE)).passed).toBe(true);
  });

  it.each([
    ['a built-in', 'def f(n): return max(n, 0)\nmax = f(1)'],
    ['a module', 'import math\ndef f(n): return math.ceil(n)\nmath = f(1)'],
  ])('does not fail the case when its variable shadows %s', async (_name, code) => {
    expect((await gradeCase(code, { testCode: 'f(2)', expectedValue: '2' })).passed).toBe(true);
  });

  it.each([
    ['a constant with the name of a built-in', 'max = 2\ndef f(): return max'],
    [
      'a decorator without @',
      'def f(): return 1\ndef twice(g): return lambda: 2 * g()\nf = twice(f)',
    ],
    ['the default value of an unused function', 'n = 1\ndef old(a=n): pass\ndef f(): return 2'],
  ])('is skipped without %s', async (_name, code) => {
    const result = await gradeCase(`${code}\nf(input())`, { testCode: 'f()', expectedValue: '2' });
    expect(result.passed).toBe(true);
  });

  it('does not fail the case when its variable shadows a built-in of the check', async () => {
    const exerciseCase = { testCode: 'list(f("a"))', expectedValue: '["a"]' };
    const result = await gradeCase(
      'def f(text): yield text\nlist = input()\nf(list)',
      exerciseCase,
    );
    expect(result.passed).toBe(true);
  });

  it('does not fail the case when it writes a checked file', async () => {
    const result = await gradeCase(
      'def log(text): open("log", "a").write(text)\nopen("log", "w").close()\nlog("x")',
      { files: { log: 'a' }, testCode: 'log("b")\nopen("log").read()', expectedValue: '"ab"' },
    );
    expect(result.passed).toBe(true);
  });

  it('is named when skipped, and keeps its output', async () => {
    expect(await gradeCase(`${COUNTER}print(add(5), total)`, COUNTER_CASE)).toMatchObject({
      skippedCalls: [{ lineNumber: 5, code: 'add(5)' }],
      programOutput: 'None 5\n',
      actualOutput: '',
    });
  });

  it('is named by its loop, which may be what never ends', async () => {
    const result = await gradeCase(`${COUNTER}while total < 3:\n    add(1)`, COUNTER_CASE);
    expect(result.skippedCalls).toEqual([{ lineNumber: 5, code: 'while total < 3:…' }]);
  });

  it.each([
    ['a loop', 'for n in range(3): table.append(n)\nget(int(input()))'],
    ['a call', 'def fill(): table.extend(range(3))\nfill()'],
  ])('is not confused with %s that sets up a global', async (_name, setup) => {
    const code = `table = []\ndef get(index): return table[index]\n${setup}`;
    expect((await gradeCase(code, { testCode: 'get(2)', expectedValue: '2' })).passed).toBe(true);
  });

  it.each([
    ['output', { expectedOutput: '' }],
    ['variable', { testCode: 'total', expectedValue: '0' }],
  ])("counts when the case checks the top level's %s", async (_name, exerciseCase) => {
    expect((await gradeCase(`${COUNTER}print(add(5))`, exerciseCase)).passed).toBe(false);
  });

  it('is named, with the output so far, when it never ends', async () => {
    const result = await gradeCase(
      'def wait(n):\n    while n: pass\nprint(wait(0))\nwait(1)',
      { testCode: 'wait(0)', expectedValue: 'None' },
      { timeLimitMs: SHORT_TIME_LIMIT_MS },
    );
    expect(result).toMatchObject({
      unfinishedCall: { lineNumber: 4, code: 'wait(1)' },
      programOutput: 'None\n',
    });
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
