import { createRunLock } from '@/src/python/runLock';

function createLockedRunner() {
  const startedPrograms = [];
  const runner = createRunLock(async ({ code }, options) => {
    if (options?.signal?.aborted) return { status: 'stopped' };
    startedPrograms.push(code);
    return { status: 'ok' };
  });
  return { ...runner, startedPrograms };
}

describe('a run during an exclusive task', () => {
  it('starts after every run of the task', async () => {
    const { runCode, runExclusively, startedPrograms } = createLockedRunner();
    void runExclusively(async (runTaskCode) => {
      await runTaskCode({ code: 'first' });
      await runTaskCode({ code: 'second' });
    });

    await runCode({ code: 'waiting' });

    expect(startedPrograms).toEqual(['first', 'second', 'waiting']);
  });

  it('starts after the task has failed', async () => {
    const { runCode, runExclusively } = createLockedRunner();
    void runExclusively(() => Promise.reject(new Error('Cannot start Python')));

    expect(await runCode({ code: 'waiting' })).toEqual({ status: 'ok' });
  });

  it('stops without waiting when its signal aborts', async () => {
    const { runCode, runExclusively } = createLockedRunner();
    const controller = new AbortController();
    void runExclusively(() => new Promise(() => undefined));
    const result = runCode({ code: 'waiting' }, { signal: controller.signal });

    controller.abort();

    expect(await result).toEqual({ status: 'stopped' });
  });
});
