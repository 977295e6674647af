import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { logError } from '@/src/logging/logError';
import type { DrawingCommand } from '@/src/python/drawing/types';
import type { InputRequest, OutputChunk, RunRequest, RunResult } from '@/src/python/types';
import { useServices } from '@/src/services/ServicesContext';

import { usePythonWarmUp } from './usePythonWarmUp';

export interface PythonRun {
  request: RunRequest;
  /** `startFailed` means that the interpreter could not start. */
  phase: 'running' | 'finished' | 'startFailed';
  /** The output so far, in the order in which it was printed. */
  chunks: OutputChunk[];
  /** The drawing so far. Absent until the program uses a turtle. */
  drawing?: DrawingCommand[];
  /** Present while an interactive run waits for `sendInput`. Its phase stays `running`. */
  inputRequest?: InputRequest;
  /** Present when phase is `finished`. */
  result?: RunResult;
}

export interface PythonRunController {
  /** The latest run. */
  run: PythonRun | undefined;
  isRunning: boolean;
  /** Resolves to `undefined` when a run is in progress, or this one is cleared or cannot start. */
  startRun: (request: RunRequest) => Promise<RunResult | undefined>;
  /** Answers `run.inputRequest` with one line, or ends the input with `null`. */
  sendInput: (text: string | null) => void;
  stopRun: () => void;
  /** Stops the run and discards its output. */
  clearRun: () => void;
}

/** Warms up the interpreter and runs one program at a time. Leaving the screen stops the run. */
export function usePythonRun(): PythonRunController {
  const { pythonRunner } = useServices();
  const [run, setRun] = useState<PythonRun>();
  const activeControllerRef = useRef<AbortController>(null);
  usePythonWarmUp();

  const startRun = useCallback(
    async (request: RunRequest) => {
      if (activeControllerRef.current) return undefined;
      const controller = new AbortController();
      activeControllerRef.current = controller;
      let chunks: OutputChunk[] = [];
      let drawing: DrawingCommand[] | undefined;
      function appendOutput(newChunks: OutputChunk[]): void {
        chunks = [...chunks, ...newChunks];
        setRun({ request, phase: 'running', chunks, drawing });
      }
      function appendDrawing(commands: DrawingCommand[]): void {
        drawing = (drawing ?? []).concat(commands);
        setRun({ request, phase: 'running', chunks, drawing });
      }
      appendOutput([]);
      const result = await pythonRunner
        .runCode(request, {
          signal: controller.signal,
          onOutput: appendOutput,
          onDrawing: appendDrawing,
          onInputRequest: (inputRequest) =>
            setRun({ request, phase: 'running', chunks, drawing, inputRequest }),
        })
        .catch((error: unknown) => {
          logError('Cannot run the program', error);
          return undefined;
        });
      if (activeControllerRef.current !== controller) return undefined;
      activeControllerRef.current = null;
      setRun({ request, phase: result ? 'finished' : 'startFailed', chunks, drawing, result });
      return result;
    },
    [pythonRunner],
  );

  const stopRun = useCallback(() => activeControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRun, [stopRun]));

  function sendInput(text: string | null): void {
    if (!run?.inputRequest) return;
    setRun((latestRun) => latestRun && { ...latestRun, inputRequest: undefined });
    pythonRunner.sendInput(text);
  }

  function clearRun(): void {
    stopRun();
    activeControllerRef.current = null;
    setRun(undefined);
  }

  return { run, isRunning: run?.phase === 'running', startRun, sendInput, stopRun, clearRun };
}
