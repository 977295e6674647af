import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import type { RunRequest, RunResult } from '@/src/python/types';
import { useServices } from '@/src/services/ServicesContext';

/** A cancelled mutation that is still queued is polled at this interval, so it must not be 0. */
const GC_TIME_MS = 1_000;

export interface QueuedRun {
  /** True while the run waits for the interpreter or for earlier runs, too. */
  isRunning: boolean;
  hasStartFailed: boolean;
  /** Cancels the caller's previous run. A cancelled run does not call its `onResult`. */
  startRun: (request: RunRequest, onResult: (result: RunResult) => void) => void;
  cancelRun: () => void;
}

/**
 * For a screen on which several components run programs. Their runs are serialised, because
 * `runCode` stops a run in progress. Leaving the screen cancels them.
 */
export function useQueuedRun(): QueuedRun {
  const { pythonRunner } = useServices();
  const controllerRef = useRef<AbortController>(null);
  const { mutate, reset, isPending, isError } = useMutation({
    scope: { id: 'pythonRunner' },
    gcTime: GC_TIME_MS,
    mutationFn: ({ request, signal }: { request: RunRequest; signal: AbortSignal }) =>
      pythonRunner.runCode(request, { signal }),
  });

  const startRun = useCallback<QueuedRun['startRun']>(
    (request, onResult) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      mutate({ request, signal: controllerRef.current.signal }, { onSuccess: onResult });
    },
    [mutate],
  );

  const cancelRun = useCallback(() => {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    controllerRef.current = null;
    reset();
  }, [reset]);
  useFocusEffect(useCallback(() => cancelRun, [cancelRun]));

  return { isRunning: isPending, hasStartFailed: isError, startRun, cancelRun };
}
