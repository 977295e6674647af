import { joinLines, type ProgramCase, createSuccessResult } from './programCases';

/** Behaviour of `python main.py` that Pyodide does not have by itself. */
export const DESKTOP_CASES: ProgramCase[] = [
  {
    name: 'names the module __main__',
    code: 'import sys\nprint(__name__, sys.argv)',
    expected: createSuccessResult("__main__ ['main.py']\n"),
  },
  {
    name: 'ends normally at sys.exit()',
    code: 'import sys\nprint("bye")\nsys.exit()\nprint("no")',
    expected: createSuccessResult('bye\n'),
  },
  { name: 'ends normally at exit(0)', code: 'exit(0)', expected: createSuccessResult('') },
  {
    name: 'fails silently at a non-zero exit code',
    code: 'exit(2)',
    expected: { status: 'error', stderr: '' },
  },
  {
    name: 'prints an exit message to stderr',
    code: 'exit("No file")',
    expected: { status: 'error', stderr: 'No file\n' },
  },
  {
    name: 'sleeps',
    code: 'import time\ntime.sleep(0.01)\nprint("awake")',
    expected: createSuccessResult('awake\n'),
  },
  {
    name: 'excludes a sleep from process_time',
    code: joinLines(
      'from time import monotonic, process_time, sleep',
      'start_time, start_cpu_time = monotonic(), process_time()',
      'sleep(0.02)',
      'cpu_duration = process_time() - start_cpu_time',
      'print(monotonic() - start_time - cpu_duration > 0.019)',
    ),
    expected: createSuccessResult('True\n'),
  },
  {
    name: 'runs exit handlers, then finalizers',
    code: joinLines(
      'import atexit',
      'class Lamp:',
      '    def __del__(self):',
      '        print("off")',
      'lamp = Lamp()',
      'atexit.register(print, "bye")',
    ),
    expected: createSuccessResult('bye\noff\n'),
  },
  {
    name: 'allows 999 nested calls',
    code: joinLines(
      'import sys',
      'def count(depth):',
      '    try:',
      '        return count(depth + 1)',
      '    except RecursionError:',
      '        return depth',
      'print(count(1), sys.getrecursionlimit())',
    ),
    expected: createSuccessResult('999 1000\n'),
  },
  {
    name: 'returns the result of asyncio.run',
    code: 'import asyncio\nprint(asyncio.run(asyncio.sleep(0, 7)))',
    expected: createSuccessResult('7\n'),
  },
  {
    name: 'wakes gathered tasks with equal delays in order',
    code: joinLines(
      'import asyncio',
      'async def show(number):',
      '    await asyncio.sleep(0.01)',
      '    print(number, end="")',
      'async def main():',
      '    await asyncio.gather(*map(show, range(10)))',
      'asyncio.run(main())',
    ),
    expected: createSuccessResult('0123456789'),
  },
  {
    name: 'waits for a TaskGroup',
    code: joinLines(
      'import asyncio',
      'async def main():',
      '    async with asyncio.TaskGroup() as group:',
      '        task = group.create_task(asyncio.sleep(0.01, "tea"))',
      '    print(task.result())',
      'asyncio.run(main())',
    ),
    expected: createSuccessResult('tea\n'),
  },
  {
    name: 'finds the tests of unittest.main()',
    code: joinLines(
      'import unittest',
      'class Check(unittest.TestCase):',
      '    def test_runs(self):',
      '        print("ran")',
      'unittest.main()',
    ),
    expected: { status: 'ok', stdout: 'ran\n' },
  },
  {
    name: 'finds the examples of doctest.testmod()',
    code: joinLines('"""', '>>> 1 + 1', '2', '"""', 'import doctest', 'print(doctest.testmod())'),
    expected: createSuccessResult('TestResults(failed=0, attempted=1)\n'),
  },
  {
    name: 'pickles a dataclass',
    code: joinLines(
      'import dataclasses, pickle',
      '@dataclasses.dataclass',
      'class Point:',
      '    x: int',
      'print(pickle.loads(pickle.dumps(Point(1))))',
    ),
    expected: createSuccessResult('Point(x=1)\n'),
  },
  {
    name: 'imports each module as soon as it is written',
    code: joinLines(
      'for number in range(10):',
      '    with open(f"part{number}.py", "w") as file:',
      '        file.write(f"value = {number}")',
      '    print(__import__(f"part{number}").value, end="")',
    ),
    expected: createSuccessResult('0123456789'),
  },
  {
    name: 'queries SQLite',
    code: 'import sqlite3\nprint(sqlite3.connect("a.db").execute("select 1").fetchone())',
    expected: createSuccessResult('(1,)\n'),
  },
];
