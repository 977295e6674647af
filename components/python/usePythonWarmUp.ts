import { useEffect } from 'react';

import { useServices } from '@/src/services/ServicesContext';

/** Starts the interpreter when a screen that leads to running code opens. */
export function usePythonWarmUp(): void {
  const { pythonRunner } = useServices();
  useEffect(() => pythonRunner.prepareInterpreter(), [pythonRunner]);
}
