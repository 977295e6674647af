import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode, traceCode } = setUpNodeRunner();

/** Defines `hooks`, a class namespace whose special methods and properties all print. */
const HOOKS = `
def report(*args):
    print("called")
methods = "repr str format eq len iter reversed getitem contains getattr getattribute bool int index float reduce"
hooks = dict.fromkeys(map("__{}__".format, methods.split()), report)
hooks.update(dict.fromkeys(["items", "keys", "values", "bit_length"], report))
hooks.update(dict.fromkeys(["__class__", "__dict__", "__name__", "__mro__", "args", "size", "_fields"], property(report)))
hooks["__hash__"] = report
`;

describe('the methods of the program', () => {
  it.each([
    'object',
    'list',
    'tuple',
    'dict',
    'set',
    'frozenset',
    'int',
    'float',
    'str',
    'bytes',
    'Exception',
    'collections.deque',
    'collections.OrderedDict',
    'collections.defaultdict',
    'decimal.Decimal',
    'datetime.timedelta',
  ])('are not called on a subclass of %s', async (baseClass) => {
    const code = `import collections, datetime, decimal${HOOKS}value = type("Spy", (${baseClass},), hooks)()\nitems = [value]`;

    expect(await traceCode(code)).toMatchObject({ status: 'ok', stdout: '' });
  });

  it('are not called on a metaclass', async () => {
    const code = `${HOOKS}Meta = type("Meta", (type,), hooks)\nSpy = Meta("Spy", (), {})\nvalue = Spy()\nclass Owner:\n  field = value`;

    expect(await traceCode(code)).toMatchObject({ status: 'ok', stdout: '' });
  });
});

const FINALIZER = 'class A:\n  def __del__(self): print("freed")\n';

describe('a traced run has the result of an untraced run', () => {
  it.each([
    ['after del', `${FINALIZER}a = A()\ndel a\nprint("next")`],
    ['after an item is removed', `${FINALIZER}items = [A()]\nitems.clear(); print("next")`],
    ['after a local is rebound', `${FINALIZER}def f():\n  a = A()\n  a = None; print("next")\nf()`],
    ['after a result is discarded', `${FINALIZER}def f(): return A()\nf(); print("next")`],
    [
      'after an exception is handled',
      `${FINALIZER}try: raise ValueError(A())\nexcept ValueError: pass\nprint("next")`,
    ],
    [
      'for a weak reference',
      'import weakref\nclass A: pass\na = A()\nr = weakref.ref(a)\ndel a; print(r())',
    ],
    ['for a reference count', 'import sys\na = []\nb = a\nprint(sys.getrefcount(a))'],
    [
      'for an abandoned generator',
      'def g():\n  try: yield 1\n  finally: print("closed")\nx = g()\nnext(x)\ndel x; print("next")',
    ],
    ['for iterators', 'a = iter([1, 2])\nb = map(str, a)\nprint(list(b))'],
    [
      'for the hashed keys of an OrderedDict',
      'import collections\nclass K:\n  def __hash__(self):\n    print("hash")\n    return 1\nd = collections.OrderedDict()\nd[K()] = 1\npass',
    ],
    [
      'for a class body with a custom namespace',
      'import collections\nclass N(collections.UserDict):\n  def items(self): print("items")\nclass M(type):\n  def __prepare__(*args): return N()\n  def __new__(cls, *args): return 1\nclass A(metaclass=M):\n  x = 1',
    ],
    [
      'for an exception with __str__',
      'class E(Exception):\n  def __str__(self):\n    print("str")\n    return "e"\nraise E()',
    ],
    [
      'at a lowered recursion limit',
      'import sys\nsys.setrecursionlimit(20)\nn = 0\ndef f():\n  global n\n  n += 1\n  f()\ntry: f()\nfinally: print(n)',
    ],
    ['for an int too long to print', 'n = 10 ** 5000\nr = range(n)\nprint("next")'],
    ['for a detached file', 'f = open("a.txt", "w")\nb = f.detach()\nprint("next")'],
    [
      'for a class named like a library class',
      'class date:\n  __module__ = "datetime"\n  def __str__(self): print("str")\nd = date()\nprint("next")',
    ],
    ['after sys.exit', 'import sys\nsys.exit("bye")'],
  ])('%s', async (_name, code) => {
    const untracedResult = await runCode(code);

    expect(await traceCode(code)).toMatchObject(untracedResult);
  });
});
