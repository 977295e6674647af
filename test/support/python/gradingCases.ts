import type { ExerciseCase } from '@/src/content/exerciseTypes';
import type { CaseResult } from '@/src/python/types';

import { joinLines, SHORT_TIME_LIMIT_MS } from './programCases';

interface GradingCase {
  name: string;
  code: string;
  cases: ExerciseCase[];
  timeLimitMs?: number;
  expected: Partial<CaseResult>[];
}

const PASSED = { passed: true };
const FAILED = { passed: false };

export const GRADING_CASES: GradingCase[] = [
  {
    name: 'omits prompts and echoes',
    code: 'print(int(input("Number? ")) * 2)',
    cases: [
      { stdin: '2', expectedOutput: '4' },
      { stdin: '3', expectedOutput: '7' },
    ],
    expected: [
      { passed: true, actualOutput: '4\n' },
      { passed: false, actualOutput: '6\n' },
    ],
  },
  {
    name: 'ignores trailing white space only',
    code: 'print(" a  \\nb\\n")',
    cases: [{ expectedOutput: ' a\nb' }, { expectedOutput: 'a\nb' }],
    expected: [PASSED, FAILED],
  },
  {
    name: 'compares only the output of testCode',
    code: 'def greet(): print("hi")\nprint("demo")',
    cases: [{ testCode: 'greet()', expectedOutput: 'hi' }],
    expected: [{ passed: true, actualOutput: 'hi\n' }],
  },
  {
    name: 'evaluates the last expression of testCode',
    code: 'names = []',
    cases: [{ testCode: 'names.append("a")\nnames', expectedValue: '["a"]' }],
    expected: [{ passed: true, actualValue: "['a']" }],
  },
  {
    name: 'rejects a value that is printed and not returned',
    code: 'def f(): print(1)',
    cases: [{ testCode: 'f()', expectedValue: '1' }],
    expected: [{ passed: false, actualValue: 'None' }],
  },
  {
    name: 'distinguishes True from 1 at any depth',
    code: '',
    cases: [
      { testCode: 'True', expectedValue: '1' },
      { testCode: '[1]', expectedValue: '[True]' },
      { testCode: '{"a": 0}', expectedValue: '{"a": False}' },
      { testCode: '{1}', expectedValue: '{True}' },
    ],
    expected: [FAILED, FAILED, FAILED, FAILED],
  },
  {
    name: 'allows rounding error in floats',
    code: '',
    cases: [
      { testCode: '{"a": (0.1 + 0.2,)}', expectedValue: '{"a": (0.3,)}' },
      { testCode: '12 / 2', expectedValue: '6' },
      { testCode: '0.3001', expectedValue: '0.3' },
    ],
    expected: [PASSED, PASSED, FAILED],
  },
  {
    name: 'compares container types as == does',
    code: 'from collections import Counter',
    cases: [
      { testCode: 'Counter("ba")', expectedValue: '{"a": 1, "b": 1}' },
      { testCode: '(1, 2)', expectedValue: '[1, 2]' },
    ],
    expected: [PASSED, FAILED],
  },
  {
    name: 'accepts the expected exception class or a subclass',
    code: '',
    cases: [
      { testCode: '{}[1]', expectedError: 'LookupError' },
      { testCode: '{}[1]', expectedError: 'ValueError' },
      { testCode: '{}', expectedError: 'KeyError' },
    ],
    expected: [PASSED, FAILED, FAILED],
  },
  {
    name: 'rejects the expected exception when the program itself raises it',
    code: 'raise ValueError("a")',
    cases: [{ testCode: 'f()', expectedError: 'ValueError' }],
    expected: [{ passed: false, error: { type: 'ValueError', message: 'a', lineNumber: 1 } }],
  },
  {
    name: 'grades a program that exits',
    code: 'total = 1\nexit(1)',
    cases: [{ testCode: 'total', expectedValue: '1' }],
    expected: [PASSED],
  },
  {
    name: 'gives each case only its own files',
    code: 'print(open("data/a.txt").read())',
    cases: [{ files: { 'data/a.txt': 'é' }, expectedOutput: 'é' }, { expectedOutput: 'é' }],
    expected: [PASSED, FAILED],
  },
  {
    name: 'resets module state between cases',
    code: 'import math\nmath.pi += 1\nprint(int(math.pi))',
    cases: [{ expectedOutput: '4' }, { expectedOutput: '4' }],
    expected: [PASSED, PASSED],
  },
  {
    name: 'restores a class of the standard library between cases',
    code: 'from collections import Counter\nprint(hasattr(Counter, "seen"))\nCounter.seen = True',
    cases: [{ expectedOutput: 'False' }, { expectedOutput: 'False' }],
    expected: [PASSED, PASSED],
  },
  {
    name: 'orders asyncio timers by their delays, however long the thread stalls',
    code: joinLines(
      'import asyncio, time',
      'async def print_delay(delay):',
      '    time.sleep(0.02)',
      '    print(await asyncio.sleep(delay, delay))',
      'async def main():',
      '    await asyncio.gather(print_delay(0.02), print_delay(0.01))',
      'asyncio.run(main())',
    ),
    cases: [{ expectedOutput: '0.01\n0.02' }],
    expected: [PASSED],
  },
  {
    name: 'truncates the actual output',
    code: 'print("x" * 20000)',
    cases: [{ expectedOutput: 'x' }],
    expected: [{ passed: false, actualOutput: 'x'.repeat(10_000) }],
  },
  {
    name: 'keeps the cases that finished before a timeout',
    code: 'if input() == "loop":\n    while True: pass',
    cases: ['end', 'loop', 'end'].map((stdin) => ({ stdin, expectedOutput: '' })),
    timeLimitMs: SHORT_TIME_LIMIT_MS,
    expected: [
      PASSED,
      { passed: false, error: { type: 'TimeLimit', message: '', lineNumber: null } },
      FAILED,
    ],
  },
  {
    name: 'attributes a crash to its case',
    code: joinLines('class Node:', '    def __repr__(self):', '        return repr(self)'),
    cases: [
      { testCode: '1', expectedValue: '1' },
      { testCode: 'repr(Node())', expectedValue: '"Node"' },
    ],
    expected: [
      PASSED,
      {
        passed: false,
        error: {
          type: 'RecursionError',
          message: 'maximum recursion depth exceeded',
          lineNumber: 3,
        },
      },
    ],
  },
];
