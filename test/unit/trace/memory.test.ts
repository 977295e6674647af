import { describeRow } from '@/components/features/trace/memory/describeRow';
import { buildMemoryDiagram } from '@/src/python/trace/memoryDiagram';
import type { TraceStep } from '@/src/python/trace/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { traceCode } = setUpNodeRunner();

/** Builds the diagram of the first step of `code` that has the type `event`. */
async function buildDiagram(code: string, event: TraceStep['event'] = 'end') {
  const { steps } = await traceCode(code);
  const step = steps.find((candidate) => candidate.event === event);
  if (!step) throw new Error(`The trace has no "${event}" step`);
  return buildMemoryDiagram(step, steps[steps.indexOf(step) - 1]);
}

async function describeRows(code: string, event?: TraceStep['event']) {
  const diagram = await buildDiagram(code, event);
  return diagram.rows.flatMap((row) => (row.type === 'value' ? [describeRow(row, diagram)] : []));
}

describe('values', () => {
  it.each([
    ['x = [[1], ()]', 'list (list (1), tuple (empty))'],
    ['x = {"a": {1}, (2,): None}', "dict ('a': set (1), (2,): None)"],
    ['x = list(range(100))', 'list (0, 1, 2, 3, 4, 5, 6, 7, 89 more, 97, 98, 99)'],
    ['x = "a" * 9999 + "z"', `str '${'a'.repeat(29)}…${'a'.repeat(13)}z'`],
    ['x = 3 * 10 ** 5000', 'int ≈3.000e+5000'],
    ['x = []\nx.append(x)', 'list number 1 (list number 1)'],
    ['class A:\n  __slots__ = ("a", "b")\nx = A()\nx.a = 1', 'A (a: 1)'],
    ['class x(list):\n  size = 1\n  def grow(self): pass', 'class (list) (size: 1, grow())'],
    ['def f(n): return lambda m, *rest: n\nx = f(2)', 'function lambda(m, *rest) (n: 2)'],
    ['def x(items=[1]): pass', 'function (items) (items=: list (1))'],
    ['def g(n):\n  yield n\nx = g(3)\nnext(x)', 'generator g() (paused on line 2, n: 3)'],
    ['x = iter("ab")\nnext(x)', "str_ascii_iterator (source: 'ab', index: 1)"],
    ['import collections\nx = collections.namedtuple("P", "a b")(1, 2)', 'P (a: 1, b: 2)'],
    [
      'import collections\nx = collections.OrderedDict(a=1, b=2)\nx.move_to_end("a")',
      "OrderedDict ('b': 2, 'a': 1)",
    ],
    ['import datetime\nx = datetime.date(2024, 1, 8)', 'date 2024-01-08'],
    ['import pathlib\nx = pathlib.Path("a") / "b"', 'PosixPath a/b'],
    ['import enum\nclass C(enum.Enum):\n  RED = 1\nx = C.RED', 'C number 1 RED'],
    ['with open("a.txt", "w") as x: pass', "TextIOWrapper (name: 'a.txt', closed: True)"],
  ])('describes %j', async (code, expected) => {
    expect(await describeRows(`${code}\npass`)).toContain(`x refers to ${expected}`);
  });

  it('leaves the objects beyond the limit unexpanded', async () => {
    const { tagsById, rows } = await buildDiagram('x = None\nfor n in range(200): x = [x]');

    expect([Object.keys(tagsById).length, rows.length]).toEqual([16, 20]);
  });
});

describe('shared objects', () => {
  it('merges aliases into one row', async () => {
    expect(await describeRows('a = [1]\nb = a\npass')).toEqual([
      'a and b refer to the same list (1)',
    ]);
  });

  it('gives an equal copy its own row', async () => {
    expect(await describeRows('a = [1]\nc = a[:]\npass')).toContain('c refers to list (1)');
  });

  it('draws a repeated item once', async () => {
    expect(await describeRows('grid = [[0]] * 2\npass')).toEqual([
      'grid refers to list (list number 1 (0), list number 1)',
    ]);
  });

  it('connects a parameter to the object in the calling frame', async () => {
    const { connectors } = await buildDiagram('def f(items): pass\na = [1]\nf(a)', 'call');

    expect(connectors).toEqual([{ sourceRowIndexes: [1], targetRowIndex: 3 }]);
  });

  it('nests the connectors of two parameters', async () => {
    const { connectors } = await buildDiagram(
      'def f(x, y): pass\na = [1]\nb = [2]\nf(b, a)',
      'call',
    );

    expect(connectors).toEqual([
      { sourceRowIndexes: [2], targetRowIndex: 4 },
      { sourceRowIndexes: [1], targetRowIndex: 5 },
    ]);
  });

  it('uses a tag where a connector would cross another', async () => {
    const rows = await describeRows('def f(x, y): pass\na = [1]\nb = [2]\nf(a, b)', 'return');

    expect(rows.slice(0, 2)).toEqual([
      'x refers to the same list as a',
      'y refers to list number 1',
    ]);
  });
});

describe('comprehensions', () => {
  it.each([
    ['a global', 'n = 10\n[1 / n for n in [0]]'],
    ['a local', 'def f(n):\n  [1 / n for n in [0]]\nf(10)'],
    ['a class attribute', 'class A:\n  n = 10\n  [1 / n for n in [0]]'],
    ['a twice-shadowed local', 'def f(n):\n  [[1 / n for n in n] for n in [[0]]]\nf(10)'],
  ])('shows the variable separately from %s of the same name', async (_name, code) => {
    const rows = await describeRows(code, 'exception');

    expect(rows.slice(0, 2)).toEqual(['n refers to int 0, changed', 'n refers to int 10']);
  });

  it('removes the frame of a finished comprehension', async () => {
    const { steps } = await traceCode('def f(n):\n  n = [n for n in n]\nf([1])');

    const returnStep = steps.find(({ event }) => event === 'return');
    expect(returnStep?.frames.map(({ kind }) => kind)).toEqual(['function', 'module']);
  });
});

describe('changes', () => {
  it.each([
    ['an appended item', 'x = [1, 2]\nx.append(3)', false, [false, false, true]],
    ['a replaced value', 'x = {"a": 1, "b": 2}\nx["a"] = 5', false, [true, false]],
    ['a list with a removed item', 'x = [1, 2, 3]\nx.pop(0)', true, [false, false]],
    ['a new object', 'x = [1]\nx = [1]', true, [false]],
    ['nothing for an equal scalar', 'x = [1.5]\nx[0] = x[0] + 0', false, [false]],
  ])('marks %s', async (_name, code, isChanged, entryMarks) => {
    const { rows } = await buildDiagram(code);

    expect(rows[1]).toMatchObject({
      value: { isChanged, entries: entryMarks.map((mark) => ({ isChanged: mark })) },
    });
  });
});
