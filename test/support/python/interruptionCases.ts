import {
  createErrorResult,
  joinLines,
  type ProgramCase,
  SHORT_TIME_LIMIT_MS,
} from './programCases';

const RECURSION_MESSAGE = 'maximum recursion depth exceeded';

/** Writes often enough that the worker buffers the end of INTERRUPTION_OUTPUT. */
export const INTERRUPTION_PREFIX = 'print(*"x" * 100, sep="", end="")\n';
export const INTERRUPTION_OUTPUT = 'x'.repeat(100);

/** Programs that exhaust a resource. Line numbers count INTERRUPTION_PREFIX, which runs first. */
export const INTERRUPTION_CASES: ProgramCase[] = [
  {
    name: 'an infinite loop',
    code: 'print(*"y" * 100, sep="", end=""); any(False for _ in iter(int, 1))',
    timeLimitMs: SHORT_TIME_LIMIT_MS,
    expected: {
      status: 'timeout',
      stdout: INTERRUPTION_OUTPUT + 'y'.repeat(100),
      wasMostlyAsleep: undefined,
    },
  },
  {
    name: 'a long call of C code',
    code: 'sum(range(10**15))',
    timeLimitMs: SHORT_TIME_LIMIT_MS,
    expected: { status: 'timeout' },
  },
  {
    name: 'a long sleep',
    code: 'import time\ntime.sleep(60)',
    timeLimitMs: SHORT_TIME_LIMIT_MS,
    expected: { status: 'timeout', wasMostlyAsleep: true },
  },
  // The stack can overflow on entry to a function or in its body, so both are on one line.
  {
    name: 'a stack overflow in __repr__',
    code: joinLines('class Node:', '    def __repr__(self): return repr(self)', 'print(Node())'),
    expected: createErrorResult('RecursionError', RECURSION_MESSAGE, 3),
  },
  {
    name: 'a stack overflow in functools.cache',
    code: joinLines('import functools', 'f = functools.cache(lambda n: f(n + 1))', 'f(0)'),
    expected: createErrorResult('RecursionError', RECURSION_MESSAGE, 3),
  },
  {
    name: 'an allocation above 256 MiB',
    code: 'bytearray(300 * 1024**2)',
    expected: createErrorResult('MemoryError', '', 2),
  },
  {
    name: 'a list that fills the heap',
    code: 'rows = []\nwhile True: rows.append([0] * 1000)',
    // On a busy machine, filling 256 MiB can take longer than the default limit.
    timeLimitMs: 25_000,
    expected: createErrorResult('MemoryError', '', 3),
  },
  {
    name: 'an exit of the interpreter',
    code: 'import os\nos._exit(1)',
    expected: createErrorResult('SystemError', 'Python stopped unexpectedly', 3),
  },
];
