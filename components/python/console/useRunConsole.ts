import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { RunRequest } from '@/src/python/types';

import type { PythonRun, PythonRunController } from '../usePythonRun';

export interface RunConsole extends Pick<PythonRunController, 'sendInput' | 'stopRun'> {
  /** The run in progress, once it has requested input. */
  liveRun: PythonRun | undefined;
  isOpen: boolean;
  openConsole: () => void;
  /** The run keeps waiting. */
  closeConsole: () => void;
}

/** The state of a `ConsoleHost`: it opens at a run's first input request, and closes at its end. */
export function useRunConsole({ run, sendInput, stopRun }: PythonRunController): RunConsole {
  const navigation = useNavigation();
  const [closedRequest, setClosedRequest] = useState<RunRequest>();
  const liveRun = run?.phase === 'running' && run.inputRequests.length > 0 ? run : undefined;
  const request = liveRun?.request;
  const isOpen = request !== undefined && request !== closedRequest;

  useEffect(() => {
    if (!isOpen) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      setClosedRequest(request);
    });
  }, [navigation, isOpen, request]);

  return {
    liveRun,
    isOpen,
    sendInput,
    stopRun,
    openConsole: () => setClosedRequest(undefined),
    closeConsole: () => setClosedRequest(request),
  };
}
