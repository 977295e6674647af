import type { RefObject } from 'react';

import { logError } from '@/src/logging/logError';
import {
  createCallScript,
  type LocalWebViewHandle,
  type LocalWebViewProps,
} from '@/src/webview/bridge';

import { CRASH_ERROR, formatErrorSummary } from './errors';
import { TIME_LIMIT_MS } from './limits';
import type { PageMessage, RunnerPageApi } from './pageProtocol';
import { createPendingRun, type PendingRun } from './pendingRun';
import type { RunOutcome } from './runRecorder';
import type { PythonRunner, RunnerState, RunOptions, RunRequest, RunResult } from './types';

const START_TIMEOUT_MS = 60_000;

/** The page enforces TIME_LIMIT_MS itself. This later deadline covers a page that hangs. */
const RESULT_TIMEOUT_MS = TIME_LIMIT_MS + 750;

/** One mount of the runner page. */
interface PageInstance {
  key: number;
  props: Pick<LocalWebViewProps, 'onMessage' | 'onProcessGone' | 'onLoadError'> & {
    ref: RefObject<LocalWebViewHandle | null>;
  };
}

export interface WebViewPythonRunner extends PythonRunner {
  /** The page that PythonRunnerHost must render. `subscribe` also reports its changes. */
  getPageInstance: () => PageInstance | null;
}

export function createWebViewPythonRunner(): WebViewPythonRunner {
  const listeners = new Set<() => void>();
  let page: PageInstance | null = null;
  let state: RunnerState = 'idle';
  let activeRun: (PendingRun & { runId: number; hasStarted: boolean }) | null = null;
  let pageCount = 0;
  let runCount = 0;
  let watchdogTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: RunnerState): void {
    state = nextState;
    clearTimeout(watchdogTimer);
    if (state === 'preparing' || state === 'running') {
      watchdogTimer = setTimeout(
        () => failStart(`no response within ${START_TIMEOUT_MS} ms`),
        START_TIMEOUT_MS,
      );
    }
    listeners.forEach((listener) => listener());
  }

  function callPage<Name extends keyof RunnerPageApi>(
    name: Name,
    ...args: Parameters<RunnerPageApi[Name]>
  ): void {
    page?.props.ref.current?.injectJavaScript(createCallScript(name, ...args));
  }

  function mountPage(): void {
    const key = ++pageCount;
    // A replaced page can still send events: iOS reports an unmount as a terminated process.
    function callIfMounted(handleEvent: () => void): void {
      if (page?.key === key) handleEvent();
    }
    page = {
      key,
      props: {
        ref: { current: null },
        onMessage: (json) => callIfMounted(() => handleMessage(JSON.parse(json) as PageMessage)),
        onProcessGone: () => callIfMounted(handleProcessGone),
        onLoadError: (error) => callIfMounted(() => failStart(error.message, error)),
      },
    };
    setState('preparing');
  }

  function failStart(reason: string, cause?: Error): void {
    const error = new Error(`Cannot start Python: ${reason}`, { cause });
    if (activeRun) activeRun.reject(error);
    else logError('Cannot prepare the interpreter', error);
    activeRun = null;
    page = null;
    setState('failed');
  }

  function sendActiveRun(): void {
    if (activeRun) callPage('runPython', { ...activeRun.request, runId: activeRun.runId });
    setState(activeRun ? 'running' : 'ready');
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
    if (state === 'running') callPage('stopPython');
    if (activeRun.hasStarted) return resolveRunAndRemount({ status: 'stopped' });
    resolveRun({ status: 'stopped' });
    if (state === 'running') setState('ready');
  }

  function handleMessage(message: PageMessage): void {
    if (message.type === 'ready') return sendActiveRun();
    if (message.type === 'startFailed') return failStart(message.message);
    if (message.runId !== activeRun?.runId) return;
    switch (message.type) {
      case 'started':
        activeRun.hasStarted = true;
        clearTimeout(watchdogTimer);
        watchdogTimer = setTimeout(
          () => resolveRunAndRemount({ status: 'timeout' }),
          RESULT_TIMEOUT_MS,
        );
        return;
      case 'output':
        return activeRun.recordEvents(message.events);
      case 'result':
        if (message.status === 'timeout') return resolveRunAndRemount({ status: 'timeout' });
        resolveRun({ status: message.status, error: message.error });
        return setState('ready');
    }
  }

  function handleProcessGone(): void {
    // Remounting a page that crashes as it loads would never end.
    if (state === 'preparing') return failStart('the WebView process ended');
    if (!activeRun?.hasStarted) return mountPage();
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
    activeRun = { ...run, runId: ++runCount, hasStarted: false };
    if (state === 'ready') sendActiveRun();
    else prepareInterpreter();
    return run.result;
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
    runCode,
  };
}
