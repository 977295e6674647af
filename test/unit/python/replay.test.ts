import { createReplayProgram, REPLAYED_EXPRESSIONS } from '@/test/support/python/interactiveCases';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode, runRequest, runWithAnswers } = setUpNodeRunner();

const GAME =
  'import random, time\nprint(random.random(), time.time())\nprint(input(), time.time())';

it.each(REPLAYED_EXPRESSIONS)('keeps the value of %s across prompts', async (expression) => {
  const { stdout } = await runWithAnswers(createReplayProgram(expression), ['', '']);

  expect(stdout).toMatch(/^(.+\n)\1\1$/);
});

it('gives each run new random numbers', async () => {
  const code = 'import random\nprint(random.random())';

  expect((await runCode(code)).stdout).not.toBe((await runCode(code)).stdout);
});

it('masks only the request of getpass', async () => {
  const { inputRequests } = await runWithAnswers('import getpass\ngetpass.getpass()\ninput()', [
    'a',
  ]);

  expect(inputRequests).toEqual([{ isMasked: true }, {}]);
});

it('marks the echo of an answer', async () => {
  const { chunks } = await runWithAnswers('input("Name? ")', ['Ada']);

  expect(chunks).toEqual([
    { stream: 'stdout', text: 'Name? ' },
    { stream: 'stdout', text: 'Ada\n', kind: 'answer' },
  ]);
});

it('returns the live answers of a run that is stopped at a prompt', async () => {
  const result = await runWithAnswers('while True: input()', ['b', ''], { stdin: 'a' });

  expect(result).toMatchObject({ status: 'stopped', answers: ['b', ''] });
});

it('traces the same run from its recording', async () => {
  const { stdout, recording } = await runWithAnswers(GAME, ['a']);

  const trace = await runRequest({ code: GAME, stdin: '', recording, maxStepCount: 100 });

  expect(trace).toMatchObject({ status: 'ok', stdout });
});

it('drops the writes that were reported before the run was resumed', async () => {
  const request = { code: 'print("a", "b", end="")', stdin: '', reportedWriteCount: 2 };

  expect((await runRequest(request)).stdout).toBe('b');
});

it('skips the sleeps of a recording', async () => {
  // Ten readings of the time 1, which is more than the program takes.
  const recording = { clockReadings: [[1, 10]], answers: [] };

  const result = await runRequest({ code: 'import time\ntime.sleep(60)', stdin: '', recording });

  expect(result.status).toBe('ok');
});

it('repeats set order and addresses in a new interpreter', async () => {
  // The allocation makes the supervisor replace the worker.
  const code = `${GAME}\nprint(set("abcdefgh"), object())\nbytes(100 * 1024**2)`;
  const { stdout, recording } = await runWithAnswers(code, ['a']);

  expect(await runRequest({ code, stdin: '', recording })).toMatchObject({ status: 'ok', stdout });
});

it('joins a burst of writes into few chunks', async () => {
  const { chunks } = await runWithAnswers('for _ in range(10000): print("x", end="")');

  expect(chunks.length).toBeLessThan(2_000);
});
