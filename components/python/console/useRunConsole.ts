import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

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

  // In a tab, Back selects the first tab and removes no route, so `beforeRemove` is not emitted.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      setClosedRequest(request);
      return true;
    });
    return () => subscription.remove();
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
