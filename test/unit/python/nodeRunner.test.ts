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
