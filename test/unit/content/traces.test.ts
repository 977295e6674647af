import { checkTrace } from '@/scripts/content/checks/checkTrace';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import { createFakeInterpreter } from '@/test/unit/content/fixtures';

function createRunner(tracedStdout: string): CodeRunner {
  return createFakeInterpreter(({ maxStepCount }) => ({
    stdout: maxStepCount ? tracedStdout : '1\n',
  }));
}

describe('checkTrace', () => {
  it('accepts a traced run with the output of an untraced run', async () => {
    expect(await checkTrace({ code: 'print(1)' }, createRunner('1\n'))).toEqual([]);
  });

  it('reports a traced run with other output', async () => {
    expect(await checkTrace({ code: 'print(1)' }, createRunner('2\n'))).toMatchObject([
      { field: 'trace' },
    ]);
  });

  it('skips a program whose output varies', async () => {
    expect(
      await checkTrace({ code: 'print(1)', outputPattern: '\\d' }, createRunner('2\n')),
    ).toEqual([]);
  });
});
