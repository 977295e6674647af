import { listNarrations } from '@/components/features/trace/narration/listNarrations';
import { getStepOutput } from '@/components/features/trace/stepOutput';
import { i18n } from '@/src/i18n/i18n';
import type { OutputChunk, RunResult } from '@/src/python/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { traceCode } = setUpNodeRunner();

function getOutput(result: RunResult, stepIndex: number) {
  return getStepOutput(result, [{ stream: 'stdout', text: result.stdout }], stepIndex);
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
    ['def f():\n  print("hi")\nf()', 'f() returns: It printed `hi`. It gives back `None`.'],
    ['def f():\n  return 4\nx = f()', 'Line 3 set x: `x` is `4`.'],
    ['def f():\n  global n\n  n = 1\n  pass\nf()', 'Line 3 set n: `n` is `1`.'],
    ['{}["a"]', "Line 1 raised KeyError: `'a'`"],
    ['def f():\n  1 / 0\nf()', 'ZeroDivisionError reached line 3: `division by zero`'],
    [
      'while True: pass',
      'Ready to start: Line 1 runs first. Only the first 1,000 steps were recorded.',
    ],
  ])('narrates %j', async (code, expected) => {
    const result = await traceCode(code);

    const narrations = result.steps.flatMap((_, stepIndex) =>
      listNarrations(result, stepIndex, getOutput(result, stepIndex).printedText, i18n.t),
    );
    expect(narrations.map(({ title, detail }) => `${title}: ${detail}`)).toContain(expected);
  });
});

describe('getStepOutput', () => {
  const code = 'print("a\\n" + "b\\n" * 30, end="")\npass';

  it('keeps the last 30 lines before the last step', async () => {
    const { chunks } = getOutput(await traceCode(code), 1);

    expect(chunks.map(({ text }) => text)).toEqual(['…\n', 'b\n'.repeat(30)]);
  });

  it('reports truncation from the step that follows it, also before a traceback', async () => {
    const result = await traceCode('print("x" * 20000)\n1 / 0');
    const chunks: OutputChunk[] = [
      { stream: 'stdout', text: result.stdout },
      { stream: 'stderr', text: result.stderr },
    ];

    expect(
      result.steps.map((_, index) => getStepOutput(result, chunks, index).isTruncated),
    ).toEqual([false, true, true, true]);
  });

  it('keeps every line at the last step', async () => {
    const { chunks } = getOutput(await traceCode(code), 2);

    expect(chunks.map(({ text }) => text)).toEqual([`a\n${'b\n'.repeat(30)}`]);
  });
});
