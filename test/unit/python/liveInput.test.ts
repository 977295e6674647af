import type { PageMessage } from '@/src/python/pageProtocol';
import { createWebViewPythonRunner } from '@/src/python/webViewPythonRunner';

const REQUEST = { code: 'play()', stdin: '', isInteractive: true };
const PROMPT: PageMessage = { type: 'inputRequested', runId: 1 };

function createResumedRequest(answers: string[]) {
  const recording = { seed: 'ab', clockReadings: [[7, 1]], answers };
  return { ...REQUEST, runId: 1, recording, reportedWriteCount: 3 };
}

/** Starts run 1, up to its first checkpoint, on pages whose messages the test posts. */
function startRun() {
  const runner = createWebViewPythonRunner();
  const pageApi = { runPython: jest.fn(), stopPython: jest.fn(), sendInput: jest.fn() };
  const controller = new AbortController();

  function postFromPage(message: PageMessage): void {
    const { ref, onMessage } = runner.getPageInstance()!.props;
    ref.current = { injectJavaScript: (script) => new Function('window', script)(pageApi) };
    onMessage(JSON.stringify(message));
  }

  const result = runner.runCode(REQUEST, { signal: controller.signal });
  postFromPage({ type: 'ready' });
  postFromPage({ type: 'started', runId: 1 });
  const checkpoint = { seed: 'ab', clockReadings: [7, 1], writeCount: 3 };
  postFromPage({ type: 'output', runId: 1, events: [{ type: 'checkpoint', checkpoint }] });
  const endProcess = () => runner.getPageInstance()?.props.onProcessGone();
  return { runner, pageApi, controller, result, postFromPage, endProcess };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('at a prompt', () => {
  it('waits without a deadline', () => {
    const { runner, postFromPage } = startRun();
    postFromPage(PROMPT);

    jest.advanceTimersByTime(600_000);

    expect(runner.getState()).toBe('running');
  });

  it('sends only the first of two answers', () => {
    const { runner, pageApi, postFromPage } = startRun();
    postFromPage(PROMPT);

    runner.sendInput('a');
    runner.sendInput('b');

    expect(pageApi.sendInput.mock.calls).toEqual([[{ runId: 1, text: 'a' }]]);
  });

  it('keeps the page after a stop', () => {
    const { runner, controller, postFromPage } = startRun();
    postFromPage(PROMPT);

    controller.abort();

    expect(runner.getState()).toBe('ready');
  });
});

describe("after the end of the page's process", () => {
  it('resumes with an answer that follows the start of the new page', () => {
    const { runner, pageApi, postFromPage, endProcess } = startRun();
    postFromPage(PROMPT);
    endProcess();

    postFromPage({ type: 'ready' });
    runner.sendInput('a');

    expect(pageApi.runPython.mock.calls.slice(1)).toEqual([[createResumedRequest(['a'])]]);
  });

  it('resumes with an answer that precedes the start of the new page', () => {
    const { runner, pageApi, postFromPage, endProcess } = startRun();
    postFromPage(PROMPT);
    endProcess();

    runner.sendInput('a');
    postFromPage({ type: 'ready' });

    expect(pageApi.runPython.mock.calls.slice(1)).toEqual([[createResumedRequest(['a'])]]);
  });

  it('resumes a running segment from its checkpoint', () => {
    const { pageApi, postFromPage, endProcess } = startRun();

    endProcess();
    postFromPage({ type: 'ready' });

    expect(pageApi.runPython).toHaveBeenLastCalledWith(createResumedRequest([]));
  });

  it('fails a segment whose process ends twice', async () => {
    const { result, postFromPage, endProcess } = startRun();
    endProcess();
    postFromPage({ type: 'ready' });
    postFromPage({ type: 'started', runId: 1 });

    endProcess();

    expect(await result).toMatchObject({ status: 'error', error: { type: 'SystemError' } });
  });

  it('mounts the new page only in the foreground', () => {
    const { runner, endProcess } = startRun();
    runner.setInBackground(true);

    endProcess();
    expect(runner.getPageInstance()).toBeNull();
    runner.setInBackground(false);
    expect(runner.getPageInstance()).not.toBeNull();
  });
});
