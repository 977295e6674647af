import { listNarrations } from '@/components/features/trace/narration/listNarrations';
import { getStepOutput } from '@/components/features/trace/stepOutput';
import type { RunResult } from '@/src/python/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runWithAnswers, traceCode } = setUpNodeRunner();

function getOutput(result: RunResult, stepIndex: number) {
  return getStepOutput(result, [{ stream: 'stdout', text: result.stdout }], stepIndex);
}

/** Returns "title: detail" for every narration of `code`, in order. */
async function narrateProgram(code: string) {
  const result = await traceCode(code);
  return result.steps
    .flatMap((_, stepIndex) => {
      const { printedText } = getOutput(result, stepIndex);
      return listNarrations({ code, result, stepIndex, printedText });
    })
    .map(({ title, detail }) => `${title}: ${detail}`);
}

describe('listNarrations', () => {
  it.each([
    ['x = 1', 'Line 1 set x: `x` is `1`.'],
    ['a = []\nb = a', 'Line 2 set b: `b` refers to the same list as `a`.'],
    ['a = b = []\na.append(1)', 'Line 2 changed a list: Both `a` and `b` refer to it.'],
    ['a = [[]]\na[0].append(1)', 'Line 2 changed a list: It is inside another object.'],
    ['x = 1\ndel x\npass', 'Line 2 removed x: Line 3 runs next.'],
    ['print("a`b\\nc")', 'Line 1 printed: `` a`b… ``'],
    ['def f(n): pass\nf(2)', 'f() is called: `n` is `2`.'],
    ['def f():\n  print("hi")\nf()', 'Line 2 printed: `hi`'],
    ['def f():\n  return 4\nx = f()', 'Line 3 set x: `x` is `4`.'],
    ['def f():\n  global n\n  n = 1\n  pass\nf()', 'Line 3 set n: `n` is `1`.'],
    ['{}["a"]', "Line 1 raised KeyError: `'a'`"],
    ['def f():\n  1 / 0\nf()', 'ZeroDivisionError reached line 3: `division by zero`'],
    [
      'while True: pass',
      'Ready to start: Line 1 runs first. Only the first 1,000 steps were recorded.',
    ],
    ['n = 10\n[n * n for n in [3]]', 'The comprehension set its own n: `n` is `3`.'],
    ['try:\n  [int(s) for s in "a"]\nexcept: pass', 'Dealing with ValueError: Line 3 runs next.'],
    ['with open("a", "w"):\n  int("a")', 'Cleaning up after ValueError: Line 1 runs next.'],
    [
      'def g():\n  try: yield\n  finally: pass\nfor n in g(): break',
      'g() is closed: It will hand over no more values.',
    ],
  ])('narrates %j', async (code, expected) => {
    expect(await narrateProgram(code)).toContain(expected);
  });

  it.each([
    ['a return', 'def f(a):\n  a.append(1)\nf([])', 'Line 2 changed a list: `a` refers to it.'],
    ['a yield', 'def g():\n  yield (n := 1)\nnext(g())', 'Line 2 set n: `n` is `1`.'],
    ['a call', 'def f(n): pass\na = [1]\nf(a.pop())', 'Line 3 changed a list: `a` refers to it.'],
    ['an exception', 'a = ["x"]\nint(a.pop())', 'Line 2 changed a list: `a` refers to it.'],
  ])('narrates a change that precedes %s on its line', async (_name, code, expected) => {
    expect(await narrateProgram(code)).toContain(expected);
  });

  it.each([
    ['result', 'def make():\n  return [1]\na = make() + [2] + [3]'],
    ['local', 'def count():\n  items = [1, 2]\n  return 2\na = [count()]'],
  ])('reports no change when a new list takes the address of a freed %s', async (_name, code) => {
    expect(await narrateProgram(code)).not.toContainEqual(expect.stringContaining('changed'));
  });

  it('reports no assignment when an omitted frame is shown again', async () => {
    const narrations = await narrateProgram('def f(n):\n  if n: f(n - 1)\nf(12)');

    expect(narrations).not.toContainEqual(expect.stringContaining('set n'));
  });

  it('narrates no handler after an uncaught error in a comprehension', async () => {
    const narrations = await narrateProgram('[1 / n for n in [0]]');

    expect(narrations.slice(-2)).toEqual([
      'Line 1 raised ZeroDivisionError: `division by zero`',
      'Stopped by an error: Go back to see what led to it.',
    ]);
  });

  it('names sleep as the cause of a timeout', () => {
    const result: RunResult = { status: 'timeout', wasMostlyAsleep: true, stdout: '', stderr: '' };

    expect(listNarrations({ code: '', result, stepIndex: 0, printedText: '' })).toMatchObject([
      { detail: 'It spent most of its time in `sleep`. Shorten those calls to see more steps.' },
    ]);
  });

  it.each([
    ['exit()', 'The program has finished: '],
    [
      'exit(1)',
      'The program ended itself: A message, or a number other than 0, reports a failure.',
    ],
  ])('does not narrate %s as an error', async (call, expected) => {
    const narrations = await narrateProgram(`${call}\npass`);

    expect(narrations.slice(1)).toEqual([
      'Line 1 asks the program to end: The lines after it are skipped.',
      expected,
    ]);
  });
});

describe('getStepOutput', () => {
  const code = 'print("a\\n" + "b\\n" * 30, end="")\npass';

  it('keeps the last 30 lines before the last step', async () => {
    const { chunks } = getOutput(await traceCode(code), 1);

    expect(chunks.map(({ text }) => text)).toEqual(['…\n', 'b\n'.repeat(30)]);
  });

  it('shows truncation from the step that follows it, also before a traceback', async () => {
    const result = await runWithAnswers('print("x" * 20000)\n1 / 0', [], { maxStepCount: 10 });

    expect(
      result.steps?.map((_, index) =>
        getStepOutput(result, result.chunks, index).chunks.some(
          ({ kind }) => kind === 'truncation',
        ),
      ),
    ).toEqual([false, true, true, true]);
  });

  it('shows the screen as it was before a later clear', async () => {
    const result = await traceCode('print("a")\nprint("\\033[2Jb")');

    expect(result.steps.map((_, index) => getOutput(result, index).chunks[0]?.text)).toEqual([
      undefined,
      'a\n',
      'b\n',
    ]);
  });

  it('omits escape sequences from the printed text', async () => {
    expect(getOutput(await traceCode('print("\\033[31ma")'), 1).printedText).toBe('a\n');
  });

  it('keeps every line at the last step', async () => {
    const { chunks } = getOutput(await traceCode(code), 2);

    expect(chunks.map(({ text }) => text)).toEqual([`a\n${'b\n'.repeat(30)}`]);
  });
});
