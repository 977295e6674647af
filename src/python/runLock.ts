import type { PythonRunner, RunCode } from './types';

function waitForAbort(signal: AbortSignal | undefined): Promise<unknown> {
  return new Promise((resolve) => signal?.addEventListener('abort', resolve));
}

/** Wraps `startRun`, which stops any run in progress, so that it cannot stop an exclusive one. */
export function createRunLock(startRun: RunCode): Pick<PythonRunner, 'runCode' | 'runExclusively'> {
  /** Present while a task holds the lock. It resolves on release, and never rejects. */
  let lock: Promise<void> | undefined;

  function releaseLock(): void {
    lock = undefined;
  }

  const runCode: RunCode = (request, options) => {
    // With an aborted signal, startRun resolves as `stopped` and leaves the active run alone.
    if (!lock || options?.signal?.aborted) return startRun(request, options);
    return Promise.race([lock, waitForAbort(options?.signal)]).then(() =>
      runCode(request, options),
    );
  };

  function runExclusively<Result>(task: (runCode: RunCode) => Promise<Result>): Promise<Result> {
    if (lock) return lock.then(() => runExclusively(task));
    const result = task(startRun);
    lock = result.then(releaseLock, releaseLock);
    return result;
  }

  return { runCode, runExclusively };
}
