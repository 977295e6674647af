import { GRADING_CASES } from '@/test/support/python/gradingCases';
import { INTERACTIVE_CASES } from '@/test/support/python/interactiveCases';
import {
  INTERRUPTION_CASES,
  INTERRUPTION_OUTPUT,
  INTERRUPTION_PREFIX,
} from '@/test/support/python/interruptionCases';
import { PROGRAM_SUITES } from '@/test/support/python/programSuites';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode, runRequest, runWithAnswers } = setUpNodeRunner();

describe.each(PROGRAM_SUITES)('$title', ({ programCases }) => {
  it.each(programCases)('$name', async ({ setupCode, code, stdin, expected }) => {
    if (setupCode) expect(await runCode(setupCode)).toMatchObject({ status: 'ok' });

    expect(await runCode(code, stdin)).toMatchObject(expected);
  });
});

// The expected values are those of `python main.py` on desktop CPython 3.14.
describe('a misspelt keyword', () => {
  it.each([
    ['Else', 'name = "a"\nage = 3\nprint(name)\nif age > 2:\n    print(1)\nElse:\n    print(2)', 6],
    ['whille', 'x = 1\ny = 2\nif x:\n    pass\nwhille x:\n    pass', 5],
  ])('reports %s on the line that the traceback names', async (_typo, code, expected) => {
    const { error, stderr } = await runCode(code);

    expect(error?.lineNumber).toBe(expected);
    expect(stderr).toContain(`File "main.py", line ${expected}\n`);
  });

  it('gets a suggestion after any number of other names', async () => {
    const { error } = await runCode(`${'total = price\n'.repeat(10)}improt math`);

    expect(error?.message).toBe("invalid syntax. Did you mean 'import'?");
  });
});

describe('grading', () => {
  it.each(GRADING_CASES)('$name', async ({ code, cases, timeLimitMs, expected }) => {
    expect(await runRequest({ code, stdin: '', cases, timeLimitMs })).toMatchObject({
      caseResults: expected,
    });
  });
});

describe('an interactive run', () => {
  it.each(INTERACTIVE_CASES)('$name', async ({ code, stdin = '', answers, expectedScreen }) => {
    expect((await runWithAnswers(code, answers, { stdin })).screenText).toBe(expectedScreen);
  });
});

it.each(INTERRUPTION_CASES)(
  'keeps the output and runs again after $name',
  async ({ code, timeLimitMs, expected }) => {
    const result = await runRequest({ code: INTERRUPTION_PREFIX + code, stdin: '', timeLimitMs });

    expect(result).toMatchObject({ stdout: INTERRUPTION_OUTPUT, ...expected });
    expect(await runCode('print(1)')).toMatchObject({ status: 'ok', stdout: '1\n' });
  },
);

it('gives concurrent calls their own results', async () => {
  const results = await Promise.all([runCode('print(1)'), runCode('print(2)')]);

  expect(results.map(({ stdout }) => stdout)).toEqual(['1\n', '2\n']);
});
