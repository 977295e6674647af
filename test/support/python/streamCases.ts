import {
  createErrorResult,
  joinLines,
  type ProgramCase,
  createSuccessResult,
} from './programCases';

const KEY_ERROR_TRACEBACK = joinLines(
  'Traceback (most recent call last):',
  '  File "main.py", line 2, in <module>',
  '    raise KeyError',
  'KeyError',
);

export const STREAM_CASES: ProgramCase[] = [
  {
    name: 'prints the value of an expression',
    code: 'print(sum(range(5)))',
    expected: createSuccessResult('10\n'),
  },
  {
    name: 'keeps an unfinished line',
    code: 'print("a", end="")',
    expected: createSuccessResult('a'),
  },
  {
    name: 'passes HTML, template syntax and emoji through',
    code: "print('</script> ${x} `é` 日本 🐍')",
    expected: createSuccessResult('</script> ${x} `é` 日本 🐍\n'),
  },
  {
    name: 'decodes a character that is written byte by byte',
    code: 'import sys\nfor byte in "🐍".encode():\n    sys.stdout.buffer.write(bytes([byte]))',
    expected: createSuccessResult('🐍'),
  },
  {
    name: 'separates stderr from stdout',
    code: 'import sys\nprint("a")\nprint("b", file=sys.stderr)',
    expected: { status: 'ok', stdout: 'a\n', stderr: 'b\n' },
  },
  {
    name: 'shows a write to descriptor 1',
    code: 'import os\nos.write(1, b"a")',
    expected: createSuccessResult('a'),
  },
  {
    name: 'shows an answer after its prompt',
    code: 'print("Hi", input("Name? "))',
    stdin: 'Ada\n',
    expected: createSuccessResult('Name? Ada\nHi Ada\n'),
  },
  {
    name: 'reads CRLF as one newline',
    code: 'print([input(), input()])',
    stdin: 'a\r\n\r\n',
    expected: createSuccessResult("a\n\n['a', '']\n"),
  },
  {
    name: 'reads a last answer that has no newline',
    code: 'print(len(input()))',
    stdin: 'é🐍',
    expected: createSuccessResult('é🐍\n2\n'),
  },
  {
    name: 'raises EOFError after the last answer',
    code: 'input("a: ")\ninput("b: ")',
    stdin: '1\n',
    expected: {
      ...createErrorResult('EOFError', 'EOF when reading a line', 2),
      stdout: 'a: 1\nb: ',
    },
  },
  {
    name: 'gives sys.stdin what input left unread',
    code: 'import sys\ninput()\nprint(sys.stdin.read().split())',
    stdin: 'a\nb\nc\n',
    expected: createSuccessResult("a\n['b', 'c']\n"),
  },
  {
    name: 'prints input itself as a built-in function',
    code: 'print(input)',
    expected: createSuccessResult('<built-in function input>\n'),
  },
  {
    name: 'documents input as the built-in function',
    code: 'import pydoc\nprint(pydoc.plaintext.document(input).split(".")[0])',
    expected: createSuccessResult("input(prompt='', /)\n    Read a string from standard input\n"),
  },
  {
    name: 'keeps exactly 10,000 characters whole',
    code: 'print("x" * 9999)',
    expected: { stdout: `${'x'.repeat(9999)}\n`, isTruncated: false },
  },
  {
    name: 'truncates after 10,000 code points',
    code: 'print("a" + "🐍" * 10000)',
    expected: { status: 'ok', stdout: `a${'🐍'.repeat(9999)}`, isTruncated: true },
  },
  {
    name: 'prints the traceback after truncated output',
    code: 'print("x" * 20000)\nraise KeyError',
    expected: {
      ...createErrorResult('KeyError', '', 2),
      stdout: 'x'.repeat(10_000),
      stderr: KEY_ERROR_TRACEBACK,
      isTruncated: true,
    },
  },
  {
    name: 'keeps a traceback whole when it crosses the output limit',
    code: 'print("x" * 9990)\nraise KeyError',
    expected: { stderr: KEY_ERROR_TRACEBACK, isTruncated: false },
  },
  {
    name: 'truncates an exit message after 10,000 code points',
    code: 'exit("x" * 20000)',
    expected: { stderr: 'x'.repeat(10_000), isTruncated: true },
  },
];
