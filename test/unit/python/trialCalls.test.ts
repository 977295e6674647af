import { SHORT_TIME_LIMIT_MS } from '@/test/support/python/programCases';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { gradeCase } = setUpNodeRunner();

const COUNTER = 'total = 0\ndef add(n):\n    global total\n    total += n\n';
const COUNTER_CASE = { testCode: 'add(2)\ntotal', expectedValue: '2' };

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

  it('is reported as its enclosing while loop', async () => {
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

  it('is named, with the output so far, when it times out', async () => {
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
