import type { Transaction } from '@/src/database/database';
import { saveProgram, selectTabProgram } from '@/src/database/repositories/programs';
import type { Services } from '@/src/services/services';
import { subHours } from 'date-fns/subHours';

import type { Scenario } from './scenario';
import { createFakePythonRunner } from '../fakes/fakePythonRunner';

const PROGRAM_CODES = [
  'scores = [7, 9, 10]\ntotal = sum(scores)\nprint("Total: " + total)\n',
  'name = input("Your name: ")\nfor letter in name:\n    print(letter.upper())\n',
  '# Seven times table\nfor n in range(1, 11):\n    print(n, "x 7 =", n * 7)',
  'print("Hello!")',
];

/** The first of PROGRAM_CODES is the newest, and is open in the tab. */
export async function seedPrograms(transaction: Transaction, { clock }: Services): Promise<void> {
  for (const [index, code] of PROGRAM_CODES.entries()) {
    const program = { id: `program-${index}`, code, stdin: 'Ada' };
    const updatedAt = subHours(clock.getNow(), 1 + index * 15);
    await saveProgram(transaction, program, updatedAt);
  }
  await selectTabProgram(transaction, { programId: 'program-0' });
}

function createStartScenario(startBehavior: 'fail' | 'hang'): Scenario {
  return {
    overrideServices: () => {
      const pythonRunner = createFakePythonRunner();
      pythonRunner.setStartBehavior(startBehavior);
      return { pythonRunner };
    },
  };
}

export const fourDrafts: Scenario = { seedDatabase: seedPrograms };
export const pythonStartFails = createStartScenario('fail');
export const pythonStartHangs = createStartScenario('hang');

/** A focused editor takes the layout that it has above a phone's keyboard. */
export const keyboardOpen: Scenario = {
  overrideServices: () => ({ useKeyboardHeight: () => 290 }),
};
