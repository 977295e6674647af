import { joinLines } from './programCases';
import type { Answer } from './runWithAnswers';

interface InteractiveCase {
  name: string;
  code: string;
  stdin?: string;
  answers?: Answer[];
  expectedScreen: string;
}

export const INTERACTIVE_CASES: InteractiveCase[] = [
  {
    name: 'answers from stdin first, an empty line included',
    code: 'print([input("? ") for _ in range(3)])',
    stdin: 'a\n\n',
    answers: ['é🐍'],
    expectedScreen: "? a\n? \n? é🐍\n['a', '', 'é🐍']",
  },
  {
    name: 'accepts an empty answer',
    code: 'input("Press Enter")\nprint("Bye")',
    answers: [''],
    expectedScreen: 'Press Enter\nBye',
  },
  {
    name: 'hides the pause from every handler',
    code: joinLines(
      'import atexit',
      'atexit.register(print, "exit")',
      'try:',
      '    input("? ")',
      'except:',
      '    print("except")',
      'finally:',
      '    print("finally")',
    ),
    answers: ['a'],
    expectedScreen: '? a\nfinally\nexit',
  },
  {
    name: 'writes to a file once',
    code: joinLines(
      'for _ in range(2):',
      '    with open("log.txt", "a") as file: file.write("x")',
      '    input()',
      'print(open("log.txt").read())',
    ),
    answers: ['a', 'b'],
    expectedScreen: 'a\nb\nxx',
  },
  {
    name: 'reads sys.stdin up to the end of the input',
    code: 'import sys\nprint(sys.stdin.readlines())',
    answers: ['a', 'b', null],
    expectedScreen: "a\nb\n['a\\n', 'b\\n']",
  },
  {
    name: 'raises EOFError at every prompt after the end of the input',
    code: 'for _ in range(2):\n    try: input("? ")\n    except EOFError: print("EOF")',
    answers: [null],
    expectedScreen: '? EOF\n? EOF',
  },
  {
    name: 'does not echo the answer to getpass',
    code: 'from getpass import getpass\nprint(len(getpass("PIN:")), "digits")',
    answers: ['1234'],
    expectedScreen: 'PIN:\n4 digits',
  },
  {
    name: 'debugs at breakpoint() without entering the harness',
    code: 'total = 7\nbreakpoint()',
    answers: ['p total', 'next', 'next'],
    expectedScreen: [
      '> /home/learner/main.py(2)<module>()',
      '-> breakpoint()',
      '(Pdb) p total',
      '7',
      '(Pdb) next',
      '--Return--',
      '> /home/learner/main.py(2)<module>()->None',
      '-> breakpoint()',
      '(Pdb) next',
    ].join('\n'),
  },
  {
    name: 'prints the header of breakpoint()',
    code: 'breakpoint(header="Paused")',
    answers: ['continue'],
    expectedScreen: [
      'Paused',
      '> /home/learner/main.py(1)<module>()',
      '-> breakpoint(header="Paused")',
      '(Pdb) continue',
    ].join('\n'),
  },
  {
    name: 'evaluates lines in code.interact()',
    code: 'import code\ncode.interact(banner="", exitmsg="")',
    answers: ['total = 6', 'total * 7', null],
    expectedScreen: '>>> total = 6\n>>> total * 7\n42\n>>>',
  },
  {
    name: 'gives each segment its own output limit',
    code: 'print("a" * 9000)\ninput()\nprint("b" * 9999)',
    answers: ['go'],
    expectedScreen: `${'a'.repeat(9000)}\ngo\n${'b'.repeat(9999)}`,
  },
  {
    name: 'shows a prompt after truncated output',
    code: 'print("a" * 20000)\ninput("Name?")',
    expectedScreen: `${'a'.repeat(10_000)}\n…\nName?`,
  },
  {
    name: 'shows a prompt of several writes after truncated output',
    code: 'print("a" * 20000)\nprint("Your", end=" ")\ninput("name?")',
    expectedScreen: `${'a'.repeat(10_000)}\n…\nYour name?`,
  },
  {
    name: 'does not count overwritten text towards the output limit',
    code: 'for number in range(20000): print(f"\\r{number}", end="")\nprint(" done")',
    expectedScreen: '19999 done',
  },
  {
    name: 'shows output again after truncated output is cleared',
    code: 'print("a" * 20000)\nprint("\\033[2Jb")',
    expectedScreen: 'b',
  },
  {
    name: 'keeps the screen after another shell command',
    code: 'import os\nprint("old")\nos.system("echo clear")',
    expectedScreen: 'old',
  },
  ...[
    'os.system("cls" if os.name == "nt" else "clear")',
    'os.system("cls || clear")',
    'subprocess.run(["clear"])',
    'subprocess.call("cls", shell=True)',
  ].map((statement) => ({
    name: `clears the screen with ${statement}`,
    code: joinLines('import os, subprocess', 'print("old")', statement, 'print("new")'),
    expectedScreen: 'new',
  })),
];

/** Expressions whose value differs between runs or interpreters unless it is replayed. */
export const REPLAYED_EXPRESSIONS = [
  'random.random()',
  'secrets.token_hex()',
  'uuid.uuid4()',
  'sqlite3.connect("").execute("select random()").fetchone()',
  'datetime.datetime.now()',
  'time.perf_counter_ns()',
  'time.sleep(0.001), time.process_time_ns()',
  'time.monotonic(), sum(time.time_ns() for _ in range(10000))',
  'os.stat("main.py").st_mtime',
  'builtins.list(set("abcdefgh"))',
  'builtins.object()',
];

/** Returns a program that evaluates `expression` once, and prints it before and after two prompts. */
export function createReplayProgram(expression: string): string {
  const [moduleName] = expression.split('.');
  return joinLines(
    `import ${moduleName}`,
    `value = ${expression}`,
    'for _ in range(2): input(value)',
    'print(value)',
  );
}
