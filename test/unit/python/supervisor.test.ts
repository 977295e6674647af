import type { PageMessage } from '@/src/python/pageProtocol';
import type { RunRequest } from '@/src/python/types';
import { batchOutputMessages } from '@/webview/runner/batchOutputMessages';
import { createSupervisor } from '@/webview/runner/supervisor';
import type { WorkerMessage } from '@/webview/runner/workerProtocol';

const PROMPT: WorkerMessage = { type: 'ended', end: { inputRequest: {} }, memoryByteCount: 0 };

/** Starts run 1 on workers whose messages the test posts. */
function startRun(options?: Partial<RunRequest>) {
  const messages: PageMessage[] = [];
  const workers: ((message: WorkerMessage) => void)[] = [];
  const postRequest = jest.fn();
  const supervisor = createSupervisor(
    (onMessage) => {
      workers.push(onMessage);
      return { postRequest, terminate: jest.fn() };
    },
    (message) => messages.push(message),
  );
  const postFromWorker = (message: WorkerMessage) => workers.at(-1)?.(message);
  supervisor.runPython({ runId: 1, code: '', stdin: '', isInteractive: true, ...options });
  postFromWorker({ type: 'ready' });
  postFromWorker({ type: 'started' });
  const getStatus = () => messages.find((message) => message.type === 'result')?.status;
  return { supervisor, workers, postRequest, postFromWorker, getStatus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the time limit', () => {
  it.each([
    [undefined, 5_000],
    [60_000, 60_000],
  ])('with timeLimitMs %s ends a run after %d ms', (timeLimitMs, durationMs) => {
    const { getStatus } = startRun({ timeLimitMs });

    jest.advanceTimersByTime(durationMs - 1);
    expect(getStatus()).toBeUndefined();
    jest.advanceTimersByTime(1);
    expect(getStatus()).toBe('timeout');
  });

  it('excludes the wait for an answer', () => {
    const { postFromWorker, getStatus } = startRun();

    postFromWorker(PROMPT);
    jest.advanceTimersByTime(600_000);

    expect(getStatus()).toBeUndefined();
  });

  it('excludes replay', () => {
    const { supervisor, postFromWorker, getStatus } = startRun();
    postFromWorker(PROMPT);

    supervisor.sendInput({ runId: 1, text: 'a' });
    jest.advanceTimersByTime(6_000);
    postFromWorker({ type: 'started' });
    jest.advanceTimersByTime(4_999);

    expect(getStatus()).toBeUndefined();
  });

  it('excludes the time for which timers are suspended', () => {
    const { getStatus } = startRun();

    jest.setSystemTime(Date.now() + 600_000);
    jest.advanceTimersByTime(4_999);

    expect(getStatus()).toBeUndefined();
  });
});

describe('the worker', () => {
  it('is kept after a stop at a prompt', () => {
    const { supervisor, workers, postFromWorker, getStatus } = startRun();
    postFromWorker(PROMPT);

    supervisor.stopPython();

    expect(getStatus()).toBe('stopped');
    expect(workers).toHaveLength(1);
  });

  it('is replaced when a new run stops a running one', () => {
    const { supervisor, workers, getStatus } = startRun();

    supervisor.runPython({ runId: 2, code: '', stdin: '' });

    expect(getStatus()).toBe('stopped');
    expect(workers).toHaveLength(2);
  });

  it('is replaced after a run that grew its memory past 64 MiB', () => {
    const { workers, postFromWorker } = startRun();

    postFromWorker({ type: 'ended', end: { outcome: { status: 'ok' } }, memoryByteCount: 2 ** 27 });

    expect(workers).toHaveLength(2);
  });

  it('gets one answer for each request', () => {
    const { supervisor, postRequest, postFromWorker } = startRun();
    postFromWorker(PROMPT);

    supervisor.sendInput({ runId: 2, text: 'for another run' });
    supervisor.sendInput({ runId: 1, text: 'a' });
    supervisor.sendInput({ runId: 1, text: 'unrequested' });
    postFromWorker(PROMPT);
    supervisor.sendInput({ runId: 1, text: 'b' });

    expect(postRequest.mock.lastCall).toMatchObject([{ recording: { answers: ['a', 'b'] } }]);
  });
});

it('posts the output of one animation frame as one message', () => {
  const postMessage = jest.fn();
  const postBatched = batchOutputMessages(postMessage);
  const events = ['\x1b[2J', 'frame'].map(
    (text) => ({ type: 'output', chunk: { stream: 'stdout', text } }) as const,
  );

  events.forEach((event) => postBatched({ type: 'output', runId: 1, events: [event] }));
  jest.advanceTimersByTime(50);

  expect(postMessage.mock.calls).toEqual([[{ type: 'output', runId: 1, events }]]);
});
