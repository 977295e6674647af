import type { DrawingAspect } from '@/src/content/drawingTypes';
import { compareDrawing } from '@/src/python/drawing/comparison/compareDrawing';
import { encodeDrawing } from '@/src/python/drawing/encoding';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode } = setUpNodeRunner();

const PRELUDE = `from turtle import *
def draw_path(count, length, angle):
    for _ in range(count): forward(length); right(angle)
def fill_box(x, y, width, height, name):
    teleport(x, y); color(name); begin_fill()
    for length in width, height, width, height: forward(length); left(90)
    end_fill()
`;

const STAR = 'draw_path(5, 150, 144)';
const HOOK = 'forward(100); left(90); forward(60); left(45); forward(30)';
const FLAG = 'fill_box(0, 0, 60, 80, "red"); fill_box(60, 0, 30, 80, "blue")';
const COLORED_LINES = 'color("red"); forward(90); left(90); color("blue"); forward(50)';

async function findDifference(solutionCode: string, code: string, aspects?: DrawingAspect[]) {
  const { drawing = [] } = await runCode(PRELUDE + solutionCode);
  const result = await runCode(PRELUDE + code);
  expect(result.stderr).toBe('');
  return compareDrawing(result.drawing ?? [], { aspects, encodedDrawing: encodeDrawing(drawing) });
}

describe('lines', () => {
  it.each([
    ['in segments', 'for _ in range(5): draw_path(150, 1, 0); right(144)'],
    ['twice', 'draw_path(10, 150, 144)'],
    ['2,000 times', 'draw_path(10_000, 150, 144)'],
    ['backwards', 'for _ in range(5): left(144); back(150)'],
    ['shifted', `teleport(-300, 41.5); ${STAR}`],
    ['by rounded goto', 'for p in (150, 0), (29, -88), (75, 54), (121, -88), (0, 0): goto(p)'],
    ['by two turtles', 'Turtle().forward(150); teleport(150); right(144); draw_path(4, 150, 144)'],
    ['with another pen', `pensize(12); color("teal"); shape("turtle"); speed(0); home(); ${STAR}`],
    ['in white on black', `bgcolor("black"); color("white"); ${STAR}`],
    ['with a fill, a stamp and a label', `begin_fill(); ${STAR}; end_fill(); stamp(); write("A")`],
    ['after a move in white', `color("white"); goto(90, 90); color("black"); ${STAR}`],
    ['after an erased line', `back(80); clear(); ${STAR}`],
  ])('accepts the target drawn %s', async (_, code) => {
    expect(await findDifference(STAR, code)).toBeUndefined();
  });

  it('counts the matching lines and finds the first that differs', async () => {
    expect(await findDifference(STAR, 'draw_path(5, 150, 72)')).toEqual({
      kind: 'lines',
      matchedCount: 1,
      expectedCount: 5,
      extraStroke: {
        kind: 'line',
        index: 1,
        points: [
          [150, 0],
          [196.35, 142.66],
        ],
      },
    });
  });

  it('reports a missing line of a shifted drawing', async () => {
    expect(await findDifference(STAR, 'teleport(40, 40); draw_path(4, 150, 144)')).toEqual({
      kind: 'lines',
      matchedCount: 4,
      expectedCount: 5,
    });
  });

  it('reports an extra line', async () => {
    expect(await findDifference(STAR, `goto(-50, 200); ${STAR}`)).toMatchObject({
      kind: 'extraStroke',
      extraStroke: { index: 0 },
    });
  });

  it('counts collinear segments as one line', async () => {
    const difference = await findDifference(STAR, 'draw_path(3, 50, 0); left(90); forward(50)');

    expect(difference).toMatchObject({ extraStroke: { index: 1 } });
  });

  it('does not count a line that the solution retraces', async () => {
    const solutionCode = 'goto(90, 0); goto(90, 50); goto(90, 0); home()';

    expect(await findDifference(solutionCode, 'forward(90)')).toMatchObject({ expectedCount: 2 });
  });

  it('rejects 10,000 lines that cover the target', async () => {
    const code = 'for length in range(10_000): forward(length / 20); left(179.3)';

    expect(await findDifference(STAR, code)).toMatchObject({ kind: 'extraStroke' });
  });

  it.each(['pass', `penup(); ${STAR}`, `color("white"); ${STAR}`])(
    'reports an empty picture for %j',
    async (code) => {
      expect(await findDifference(STAR, code)).toEqual({ kind: 'empty' });
    },
  );
});

describe('transforms', () => {
  it.each([
    ['enlarged', STAR, 'draw_path(5, 155, 144)'],
    ['shrunk', STAR, 'draw_path(5, 100, 144)'],
    ['mirrored', STAR, 'draw_path(5, 150, -144)'],
    ['rotated', STAR, `left(10); ${STAR}`],
    ['rotated', HOOK, `teleport(9, 70); left(123); ${HOOK}`],
    ['mirrored', HOOK, `left(20); left = right; ${HOOK}`],
  ])('reports %s for %j drawn as %j', async (kind, solutionCode, code) => {
    expect(await findDifference(solutionCode, code)).toEqual({ kind });
  });
});

describe('curves', () => {
  it.each([
    ['clockwise', 'circle(-66)'],
    ['from another point', 'left(97); circle(66)'],
    ['as arcs', 'circle(66, 100); circle(66, 260)'],
    ['as 360 lines', 'draw_path(360, 1.152, 1)'],
  ])('accepts a circle drawn %s', async (_, code) => {
    expect(await findDifference('circle(66)', code)).toBeUndefined();
  });

  it('counts each call of circle as one curve', async () => {
    expect(await findDifference('circle(40); circle(80)', 'circle(40); circle(60)')).toMatchObject({
      kind: 'curves',
      matchedCount: 1,
      expectedCount: 2,
      extraStroke: { kind: 'curve', index: 1 },
    });
  });
});

describe('line colours', () => {
  it('accepts the right colours drawn over wrong ones', async () => {
    const code = `goto(90, 0); goto(90, 50); teleport(0, 0); ${COLORED_LINES}`;

    expect(await findDifference(COLORED_LINES, code, ['lineColors'])).toBeUndefined();
  });

  it('rejects a line of another colour', async () => {
    const code = COLORED_LINES.replace('blue', 'green');

    expect(await findDifference(COLORED_LINES, code, ['lineColors'])).toEqual({
      kind: 'lineColors',
    });
  });
});

describe('fills', () => {
  it.each([
    ['overlapping fills', FLAG, FLAG.replace('60, 80', '75, 80')],
    ['fills without outlines', FLAG, `penup(); ${FLAG}`],
    ['fills with black outlines', FLAG, `color = fillcolor; ${FLAG}`],
    [
      'a fill in two parts',
      FLAG,
      `${FLAG.replace('60, 80', '60, 30')}; fill_box(0, 30, 60, 50, "red")`,
    ],
    ['another background', FLAG, `bgcolor("gold"); ${FLAG}`],
    ['a filled circle for a dot', 'dot(132)', 'begin_fill(); circle(66); end_fill()'],
    ['a dot for a filled circle', 'begin_fill(); circle(66); end_fill()', 'dot(132)'],
  ])('accepts %s', async (_, solutionCode, code) => {
    expect(await findDifference(solutionCode, code, ['fills', 'fillColors'])).toBeUndefined();
  });

  it('accepts any colours without fillColors', async () => {
    expect(await findDifference(FLAG, FLAG.replace('blue', 'gold'), ['fills'])).toBeUndefined();
  });

  it('counts the fills of the right colour', async () => {
    const code = FLAG.replace('blue', 'gold');

    expect(await findDifference(FLAG, code, ['fills', 'fillColors'])).toEqual({
      kind: 'fillColors',
      matchedCount: 1,
      expectedCount: 2,
    });
  });

  it('rejects a fill with 10,000 edges', async () => {
    const code = 'begin_fill()\nfor n in range(10_000): forward(n / 20); left(179.3)\nend_fill()';

    expect(await findDifference(FLAG, code, ['fills'])).toMatchObject({ kind: 'fills' });
  });

  it('rejects a line on top of a fill that covers it in the target', async () => {
    const code = 'teleport(90); dot(50, "red"); home()';

    expect(await findDifference('forward(90); dot(50, "red")', code, ['fills'])).toMatchObject({
      kind: 'extraStroke',
    });
  });

  it('rejects outlines without their fills', async () => {
    expect(await findDifference(FLAG, `begin_fill = pendown; ${FLAG}`, ['fills'])).toEqual({
      kind: 'fills',
      matchedCount: 0,
      expectedCount: 2,
    });
  });

  it.each([
    ['extraFill', 'teleport(200, 0); dot(20)'],
    ['extraStroke', 'goto(0, 80)'],
  ])('reports %s for %j after the target', async (kind, code) => {
    expect(await findDifference(FLAG, `${FLAG}; ${code}`, ['fills'])).toMatchObject({ kind });
  });
});
