import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderRunnerHost } from '@/test/support/python/renderRunnerHost';

const FIRST_RESULT = { type: 'result', runId: 1 } as const;

describe('starting', () => {
  it('mounts nothing until Python is needed', () => {
    const { runner, mountedPages } = renderRunnerHost();

    expect(mountedPages).toHaveLength(0);
    expect(runner.getState()).toBe('idle');
  });

  it('mounts a 1 x 1 page that screen readers skip', () => {
    const { runner } = renderRunnerHost();

    act(runner.prepareInterpreter);

    expect(screen.queryByTestId('python-runner')).toBeNull();
    expect(screen.getByTestId('python-runner', { includeHiddenElements: true })).toHaveStyle({
      width: 1,
      height: 1,
    });
  });

  it('excludes preparation from the time limit', () => {
    const { runner, pageApi, postFromPage, runCode } = renderRunnerHost();
    runCode('first');

    act(() => jest.advanceTimersByTime(20_000));
    postFromPage({ type: 'ready' });

    expect(pageApi.runPython.mock.calls).toEqual([[{ runId: 1, code: 'first', stdin: '' }]]);
    expect(runner.getState()).toBe('running');
  });

  it('rejects the waiting run when the start fails', async () => {
    const { runner, postFromPage, runCode } = renderRunnerHost();
    const result = runCode('first');

    postFromPage({ type: 'startFailed', message: 'CompileError' });

    await expect(result).rejects.toThrow('Cannot start Python: CompileError');
    expect(runner.getState()).toBe('failed');
  });

  it('fails when the page does not respond', () => {
    const { runner } = renderRunnerHost();
    act(runner.prepareInterpreter);

    act(() => jest.advanceTimersByTime(60_000));

    expect(runner.getState()).toBe('failed');
  });

  it('fails when the process ends during the start', () => {
    const { runner, mountedPages } = renderRunnerHost();
    act(runner.prepareInterpreter);

    act(() => mountedPages[0]?.onProcessGone());

    expect(runner.getState()).toBe('failed');
  });

  it('starts again after a load error', () => {
    const { runner, mountedPages, postFromPage } = renderRunnerHost();
    act(runner.prepareInterpreter);
    act(() => mountedPages[0]?.onLoadError(new Error('missing file')));

    act(runner.prepareInterpreter);
    postFromPage({ type: 'ready' });

    expect(mountedPages).toHaveLength(2);
    expect(runner.getState()).toBe('ready');
  });
});

describe('running', () => {
  it('streams output before the result', () => {
    const onOutput = jest.fn();

    renderRunnerHost().startFirstRun({ onOutput });

    expect(onOutput.mock.calls).toEqual([[[{ stream: 'stdout', text: 'a' }]]]);
  });

  it('does not time out while the app is in the background', () => {
    const { runner, startFirstRun } = renderRunnerHost();
    startFirstRun();

    act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'));
    act(() => jest.advanceTimersByTime(60_000));

    expect(runner.getState()).toBe('running');
  });

  it('keeps the page after a finished run', async () => {
    const { runner, mountedPages, postFromPage, startFirstRun } = renderRunnerHost();
    const result = startFirstRun();

    postFromPage({ ...FIRST_RESULT, status: 'ok' });

    expect(await result).toEqual({ status: 'ok', stdout: 'a', stderr: '', isTruncated: false });
    expect(runner.getState()).toBe('ready');
    expect(mountedPages).toHaveLength(1);
  });

  it('replaces a run with the next one', async () => {
    const { pageApi, postFromPage, runCode, startFirstRun } = renderRunnerHost();
    const firstResult = startFirstRun();

    runCode('second');
    postFromPage({ type: 'ready' });

    expect(await firstResult).toMatchObject({ status: 'stopped' });
    expect(pageApi.runPython).toHaveBeenLastCalledWith({ runId: 2, code: 'second', stdin: '' });
  });

  it("ignores an earlier run's signal", () => {
    const { runner, postFromPage, runCode, startFirstRun } = renderRunnerHost();
    const controller = new AbortController();
    startFirstRun({ signal: controller.signal });
    postFromPage({ ...FIRST_RESULT, status: 'ok' });
    runCode('second');

    act(() => controller.abort());

    expect(runner.getState()).toBe('running');
  });

  it('never sends a run that is aborted during preparation', async () => {
    const { pageApi, postFromPage, runCode } = renderRunnerHost();
    const controller = new AbortController();
    const result = runCode('first', { signal: controller.signal });

    act(() => controller.abort());
    postFromPage({ type: 'ready' });

    expect(await result).toMatchObject({ status: 'stopped' });
    expect(pageApi.runPython).not.toHaveBeenCalled();
  });
});

describe('the page is remounted, and the output kept,', () => {
  it('after a stop', async () => {
    const { mountedPages, startFirstRun } = renderRunnerHost();
    const controller = new AbortController();
    const result = startFirstRun({ signal: controller.signal });

    act(() => controller.abort());

    expect(await result).toMatchObject({ status: 'stopped', stdout: 'a' });
    expect(mountedPages).toHaveLength(2);
  });

  it('after a timeout', async () => {
    const { mountedPages, postFromPage, startFirstRun } = renderRunnerHost();
    const result = startFirstRun();

    postFromPage({ ...FIRST_RESULT, status: 'timeout' });

    expect(await result).toMatchObject({ status: 'timeout', stdout: 'a' });
    expect(mountedPages).toHaveLength(2);
  });

  it('after 6 seconds without a result', async () => {
    const { mountedPages, startFirstRun } = renderRunnerHost();
    const result = startFirstRun();

    act(() => jest.advanceTimersByTime(6_000));

    expect(await result).toMatchObject({ status: 'timeout', stdout: 'a' });
    expect(mountedPages).toHaveLength(2);
  });

  it('after the end of the process', async () => {
    const { mountedPages, startFirstRun } = renderRunnerHost();
    const result = startFirstRun();

    act(() => mountedPages[0]?.onProcessGone());

    expect(await result).toMatchObject({ status: 'error', stdout: 'a' });
    expect(mountedPages).toHaveLength(2);
  });
});

it('ignores a late event from the replaced page', () => {
  const { runner, mountedPages, postFromPage, startFirstRun } = renderRunnerHost();
  startFirstRun();
  postFromPage({ ...FIRST_RESULT, status: 'timeout' });

  act(() => mountedPages[0]?.onProcessGone());

  expect(runner.getState()).toBe('preparing');
});
