import { useState } from 'react';

import type { RunOutputCommands } from '@/components/editor/RunOutput';
import { useCodeValidation } from '@/components/editor/useCodeValidation';
import { readsStdin } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { toRequestStdin } from '@/src/python/inputLines';
import { EXTENDED_TIME_LIMIT_MS } from '@/src/python/limits';
import type { RunRequest } from '@/src/python/types';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

import { createReplayRequest, findStdinError, formatKeptAnswers } from './runInput';
import type { OpenProgram } from './useProgram';
import type { ProgramRunController } from './useProgramRun';

const TOAST_SOURCE = 'stdinValidation';

export interface RunCommands extends RunOutputCommands {
  /** Ignores the stdin field, and leaves its text. */
  runWithoutStdin: () => void;
  /** Replays the latest run, unless the code or the stdin field was edited since. */
  openTrace: () => void;
}

/** Builds and validates the requests of a Playground screen. `onStart` precedes each run. */
export function useRunCommands(
  program: OpenProgram,
  { run, startRun }: ProgramRunController,
  onStart: () => void,
): RunCommands {
  const navigation = useRootNavigation();
  const validateCode = useCodeValidation();
  const { id: programId, code, stdin: fieldText } = program.value;
  const [fieldTextOfRun, setFieldTextOfRun] = useState(fieldText);
  const isRunCurrent = run?.request.code === code && fieldTextOfRun === fieldText;
  const keptText = run?.result ? formatKeptAnswers(run) : '';

  /** Returns `undefined`, and shows the reason, when the code or the input is refused. */
  function createRequest(codeToRun: string, inputText: string): RunRequest | undefined {
    if (!validateCode(codeToRun)) return undefined;
    const visibleText = readsStdin(codeToRun) ? inputText : '';
    const errorMessage = findStdinError(visibleText);
    if (errorMessage) {
      showToast(errorMessage, 'error', TOAST_SOURCE);
      return undefined;
    }
    dismissToastFrom(TOAST_SOURCE);
    const timeLimitMs = run?.request.code === codeToRun ? run.request.timeLimitMs : undefined;
    return { code: codeToRun, stdin: toRequestStdin(visibleText), timeLimitMs };
  }

  function runProgram(codeToRun: string, inputText: string, overrides?: Partial<RunRequest>): void {
    const request = createRequest(codeToRun, inputText);
    if (!request) return;
    onStart();
    setFieldTextOfRun(fieldText);
    void startRun({ ...request, ...overrides, isInteractive: true });
  }

  function runWithExtendedLimit(): void {
    const wasFieldIgnored = isRunCurrent && run.request.stdin === '';
    runProgram(code, wasFieldIgnored ? '' : fieldText, { timeLimitMs: EXTENDED_TIME_LIMIT_MS });
  }

  function openTrace(): void {
    if (isRunCurrent) return navigation.navigate('Trace', createReplayRequest(run));
    const request = createRequest(code, fieldText);
    if (request) navigation.navigate('Trace', { ...request, programId });
  }

  function keepAnswers(): void {
    program.editValue({ stdin: keptText });
    setFieldTextOfRun(keptText);
    const hasMaskedAnswer = run?.inputRequests.some(({ isMasked }) => isMasked);
    showToast(t(`playground.stdin.${hasMaskedAnswer ? 'keptUntilMasked' : 'kept'}`), 'success');
  }

  const canKeepAnswers = keptText !== '' && keptText !== fieldText && readsStdin(code);
  return {
    runCode: (codeToRun) => runProgram(codeToRun, fieldText),
    runWithoutStdin: () => runProgram(code, ''),
    runWithExtendedLimit,
    openTrace,
    keepAnswers: canKeepAnswers ? keepAnswers : undefined,
  };
}
