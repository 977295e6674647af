import { createFakePythonRunner } from '@/dev/fakes/fakePythonRunner';

afterEach(() => jest.useRealTimers());

it('returns the result that a test sets, and records the request', async () => {
  const runner = createFakePythonRunner();
  runner.setResult('greet()', { stdout: 'hi\n' });

  const result = await runner.runCode({ code: 'greet()\n', stdin: 'a' });

  expect(result).toEqual({ status: 'ok', stdout: 'hi\n', stderr: '', isTruncated: false });
  expect(runner.requests).toEqual([{ code: 'greet()\n', stdin: 'a' }]);
});

it('times out an endless loop', async () => {
  jest.useFakeTimers();
  const result = createFakePythonRunner().runCode({ code: 'while True: pass', stdin: '' });

  jest.advanceTimersByTime(5_000);

  expect(await result).toMatchObject({ status: 'timeout' });
});

it('rejects a run when the start fails', async () => {
  const runner = createFakePythonRunner();
  runner.setStartBehavior('fail');

  await expect(runner.runCode({ code: '', stdin: '' })).rejects.toThrow('Cannot start Python');
});

it('holds a run until a hanging start succeeds', async () => {
  const runner = createFakePythonRunner();
  runner.setStartBehavior('hang');
  const result = runner.runCode({ code: 'print(sum(range(5)))', stdin: '' });
  expect(runner.getState()).toBe('preparing');

  runner.setStartBehavior('succeed');

  expect(await result).toMatchObject({ stdout: '10\n' });
});
