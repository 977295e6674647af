import { logError } from '@/src/logging/logError';

import { CRASH_ERROR, formatErrorSummary } from './errors';
import { createPageInstance, type PageInstance } from './pageInstance';
import type { PageMessage } from './pageProtocol';
import { createPendingRun, type PendingRun } from './pendingRun';
import { getReplayTimeLimitMs, getTimeLimitMs } from './recording';
import { createRunLock } from './runLock';
import type { RunOutcome } from './runRecorder';
import type { PythonRunner, RunnerState, RunOptions, RunRequest, RunResult } from './types';
import { createWatchdog } from './watchdog';

const START_TIMEOUT_MS = 60_000;

/** The page enforces the time limit itself. A deadline this much later covers a page that hangs. */
const RESULT_MARGIN_MS = 750;

interface ActiveRun extends PendingRun {
  runId: number;
  /** `unsent`: the mounted page does not have the run. `started`: its time limit is running. */
  phase: 'unsent' | 'sent' | 'started';
  /** True when the page's process has already ended once during the current segment. */
  hasLostProcess: boolean;
}

export interface WebViewPythonRunner extends PythonRunner {
  /** The page that PythonRunnerHost must render. `subscribe` also reports its changes. */
  getPageInstance: () => PageInstance | null;
  /** In the background the system can suspend or end the page, which is no fault of the run. */
  setInBackground: (isInBackground: boolean) => void;
}

export function createWebViewPythonRunner(): WebViewPythonRunner {
  const listeners = new Set<() => void>();
  const watchdog = createWatchdog();
  let page: PageInstance | null = null;
  let state: RunnerState = 'idle';
  let activeRun: ActiveRun | null = null;
  let isInBackground = false;
  let pageCount = 0;
  let runCount = 0;

  function setState(nextState: RunnerState): void {
    state = nextState;
    watchdog.setDeadline(null);
    listeners.forEach((listener) => listener());
  }

  function requireResponse(durationMs: number): void {
    const onTimeout = (): void => failStart(`no response within ${durationMs} ms`);
    watchdog.setDeadline({ durationMs, onTimeout });
  }

  /** In the background the mount is deferred, because the system could end the new process too. */
  function mountPage(): void {
    const key = ++pageCount;
    const listener = {
      isMounted: () => page?.key === key,
      onMessage: handleMessage,
      onProcessGone: handleProcessGone,
      onLoadError: failStart,
    };
    page = isInBackground ? null : createPageInstance(key, listener);
    if (activeRun) activeRun.phase = 'unsent';
    setState('preparing');
    requireResponse(START_TIMEOUT_MS);
  }

  function failStart(reason: string, cause?: Error): void {
    const error = new Error(`Cannot start Python: ${reason}`, { cause });
    if (activeRun) activeRun.reject(error);
    else logError('Cannot prepare the interpreter', error);
    activeRun = null;
    page = null;
    setState('failed');
  }

  function markRunSent(run: ActiveRun): void {
    run.phase = 'sent';
    requireResponse(START_TIMEOUT_MS + getReplayTimeLimitMs(run.getRequest()));
  }

  /** A run that lost its page at a prompt is sent only with its answer. */
  function sendActiveRun(): void {
    setState(activeRun ? 'running' : 'ready');
    if (!activeRun || activeRun.isAwaitingInput()) return;
    page?.callFunction('runPython', { ...activeRun.getRequest(), runId: activeRun.runId });
    markRunSent(activeRun);
  }

  function resolveRun(outcome: RunOutcome): void {
    activeRun?.resolve(outcome);
    activeRun = null;
  }

  /** In WebKit, only destroying the page stops a worker that is inside one long call of C code. */
  function resolveRunAndRemount(outcome: RunOutcome): void {
    resolveRun(outcome);
    mountPage();
  }

  function stopRun(): void {
    if (!activeRun) return;
    if (activeRun.phase !== 'unsent') page?.callFunction('stopPython');
    if (activeRun.phase === 'started') return resolveRunAndRemount({ status: 'stopped' });
    resolveRun({ status: 'stopped' });
    if (state === 'running') setState('ready');
  }

  function handleMessage(message: PageMessage): void {
    if (message.type === 'ready') return sendActiveRun();
    if (message.type === 'startFailed') return failStart(message.message);
    if (message.runId !== activeRun?.runId) return;
    switch (message.type) {
      case 'started':
        activeRun.phase = 'started';
        return watchdog.setDeadline({
          durationMs: getTimeLimitMs(activeRun.getRequest()) + RESULT_MARGIN_MS,
          onTimeout: () => resolveRunAndRemount({ status: 'timeout' }),
        });
      case 'output':
        return activeRun.recordEvents(message.events);
      case 'inputRequested':
        activeRun.phase = 'sent';
        activeRun.hasLostProcess = false;
        watchdog.setDeadline(null);
        return activeRun.requestInput(message);
      case 'result':
        if (message.status === 'timeout') return resolveRunAndRemount(message);
        resolveRun(message);
        return setState('ready');
    }
  }

  function handleProcessGone(): void {
    // Remounting a page that crashes as it loads would never end.
    if (state === 'preparing' && !isInBackground) return failStart('the WebView process ended');
    if (activeRun?.phase !== 'started') return mountPage();
    // A segment resumes only once, because the program itself may be what ends the process.
    if (activeRun.getRequest().isInteractive && !activeRun.hasLostProcess) {
      activeRun.hasLostProcess = true;
      return mountPage();
    }
    const text = `${formatErrorSummary(CRASH_ERROR)}\n`;
    activeRun.recordEvents([{ type: 'output', chunk: { stream: 'stderr', text } }]);
    resolveRunAndRemount({ status: 'error', error: CRASH_ERROR });
  }

  function prepareInterpreter(): void {
    if (!page) mountPage();
  }

  function runCode(request: RunRequest, options: RunOptions = {}): Promise<RunResult> {
    const run = createPendingRun(request, options, stopRun);
    if (options.signal?.aborted) {
      run.resolve({ status: 'stopped' });
      return run.result;
    }
    stopRun();
    activeRun = { ...run, runId: ++runCount, phase: 'unsent', hasLostProcess: false };
    if (state === 'ready') sendActiveRun();
    else prepareInterpreter();
    return run.result;
  }

  function sendInput(text: string | null): void {
    if (!activeRun?.isAwaitingInput()) return;
    activeRun.recordAnswer(text);
    if (activeRun.phase === 'sent') {
      page?.callFunction('sendInput', { runId: activeRun.runId, text });
      markRunSent(activeRun);
    } else if (state === 'running') sendActiveRun();
  }

  function setInBackground(nextIsInBackground: boolean): void {
    isInBackground = nextIsInBackground;
    watchdog.setPaused(isInBackground);
    if (state === 'preparing') prepareInterpreter();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    getPageInstance: () => page,
    subscribe,
    prepareInterpreter,
    ...createRunLock(runCode),
    sendInput,
    setInBackground,
  };
}
