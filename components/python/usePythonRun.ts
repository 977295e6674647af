import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { logError } from '@/src/logging/logError';
import { startRunSession, type RunProgress, type RunSession } from '@/src/python/runSession';
import type { RunRequest, RunResult } from '@/src/python/types';
import { useServices } from '@/src/services/ServicesContext';

import { usePythonWarmUp } from './usePythonWarmUp';

export interface PythonRun extends RunProgress {
  request: RunRequest;
  /** A run that waits for input is `running`. `startFailed`: the interpreter could not start. */
  phase: 'running' | 'finished' | 'startFailed';
  /** Present when phase is `finished`. */
  result?: RunResult;
}

export interface PythonRunController {
  /** The latest run. */
  run: PythonRun | undefined;
  isRunning: boolean;
  /**
   * Resolves to `undefined` when a run is in progress, or this one is cleared or cannot start.
   * `onCleared` receives the result of a run that clearRun stopped.
   */
  startRun: (
    request: RunRequest,
    onCleared?: (result: RunResult) => void,
  ) => Promise<RunResult | undefined>;
  /** Answers `run.inputRequest` with one line, or ends the input with `null`. */
  sendInput: (text: string | null) => void;
  stopRun: () => void;
  /** Stops the run and discards its output. */
  clearRun: () => void;
}

/**
 * Warms up the interpreter and runs one program at a time. The run stops when its screen loses
 * focus or, once it has requested input, when the screen unmounts.
 */
export function usePythonRun(): PythonRunController {
  const { pythonRunner } = useServices();
  const [run, setRun] = useState<PythonRun>();
  const sessionRef = useRef<RunSession>(null);
  usePythonWarmUp();

  const startRun = useCallback(
    async (request: RunRequest, onCleared?: (result: RunResult) => void) => {
      if (sessionRef.current) return undefined;
      const session = startRunSession(pythonRunner, request, (progress) =>
        setRun({ ...progress, request, phase: 'running' }),
      );
      sessionRef.current = session;
      const result = await session.result.catch((error: unknown) => {
        logError('Cannot run the program', error);
        return undefined;
      });
      if (sessionRef.current !== session) {
        if (result) onCleared?.(result);
        return undefined;
      }
      sessionRef.current = null;
      const phase = result ? 'finished' : 'startFailed';
      setRun({ ...session.getProgress(), inputRequest: undefined, request, phase, result });
      return result;
    },
    [pythonRunner],
  );

  const sendInput = useCallback((text: string | null) => sessionRef.current?.sendInput(text), []);
  const stopRun = useCallback(() => sessionRef.current?.stopRun(), []);
  const handleBlur = useCallback(() => {
    if (sessionRef.current?.getProgress().inputRequests.length === 0) stopRun();
  }, [stopRun]);
  useFocusEffect(useCallback(() => handleBlur, [handleBlur]));
  useEffect(() => stopRun, [stopRun]);

  function clearRun(): void {
    stopRun();
    sessionRef.current = null;
    setRun(undefined);
  }

  return { run, isRunning: run?.phase === 'running', startRun, sendInput, stopRun, clearRun };
}
