import { eq } from 'drizzle-orm';

import type { PlaygroundExample } from '@/src/content/types';
import { toStdinFieldText } from '@/src/python/inputLines';

import type { Transaction } from './database';
import { findTabProgram, selectTabProgram } from './repositories/programs';
import { programs } from './schema/programs';

/**
 * Schema version 2 stored an unedited example as the tab's draft, which migrates to a program.
 * If the tab's program equals one of `examples`, this replaces it with a reference to that example.
 */
export async function restoreTabExample(
  transaction: Transaction,
  examples: PlaygroundExample[],
): Promise<void> {
  const program = await findTabProgram(transaction, examples);
  if (!program) return;
  const example = examples.find(
    ({ code, stdin }) => code === program.code && toStdinFieldText(stdin) === program.stdin,
  );
  if (!example) return;

  await transaction.delete(programs).where(eq(programs.id, program.id));
  await selectTabProgram(transaction, { programId: program.id, exampleId: example.id });
}
