import { getFailureMessage, getSkippedCallsNote } from '@/src/python/feedback/failureMessage';
import { findWrongAnswer } from '@/src/python/feedback/wrongAnswers';
import { findFirstFailure, isCaseVisible } from '@/src/python/grading';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runRequest } = setUpNodeRunner();

const EXERCISE = {
  starterCode: '',
  solutionCode: 'def get_sum(n): return sum(range(n + 1))\ndef get_sums(): pass',
  wrongAnswers: [
    { code: 'def get_sum(n): return sum(range(n))', message: 'The last number is missing.' },
    { code: 'def get_sum(n): return math.comb(n + 1, 2)', message: 'An import is missing.' },
  ],
  cases: [
    { testCode: 'get_sum(3)', expectedValue: '6' },
    { testCode: 'get_sum(4)', expectedValue: '10' },
  ],
};

async function getMessage(code: string, overrides = {}) {
  const exercise = { ...EXERCISE, ...overrides };
  const { caseResults } = await runRequest({ code, stdin: '', cases: exercise.cases });
  const wrongAnswer = await findWrongAnswer(exercise, caseResults, runRequest);
  const failure = findFirstFailure(exercise.cases, caseResults);
  return getFailureMessage(exercise, code, failure, wrongAnswer);
}

describe('a typical wrong answer', () => {
  it.each([
    ['another spelling', 'def get_sum(k): return k * (k - 1) / 2'],
    ['debugging output', 'def get_sum(n):\n    print(n)\n    return sum(range(n))'],
  ])('is recognised despite %s', async (_name, code) => {
    expect(await getMessage(code)).toBe('The last number is missing.');
  });

  it.each([
    ['the same first failure', 'def get_sum(n): return n'],
    ['the same class of exception', 'def get_sum(n): return total'],
  ])('is not confused with another mistake that has %s', async (_name, code) => {
    expect(await getMessage(code)).toBeUndefined();
  });
});

describe('getFailureMessage', () => {
  it.each([
    ['prints something, but gives back `None`', 'def get_sum(n): print(6)'],
    ['ends without reaching a `return`', 'def get_sum(n): 6'],
    ['type `int`, but yours has type `str`', 'def get_sum(n): return "6"'],
    ['type `int`, but yours has type `bool`', 'def get_sum(n): return True'],
    ['ends the whole program', 'def get_sum(n): exit()'],
    ['a function called `get_sum`, but you wrote `getSum`', 'def getSum(n): return 6'],
    ["`get_sum`, and your program doesn't create one", 'def get_sums(): pass'],
  ])('says "%s"', async (expected, code) => {
    expect(await getMessage(code)).toContain(expected);
  });

  it.each([
    ['returns its answer, but prints nothing', 'def f(): return 1', { testCode: 'f()' }],
    ['prints something, but gives back `None`', 'def f(): print(1)', { testCode: 'print(f())' }],
    ['a line that starts with `price =`', 'cost = 1', { startingValues: { price: '1' } }],
    ['line 2 replaces it', 'n, m = 0, 5\nn = m\nprint(n)', { startingValues: { n: '1' } }],
    ['question inside `input`', 'print("Age?")\nprint(input())', { stdin: '1' }],
    ['question inside `input`', 'print("Age? ", end="")\nprint(input())', { stdin: '1' }],
    ['prints more as well', 'n = input("Age? ")\nprint("n is", n)\nprint(n)', { stdin: '1' }],
    ['without asking for the last answer', 'print(input())', { stdin: '0\n1\n' }],
  ])('says "%s" for a case that checks output', async (expected, code, fields) => {
    const overrides = { cases: [{ ...fields, expectedOutput: '1' }], wrongAnswers: [] };
    expect(await getMessage(code, overrides)).toContain(expected);
  });

  it('reports no type mismatch for a float instead of an int', async () => {
    expect(await getMessage('def get_sum(n): return 0.5')).toBeUndefined();
  });

  it('does not report a wrong line as extra output', async () => {
    const overrides = { cases: [{ expectedOutput: '1' }], wrongAnswers: [] };
    expect(await getMessage('print(11)\nprint(2)', overrides)).toBeUndefined();
  });

  it('names an unfinished call and its line', () => {
    const caseResult = { passed: false, unfinishedCall: { lineNumber: 4, code: 'wait(1)' } };
    expect(getFailureMessage(EXERCISE, '', { caseResult })).toContain(
      '`wait(1)` on line 4 never finished',
    );
  });
});

it('names a skipped call and its line', () => {
  expect(getSkippedCallsNote({ skippedCalls: [{ lineNumber: 5, code: 'add(5)' }] })).toBe(
    'This check left out your own try, `add(5)` on line 5.',
  );
});

it('reveals a hidden case only when it is the first failure', () => {
  const cases = [{}, { isHidden: true }, { isHidden: true }, { isHidden: true }];
  const results = [true, true, false, false].map((passed) => ({ passed }));
  expect(cases.map((_, index) => isCaseVisible(cases, results, index))).toEqual([
    true,
    false,
    true,
    false,
  ]);
});
