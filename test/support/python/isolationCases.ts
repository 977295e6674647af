import { createErrorResult, type ProgramCase, createSuccessResult } from './programCases';

export const ISOLATION_CASES: ProgramCase[] = [
  {
    name: 'discards global names',
    setupCode: 'stock = 1',
    code: 'print(stock)',
    expected: createErrorResult('NameError', "name 'stock' is not defined", 1),
  },
  {
    name: 'restores module attributes',
    setupCode: 'import math\nmath.pi = 3',
    code: 'import math\nprint(math.pi)',
    expected: createSuccessResult('3.141592653589793\n'),
  },
  {
    name: 'restores built-in functions',
    setupCode: 'import builtins\nbuiltins.print = None',
    code: 'print(1)',
    expected: createSuccessResult('1\n'),
  },
  {
    name: 'deletes files',
    setupCode: 'open("a.txt", "w")\nopen("/tmp/b.txt", "w")',
    code: 'import os\nprint(os.listdir(), os.listdir("/tmp"))',
    expected: createSuccessResult("['main.py'] []\n"),
  },
  {
    name: 'restores a class of the standard library',
    setupCode: 'import collections\ncollections.Counter.total = None',
    code: 'import collections\nprint(collections.Counter("ab").total())',
    expected: createSuccessResult('2\n'),
  },
  {
    name: 'deletes files outside the working directory',
    setupCode: 'open("/lib/a.txt", "w")',
    code: 'import os\nprint(os.path.exists("/lib/a.txt"))',
    expected: createSuccessResult('False\n'),
  },
  {
    name: 'restores an overwritten and renamed library archive',
    setupCode:
      'import os\npath = "/lib/python314.zip"\nopen(path, "r+b").write(bytes(os.path.getsize(path)))\nos.rename(path, "/tmp/a")',
    code: 'import calendar\nprint(calendar.isleap(2028))',
    expected: createSuccessResult('True\n'),
  },
  {
    name: 'reopens a closed descriptor',
    setupCode: 'import os\nos.close(2)',
    code: 'import sys\nprint("a", file=sys.stderr)',
    expected: { stderr: 'a\n' },
  },
  {
    name: 'closes open descriptors',
    setupCode: 'import os\nos.open("main.py", os.O_RDONLY)',
    code: 'print(open("main.py").fileno())',
    expected: createSuccessResult('3\n'),
  },
  {
    name: "unloads the learner's modules",
    setupCode: 'open("shop.py", "w").close()\nimport shop',
    code: 'import shop',
    expected: createErrorResult('ModuleNotFoundError', "No module named 'shop'", 1),
  },
  {
    name: 'reseeds random',
    setupCode: 'import random\nrandom.seed(1)',
    code: 'import random\nprint(random.getstate() == random.Random(1).getstate())',
    expected: createSuccessResult('False\n'),
  },
  {
    name: 'restores the recursion limit',
    setupCode: 'import sys\nsys.setrecursionlimit(30)',
    code: 'import sys\nprint(sys.getrecursionlimit())',
    expected: createSuccessResult('1000\n'),
  },
  {
    name: 'discards the logging configuration',
    setupCode: 'import logging\nlogging.basicConfig(level=logging.INFO)',
    code: 'import logging\nlogging.info("a")\nlogging.warning("b")',
    expected: { stderr: 'WARNING:root:b\n' },
  },
  {
    name: 'discards the decimal context',
    setupCode: 'import decimal\ndecimal.getcontext().prec = 3',
    code: 'import decimal\nprint(decimal.getcontext().prec)',
    expected: createSuccessResult('28\n'),
  },
  {
    name: 'restores the environment and the working directory',
    setupCode: 'import os\nos.environ["MODE"] = "a"\nos.chdir("/")',
    code: 'import os\nprint(os.getenv("MODE"), os.getcwd())',
    expected: createSuccessResult('None /home/learner\n'),
  },
  {
    name: 'reopens a closed stdout',
    setupCode: 'import sys\nsys.stdout.close()',
    code: 'print(1)',
    expected: createSuccessResult('1\n'),
  },
];
