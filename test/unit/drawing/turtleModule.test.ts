import { getFrameAfter } from '@/src/python/drawing/frame';
import { createPicture } from '@/src/python/drawing/layers';
import { createTimeline } from '@/src/python/drawing/timeline';
import type { DrawingCommand } from '@/src/python/drawing/types';
import type { TraceObject } from '@/src/python/trace/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

import desktopTurtle from './desktopTurtle.json';

const { runCode, runRequest, runWithAnswers, traceCode } = setUpNodeRunner();

const PRELUDE = 'from turtle import *; hideturtle()\n';

function listElements(drawing: DrawingCommand[] = [], commandCount?: number) {
  const timeline = createTimeline(drawing);
  return createPicture(timeline, getFrameAfter(timeline, commandCount)).elements;
}

function listPaths(drawing?: DrawingCommand[], commandCount?: number) {
  return listElements(drawing, commandCount).flatMap((element) =>
    element.kind === 'path' ? element.pathData : [],
  );
}

function formatEntries(object: TraceObject | undefined) {
  return object?.entries.map(
    ({ label, value }) => `${label}=${'text' in value ? value.text : '…'}`,
  );
}

it.each(Object.entries(desktopTurtle.outputs))(
  'prints as CPython does for %j',
  async (code, expected) => {
    const { stdout, stderr } = await runCode(desktopTurtle.prelude + code);

    expect((stdout + stderr.trimEnd().split('\n').at(-1)).trimEnd()).toBe(expected);
  },
);

it('loads no turtle code until it is imported', async () => {
  const { stdout } = await runCode('import sys\nprint([m for m in sys.modules if "turtle" in m])');

  expect(stdout).toBe('[]\n');
});

it('names the class of the screen as CPython does', async () => {
  const { error } = await runCode(`${PRELUDE}Screen().bgcolour("red")`);

  expect(error?.message).toBe(
    "'_Screen' object has no attribute 'bgcolour'. Did you mean: 'bgcolor'?",
  );
});

describe('drawing', () => {
  it.each([
    ['draws upwards as negative y', 'fd(10); lt(90); fd(20)', ['M0 0L10 0L10 -20']],
    ['leaves a gap while the pen is up', 'fd(1); pu(); fd(1); pd(); fd(1)', ['M0 0L1 0M2 0L3 0']],
    [
      'puts a fill under its outline',
      'begin_fill(); setx(9); sety(-9); end_fill()',
      ['M0 0L9 0L9 9Z', 'M0 0L9 0L9 9'],
    ],
    ['erases a whole circle on undo', 'fd(5); circle(9); undo()', ['M0 0L5 0']],
    [
      'clears the marks of one turtle only',
      'fd(5); Turtle(visible=False).bk(5); clear()',
      ['M0 0L-5 0'],
    ],
    [
      'stamps the stretched, rotated shape',
      'shape("arrow"); shapesize(1, 2); lt(90); stamp()',
      ['M-10 0L10 0L0 -20Z'],
    ],
    [
      'erases the last stamps for a negative count',
      'shape("arrow"); stamp(); lt(90); stamp(); clearstamps(-1)',
      ['M0 -10L0 10L10 0Z'],
    ],
    [
      'scales world coordinates to the window',
      'setup(220, 120); setworldcoordinates(0, 0, 1, 1); ht(); goto(1, 1)',
      ['M0 0L200 -100'],
    ],
    ['keeps an infinite move finite', 'fd(float("inf"))', ['M0 0L10000000 0']],
    ['continues after done', 'done(); exitonclick(); fd(1)', ['M0 0L1 0']],
  ])('%s', async (_title, code, expected) => {
    expect(listPaths((await runCode(PRELUDE + code)).drawing)).toEqual(expected);
  });

  it.each([
    ['"Light Blue"', '#add8e6'],
    ['"green"', '#008000'],
    ['"#F80"', '#ff8800'],
    ['1, 0.5, 0', '#ff8000'],
  ])('draws pencolor(%s) as %s', async (color, stroke) => {
    const { drawing } = await runCode(`${PRELUDE}pencolor(${color}); fd(1)`);

    expect(listElements(drawing)).toMatchObject([{ stroke }]);
  });

  it('stacks the lines of a text above the turtle', async () => {
    const { drawing } = await runCode(`${PRELUDE}write("a\\nb", font=("Courier", 75, "bold"))`);

    expect(listElements(drawing)).toMatchObject([
      { label: { text: 'a', y: -137, fontFamily: 'monospace', fontSize: 100, isBold: true } },
      { label: { text: 'b', y: -22 } },
    ]);
  });

  it('truncates the drawing at a limit, and continues the program', async () => {
    const { drawing, stdout } = await runCode(
      `${PRELUDE}for n in range(2001): write(n)\nfd(7); print(pos())`,
    );

    expect([drawing?.at(-1), stdout]).toEqual([['truncated', 'shapes', 2000], '(7.00,0.00)\n']);
  });
});

describe('running', () => {
  it('draws nothing twice after a live answer', async () => {
    const { drawing } = await runWithAnswers(
      `${PRELUDE}fd(1)\nfd(int(input()))\nfd(int(input()))`,
      ['2', '3'],
    );

    expect(listPaths(drawing)).toEqual(['M0 0L1 0L3 0L6 0']);
  });

  it.each([
    ['error', '1 / 0'],
    ['stopped', 'input()'],
  ])('keeps the drawing of a run with status %s', async (status, code) => {
    const result = await runWithAnswers(`${PRELUDE}fd(1); ${code}`);

    expect([result.status, listPaths(result.drawing)]).toEqual([status, ['M0 0L1 0']]);
  });

  it('asks for textinput as input does', async () => {
    const { screenText } = await runWithAnswers(`${PRELUDE}print(textinput("Bet", "Who?"))`, [
      'red',
    ]);

    expect(screenText).toBe('Who? red\nred');
  });

  it('repeats numinput until the answer is a number in range', async () => {
    const code = `${PRELUDE}print(numinput("Star", "Points?", 5, minval=3))`;

    expect((await runWithAnswers(code, ['x', '2', ''])).screenText.split('\n')).toEqual([
      'Points? [5] x',
      'Not a floating-point value. Please try again.',
      'Points? [5] 2',
      'The allowed minimum value is 3. Please try again.',
      'Points? [5] ',
      '5.0',
    ]);
  });

  it.each(['onkey(home, "h")', 'onscreenclick(goto)', 'ondrag(goto)', 'ontimer(home, 9)'])(
    'reports %s as unavailable',
    async (code) => {
      expect((await runCode(PRELUDE + code)).error?.message).toContain('is not available here');
    },
  );

  it('gives each graded case its own drawing', async () => {
    const cases = ['1', '2'].map((stdin) => ({ name: stdin, stdin, expectedOutput: '' }));
    const { caseResults } = await runRequest({
      code: `${PRELUDE}fd(int(input()))`,
      stdin: '',
      cases,
    });

    expect(caseResults?.map(({ drawing }) => listPaths(drawing))).toEqual([
      ['M0 0L1 0'],
      ['M0 0L2 0'],
    ]);
  });
});

describe('tracing', () => {
  it('has the drawing so far at each step, and no step inside the module', async () => {
    const { steps, drawing } = await traceCode(`${PRELUDE}fd(1)\nfd(1)`);

    expect(steps.map(({ drawingLength = 0 }) => listPaths(drawing, drawingLength))).toEqual([
      [],
      [],
      ['M0 0L1 0'],
      ['M0 0L1 0L2 0'],
    ]);
  });

  it('lists a name of a star import only once it is reassigned', async () => {
    const step = (await traceCode(`${PRELUDE}width = 5`)).steps.at(-1)!;

    expect(formatEntries(step.objects[step.frames[0].id])).toEqual(['width=5']);
  });

  it('shows the pose, pen and added attributes of a turtle', async () => {
    const { steps } = await traceCode(`${PRELUDE}t = Turtle(); t.lt(90); t.fd(2.5); t.score = 1`);
    const turtle = Object.values(steps.at(-1)!.objects).find(
      ({ typeName }) => typeName === 'Turtle',
    );

    expect(formatEntries(turtle)).toEqual([
      'xcor=0',
      'ycor=2.5',
      'heading=90',
      "pencolor='black'",
      'isdown=True',
      'score=1',
    ]);
  });
});

// Last, because a timeout restarts the interpreter.
it('keeps the drawing after a timeout', async () => {
  const code = `${PRELUDE}def draw():\n  fd(1)\n  while True: pass\ndraw()`;
  const { status, drawing } = await runRequest({ code, stdin: '', timeLimitMs: 1000 });

  expect([status, listPaths(drawing)]).toEqual(['timeout', ['M0 0L1 0']]);
});
