import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { findWrongAnswer } from '@/src/python/feedback/wrongAnswers';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runRequest } = setUpNodeRunner();
const { getExercise } = createCatalog(contentBundle);

/** Each draws the target in another way than the solution. */
const ALTERNATIVE_PROGRAMS = {
  'five-pointed-star': `
tips = [Vec2D(0, 79).rotate(72 * n) for n in range(5)]
for n in range(5):
    pen = Turtle()
    pen.teleport(*tips[n])
    pen.goto(tips[n - 2])`,
  honeycomb: `
centres = [Vec2D(0, 69.28).rotate(60 * n) for n in range(6)]
for x, y in centres:
    teleport(x + 40, y)
    setheading(90)
    circle(40, steps=6)`,
  seashell: `
for n in reversed(range(19)):
    setheading(180 + 12 * n)
    circle(-10 - 5 * n)`,
  bullseye: `
size = 240
for n, radius in enumerate(range(size // 2, 0, -20)):
    teleport(50, -radius)
    fillcolor("gold" if n % 2 else "#f00")
    with fill():
        circle(radius)`,
  'city-skyline': `
heights = [60, 130, 90, 210, 50, 160, 110, 70]
color("black", "grey")
begin_fill()
for height in heights:
    sety(height)
    forward(30)
sety(0)
end_fill()`,
  'flag-maker': `
def flag(*names):
    for n in range(len(names), 0, -1):
        bottom = -160 * n / len(names)
        fillcolor(names[n - 1])
        goto(-120, 0)
        with fill():
            for point in (120, 0), (120, bottom), (-120, bottom):
                goto(point)
penup()
flag("red", "navy", "gold", "green")`,
  'sierpinski-triangle': `
def triangle(size, depth):
    if depth == 0:
        for _ in range(3):
            forward(size)
            left(120)
        return
    x, y = position()
    for dx, dy in (0, 0), (0.5, 0), (0.25, 0.433):
        teleport(x + dx * size, y + dy * size)
        triangle(size / 2, depth - 1)
triangle(280, 3)`,
  rainbow: `
colours = ["red", "orange", "gold", "green", "blue", "purple"]
for n in reversed(range(len(colours))):
    pencolor(colours[n])
    start = Vec2D(15 * n - 140, 0)
    teleport(*start)
    for angle in range(0, 181, 3):
        goto(start.rotate(-angle))`,
};

async function gradeProgram(challengeId: string, code: string) {
  const { cases } = getExercise(challengeId);
  const result = await runRequest({ code: `from turtle import *\n${code}`, stdin: '', cases });
  return result.caseResults ?? [];
}

async function findMessage(challengeId: string, code: string) {
  const caseResults = await gradeProgram(challengeId, code);
  return (await findWrongAnswer(getExercise(challengeId), caseResults, runRequest))?.message;
}

it.each(Object.entries(ALTERNATIVE_PROGRAMS))(
  'passes another program for %s',
  async (challengeId, code) => {
    const caseResults = await gradeProgram(challengeId, code);

    const outcomes = caseResults.map(
      ({ passed, traceback, drawingDifference }) => traceback ?? drawingDifference ?? passed,
    );
    expect(new Set(outcomes)).toEqual(new Set([true]));
  },
);

it('fails a case with the difference of its drawing', async () => {
  expect(await gradeProgram('five-pointed-star', 'forward(150)')).toMatchObject([
    { passed: false, drawingDifference: { kind: 'lines', matchedCount: 1, expectedCount: 5 } },
  ]);
});

it('reports no difference after an exception', async () => {
  const [caseResult] = await gradeProgram('five-pointed-star', 'forwards(150)');

  expect(caseResult).not.toHaveProperty('drawingDifference');
});

it('compares only what testCode draws, starting from home', async () => {
  const { solutionCode } = getExercise('dragon-curve');

  const [, caseResult] = await gradeProgram('dragon-curve', `${solutionCode}\nleft(30)`);

  expect([caseResult?.passed, caseResult?.skippedCalls]).toEqual([true, undefined]);
});

it.each([
  ['forwards', 'fd(150); lt(288)\n'],
  ['backwards', 'lt(72); bk(150)\n'],
])('recognises a wrong answer by its picture, drawn %s', async (_direction, line) => {
  const message = await findMessage('five-pointed-star', line.repeat(5));

  expect(message).toContain('Five turns of 72 degrees');
});

it('does not recognise another picture with the same difference', async () => {
  expect(await findMessage('leftover-pizza', 'slices = 8\neaten = 1\ndot(50)')).toBeUndefined();
});
