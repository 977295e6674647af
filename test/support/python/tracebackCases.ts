import { createErrorResult, joinLines, type ProgramCase } from './programCases';

const HEADER = 'Traceback (most recent call last):';

export const TRACEBACK_CASES: ProgramCase[] = [
  {
    name: 'suggests a similar name',
    code: 'Print("a")',
    expected: {
      ...createErrorResult('NameError', "name 'Print' is not defined. Did you mean: 'print'?", 1),
      stderr: joinLines(
        HEADER,
        '  File "main.py", line 1, in <module>',
        '    Print("a")',
        '    ^^^^^',
        "NameError: name 'Print' is not defined. Did you mean: 'print'?",
      ),
    },
  },
  {
    name: 'reports a syntax error before any line runs',
    code: 'print(1)\nprint("a"',
    expected: {
      ...createErrorResult('SyntaxError', "'(' was never closed", 2),
      stdout: '',
      stderr: joinLines(
        '  File "main.py", line 2',
        '    print("a"',
        '         ^',
        "SyntaxError: '(' was never closed",
      ),
    },
  },
  {
    name: 'draws no caret for a block that is missing at the end',
    code: 'if True:\n',
    expected: {
      stderr: joinLines(
        '  File "main.py", line 1',
        '    if True:',
        "IndentationError: expected an indented block after 'if' statement on line 1",
      ),
    },
  },
  {
    name: 'omits the frames of the standard library',
    code: 'import random\nrandom.choice([])',
    expected: {
      stderr: joinLines(
        HEADER,
        '  File "main.py", line 2, in <module>',
        '    random.choice([])',
        '    ~~~~~~~~~~~~~^^^^',
        'IndexError: Cannot choose from an empty sequence',
      ),
    },
  },
  {
    name: "shows the frames of the learner's own module",
    code: 'with open("shop.py", "w") as file:\n    file.write("raise KeyError")\nimport shop',
    expected: {
      ...createErrorResult('KeyError', '', 3),
      stderr: joinLines(
        HEADER,
        '  File "main.py", line 3, in <module>',
        '    import shop',
        '  File "shop.py", line 1, in <module>',
        '    raise KeyError',
        'KeyError',
      ),
    },
  },
  {
    name: 'shows the cause of an exception',
    code: 'raise ValueError("a: b") from KeyError(1)',
    expected: {
      ...createErrorResult('ValueError', 'a: b', 1),
      stderr: joinLines(
        'KeyError: 1',
        '',
        'The above exception was the direct cause of the following exception:',
        '',
        HEADER,
        '  File "main.py", line 1, in <module>',
        '    raise ValueError("a: b") from KeyError(1)',
        'ValueError: a: b',
      ),
    },
  },
  {
    name: "reports the base classes of the learner's own exception",
    code: 'class StockError(ValueError): pass\nraise StockError("a")',
    expected: {
      error: {
        type: 'StockError',
        baseTypes: ['ValueError', 'Exception', 'BaseException'],
        message: 'a',
        lineNumber: 2,
      },
    },
  },
  {
    name: 'reports an exception after stderr is closed',
    code: 'import sys\nsys.stderr.close()\nraise KeyError',
    expected: createErrorResult('KeyError', '', 3),
  },
  {
    name: 'shortens a message to 40 lines',
    code: 'raise ValueError("x\\n" * 100000)',
    expected: {
      stderr: joinLines(
        'Traceback (most recent call last):',
        '  File "main.py", line 1, in <module>',
        '    raise ValueError("x\\n" * 100000)',
        `ValueError: ${'x\n'.repeat(40)}…`,
      ),
    },
  },
  {
    name: 'marks the innermost line',
    code: 'def f():\n    return f()\nf()',
    expected: createErrorResult('RecursionError', 'maximum recursion depth exceeded', 2),
  },
  {
    name: 'reports a stack overflow inside print',
    code: joinLines(
      'class Box:',
      '    def __setattr__(self, name, value):',
      '        print(value); self.size = value',
      'Box().size = 1',
    ),
    expected: createErrorResult('RecursionError', 'maximum recursion depth exceeded', 3),
  },
  ...['numpy', 'tkinter', 'js', 'pyodide', 'pyodide_js'].map((moduleName) => ({
    name: `cannot import ${moduleName}`,
    code: `import ${moduleName}`,
    expected: createErrorResult('ModuleNotFoundError', `No module named '${moduleName}'`, 1),
  })),
];
