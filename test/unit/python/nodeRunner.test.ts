import { GRADING_CASES } from '@/test/support/python/gradingCases';
import { INTERRUPTION_CASES, INTERRUPTION_PREFIX } from '@/test/support/python/interruptionCases';
import { PROGRAM_SUITES } from '@/test/support/python/programSuites';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode, runRequest } = setUpNodeRunner();

describe.each(PROGRAM_SUITES)('$title', ({ programCases }) => {
  it.each(programCases)('$name', async ({ setupCode, code, stdin, expected }) => {
    if (setupCode) expect(await runCode(setupCode)).toMatchObject({ status: 'ok' });

    expect(await runCode(code, stdin)).toMatchObject(expected);
  });
});

describe('grading', () => {
  it.each(GRADING_CASES)('$name', async ({ code, cases, expected }) => {
    expect(await runRequest({ code, stdin: '', cases })).toMatchObject({
      caseResults: expected,
    });
  });
});

it.each(INTERRUPTION_CASES)(
  'keeps the output and runs again after $name',
  async ({ code, expected }) => {
    const result = await runCode(INTERRUPTION_PREFIX + code);

    expect(result).toMatchObject({ ...expected, stdout: 'before' });
    expect(await runCode('print(1)')).toMatchObject({ status: 'ok', stdout: '1\n' });
  },
);

it('gives concurrent calls their own results', async () => {
  const results = await Promise.all([runCode('print(1)'), runCode('print(2)')]);

  expect(results.map(({ stdout }) => stdout)).toEqual(['1\n', '2\n']);
});
