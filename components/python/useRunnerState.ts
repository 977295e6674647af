import { useFocusedStore } from '@/src/navigation/useFocusedStore';
import type { RunnerState } from '@/src/python/types';
import { useServices } from '@/src/services/ServicesContext';

export function useRunnerState(): RunnerState {
  const { pythonRunner } = useServices();
  return useFocusedStore(pythonRunner.subscribe, pythonRunner.getState);
}
