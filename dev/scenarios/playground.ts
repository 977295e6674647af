import { saveProgram } from '@/src/database/repositories/programs';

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

/** The tab's program has 1,000,000 characters, which is more than a paste can add. */
export const oversizedProgram: Scenario = {
  seedDatabase: (transaction, { clock }) =>
    saveProgram(
      transaction,
      { id: 'oversized', code: 'x=input()\n'.repeat(100_000), stdin: '' },
      clock.getNow(),
    ),
};

/** A focused editor takes the layout that it has above a phone's keyboard. */
export const keyboardOpen: Scenario = {
  overrideServices: () => ({ useKeyboardHeight: () => 290 }),
};
