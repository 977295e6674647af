import type { Scenario } from './scenario';
import { createFakePythonRunner } from '../fakes/fakePythonRunner';

function createStartScenario(startBehavior: 'fail' | 'hang'): Scenario {
  return {
    overrideServices: () => {
      const pythonRunner = createFakePythonRunner();
      pythonRunner.setStartBehavior(startBehavior);
      return { pythonRunner };
    },
  };
}

export const pythonStartFails = createStartScenario('fail');
export const pythonStartHangs = createStartScenario('hang');

/** A focused editor takes the layout that it has above a phone's keyboard. */
export const keyboardOpen: Scenario = {
  overrideServices: () => ({ useKeyboardHeight: () => 290 }),
};
