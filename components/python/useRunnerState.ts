import { useSyncExternalStore } from 'react';

import type { RunnerState } from '@/src/python/types';
import { useServices } from '@/src/services/ServicesContext';

export function useRunnerState(): RunnerState {
  const { pythonRunner } = useServices();
  return useSyncExternalStore(pythonRunner.subscribe, pythonRunner.getState);
}
