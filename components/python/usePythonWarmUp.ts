import { useEffect } from 'react';

import { useServices } from '@/src/services/ServicesContext';

/** Starts the interpreter on mount, so that it is ready before the first run. */
export function usePythonWarmUp(): void {
  const { pythonRunner } = useServices();
  useEffect(() => pythonRunner.prepareInterpreter(), [pythonRunner]);
}
