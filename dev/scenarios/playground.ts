import type { Transaction } from '@/src/database/database';
import { saveDraft } from '@/src/database/repositories/drafts';
import type { Services } from '@/src/services/services';
import { subHours } from 'date-fns/subHours';

import type { Scenario } from './scenario';
import { createFakePythonRunner } from '../fakes/fakePythonRunner';

const DRAFT_CODES = [
  'scores = [7, 9, 10]\ntotal = sum(scores)\nprint("Total: " + total)\n',
  'name = input("Your name: ")\nfor letter in name:\n    print(letter.upper())\n',
  '# Seven times table\nfor n in range(1, 11):\n    print(n, "x 7 =", n * 7)',
  'print("Hello!")',
];

/** The first of DRAFT_CODES is the newest, and is open in the tab. */
export async function seedDrafts(transaction: Transaction, { clock }: Services): Promise<void> {
  for (const [index, code] of DRAFT_CODES.entries()) {
    const draft = { historyId: `draft-${index}`, code, stdin: 'Ada' };
    const updatedAt = subHours(clock.getNow(), 1 + index * 15);
    await saveDraft(transaction, { draft, isTabDraft: index === 0, isEdited: true }, updatedAt);
  }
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

export const fourDrafts: Scenario = { seedDatabase: seedDrafts };
export const pythonStartFails = createStartScenario('fail');
export const pythonStartHangs = createStartScenario('hang');

/** A focused editor takes the layout that it has above a phone's keyboard. */
export const keyboardOpen: Scenario = {
  overrideServices: () => ({ useKeyboardHeight: () => 290 }),
};
