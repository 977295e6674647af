import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode, traceCode } = setUpNodeRunner();

describe('events', () => {
  it.each([
    ['a program without branches', 'a = 1\nb = 2', 'line 1, line 2, end 2'],
    ['a call', 'def f():\n  return 1\nf()', 'line 1, line 3, call 1, line 2, return 2, end 3'],
    ['a class body', 'class A:\n  x = 1', 'line 1, line 1, line 2, end 1'],
    ['a comprehension', '[n for n in (1, 2)]', 'line 1, line 1, line 1, end 1'],
    [
      'a generator',
      'def g():\n  yield 1\nlist(g())',
      'line 1, line 3, call 1, line 2, yield 2, resume 2, return 2, end 3',
    ],
    [
      'a coroutine',
      'import asyncio\nasync def f():\n  await asyncio.sleep(0.01)\nasyncio.run(f())',
      'line 1, line 2, line 4, call 2, line 3, await 3, resume 3, return 3, end 4',
    ],
    [
      'a handled exception',
      'try:\n  1 / 0\nexcept Exception:\n  pass',
      'line 1, line 2, exception 2, line 3, line 4, end 4',
    ],
    [
      'an uncaught exception',
      'def f():\n  1 / 0\nf()',
      'line 1, line 3, call 1, line 2, exception 2, exception 3, end 3',
    ],
  ])('records %s', async (_name, code, expected) => {
    const { steps } = await traceCode(code);

    expect(steps.map(({ event, frames }) => `${event} ${frames[0].lineNumber}`).join(', ')).toBe(
      expected,
    );
  });

  it('records the value that an asynchronous generator yields', async () => {
    const { steps } = await traceCode(
      'import asyncio\nasync def g():\n  yield 7\nasync def f():\n  async for n in g(): pass\nasyncio.run(f())',
    );

    expect(steps.find(({ event }) => event === 'yield')?.result).toEqual({
      typeName: 'int',
      text: '7',
    });
  });

  it('records no exception at the end of an asynchronous loop', async () => {
    const { status, steps } = await traceCode(
      'import asyncio\nasync def g():\n  yield 7\nasync def f():\n  async for n in g(): pass\nasyncio.run(f())',
    );

    expect(status).toBe('ok');
    expect(steps.map(({ event }) => event)).not.toContain('exception');
  });

  it('records the length of the output before each step', async () => {
    const { steps } = await traceCode('name = input("? ")\nprint(name)', 'Ada');

    expect(steps.map(({ outputLength }) => outputLength)).toEqual([0, 6, 10]);
  });

  it('records no step of a program with a syntax error', async () => {
    expect(await traceCode('x = (')).toMatchObject({ error: { type: 'SyntaxError' }, steps: [] });
  });

  it('does not import the tracer for an untraced run', async () => {
    const { stdout } = await runCode('import sys\nprint("_snakelet.tracer" in sys.modules)');

    expect(stdout).toBe('False\n');
  });
});

describe('limits', () => {
  it.each([
    ['a loop on one line', 'while True: pass'],
    [
      'a loop that catches every exception',
      'while True:\n  try:\n    while True: pass\n  except: pass',
    ],
    ['infinite recursion', 'def f(): f()\nf()'],
    [
      'a loop in a coroutine',
      'import asyncio\nasync def f():\n  while True: await asyncio.sleep(0)\nasyncio.run(f())',
    ],
  ])('stops %s after 1,000 steps', async (_name, code) => {
    const { status, steps } = await traceCode(code);

    expect([status, steps.length]).toEqual(['stopped', 1000]);
  });

  it('finishes a program of exactly 1,000 steps', async () => {
    const { status, steps } = await traceCode('x=1\n'.repeat(999));

    expect([status, steps.length]).toEqual(['ok', 1000]);
  });

  it('keeps the steps before a timeout', async () => {
    const { status, steps } = await traceCode('import time\ntime.sleep(60)');

    expect([status, steps.length]).toEqual(['timeout', 2]);
  });

  it('keeps the innermost and outermost frames of a deep call stack', async () => {
    const { steps } = await traceCode('def f(n):\n  if n: f(n - 1)\nf(19)');

    const deepestStep = steps.find(({ event }) => event === 'return');
    expect(deepestStep?.frames.map(({ name }) => name)).toEqual(['f', 'f', 'f', 'f', 'module']);
    expect(deepestStep?.frameOmission).toEqual({ index: 3, count: 16 });
  });
});
