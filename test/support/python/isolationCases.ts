import { failWith, type ProgramCase, succeedWith } from './programCases';

export const ISOLATION_CASES: ProgramCase[] = [
  {
    name: 'discards global names',
    setupCode: 'stock = 1',
    code: 'print(stock)',
    expected: failWith('NameError', "name 'stock' is not defined", 1),
  },
  {
    name: 'restores module attributes',
    setupCode: 'import math\nmath.pi = 3',
    code: 'import math\nprint(math.pi)',
    expected: succeedWith('3.141592653589793\n'),
  },
  {
    name: 'restores built-in functions',
    setupCode: 'import builtins\nbuiltins.print = None',
    code: 'print(1)',
    expected: succeedWith('1\n'),
  },
  {
    name: 'deletes files',
    setupCode: 'open("a.txt", "w")\nopen("/tmp/b.txt", "w")',
    code: 'import os\nprint(os.listdir(), os.listdir("/tmp"))',
    expected: succeedWith("['main.py'] []\n"),
  },
  {
    name: "unloads the learner's modules",
    setupCode: 'open("shop.py", "w").close()\nimport shop',
    code: 'import shop',
    expected: failWith('ModuleNotFoundError', "No module named 'shop'", 1),
  },
  {
    name: 'reseeds random',
    setupCode: 'import random\nrandom.seed(1)',
    code: 'import random\nprint(random.getstate() == random.Random(1).getstate())',
    expected: succeedWith('False\n'),
  },
  {
    name: 'restores the recursion limit',
    setupCode: 'import sys\nsys.setrecursionlimit(30)',
    code: 'import sys\nprint(sys.getrecursionlimit())',
    expected: succeedWith('1000\n'),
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
    expected: succeedWith('28\n'),
  },
  {
    name: 'restores the environment and the working directory',
    setupCode: 'import os\nos.environ["MODE"] = "a"\nos.chdir("/")',
    code: 'import os\nprint(os.getenv("MODE"), os.getcwd())',
    expected: succeedWith('None /home/learner\n'),
  },
  {
    name: 'reopens a closed stdout',
    setupCode: 'import sys\nsys.stdout.close()',
    code: 'print(1)',
    expected: succeedWith('1\n'),
  },
];
